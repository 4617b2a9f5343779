import type { Language } from './languages';
import { de } from './locales/de/de';
import { en } from './locales/en/en';
import { es } from './locales/es/es';
import { fr } from './locales/fr/fr';
import { ja } from './locales/ja/ja';
import { pt } from './locales/pt/pt';
import { zhHans } from './locales/zh-Hans/zhHans';

export const resources = {
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
  pt: { translation: pt },
  ja: { translation: ja },
  'zh-Hans': { translation: zhHans },
} satisfies Record<Language, unknown>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
