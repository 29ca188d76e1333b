import { usePreferences } from '@context/PreferencesContext';

/** Returns `{ t, language, translateError, translateFieldError }`. */
export function useTranslation() {
  return usePreferences().translator;
}
