import { de } from './locales/de/de';
import { en } from './locales/en/en';
import { ja } from './locales/ja/ja';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  ja: { translation: ja },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
