import type { Language } from '../../src/i18n/languages';
import de from '../../src/i18n/system/de.json';
import en from '../../src/i18n/system/en.json';
import es from '../../src/i18n/system/es.json';
import fr from '../../src/i18n/system/fr.json';
import ja from '../../src/i18n/system/ja.json';
import pt from '../../src/i18n/system/pt.json';
import zhHans from '../../src/i18n/system/zh-Hans.json';

export const SYSTEM_STRINGS: Record<Language, typeof en> = { en, es, fr, de, pt, ja, 'zh-Hans': zhHans };
