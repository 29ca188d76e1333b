import { createContext, use, useEffect, useMemo, useState } from 'react';

import { createTranslator, resolveLanguage } from '@i18n/translator';

import { useServices } from './ServicesContext';

const STORAGE_KEY = 'appearance';
const DEFAULT_PREFERENCES = { language: 'system', theme: 'system' };

const PreferencesContext = createContext(null);

export function PreferencesProvider({ children }) {
  const services = useServices();
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    services.preferences
      .getItem(STORAGE_KEY)
      .then((json) => setPreferences({ ...DEFAULT_PREFERENCES, ...JSON.parse(json) }))
      .catch(() => setPreferences(DEFAULT_PREFERENCES));
  }, [services]);

  const value = useMemo(() => {
    if (!preferences) return null;
    const followsPhone = preferences.language === 'system';
    const language = followsPhone
      ? resolveLanguage(services.locale.getLanguageTags())
      : preferences.language;
    return {
      preferences,
      translator: createTranslator(language),
      updatePreferences(changes) {
        const updatedPreferences = { ...preferences, ...changes };
        setPreferences(updatedPreferences);
        return services.preferences.setItem(STORAGE_KEY, JSON.stringify(updatedPreferences));
      },
    };
  }, [preferences, services]);

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

/** `preferences.language` is system, pt-BR or en; `preferences.theme` is system, light or dark. */
export function usePreferences() {
  return use(PreferencesContext);
}
