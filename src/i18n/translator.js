import { I18n } from 'i18n-js';

import en from './locales/en';
import ptBR from './locales/pt-BR';

export const TRANSLATIONS = { en, 'pt-BR': ptBR };

/** Returns the first of the phone's languages that the app has, or Portuguese. */
export function resolveLanguage(languageTags) {
  const supportedTag = languageTags.find((tag) => /^(pt|en)\b/.test(tag));
  return supportedTag?.startsWith('en') ? 'en' : 'pt-BR';
}

export function createTranslator(language) {
  const i18n = new I18n(TRANSLATIONS, { locale: language });
  const t = (key, options) => i18n.t(key, options);
  return {
    language,
    t,
    /** Translates an AppError or server error code. An unknown code gets a general message. */
    translateError: (code) => t(`errors.${code}`, { defaults: [{ scope: 'errors.unexpected' }] }),
    /** Translates a validation error code, and passes an absent one through. */
    translateFieldError: (code) => code && t(`errors.fields.${code}`),
  };
}
