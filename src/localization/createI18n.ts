// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import de from './translations/de.json';
import en from './translations/en.json';
import es from './translations/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = { en: { translation: en }, es: { translation: es }, de: { translation: de } };
const DEFAULT_LANGUAGE = 'en';

/** Uses the first supported tag. Its region selects the number format. */
export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: languageTags.find((tag) => (tag.split('-')[0] ?? '') in resources) ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
