import { en } from './locales/en/en';

/** One entry for each directory in `locales`. */
export const resources = {
  en: { translation: en },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
