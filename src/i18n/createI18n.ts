// Hermes has no Intl.PluralRules, without which i18next selects incorrect plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { DEFAULT_LANGUAGE, type Language } from './languages';
import { resources } from './resources';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources and initAsync false, init completes before it returns.
  void i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
