import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ja } from 'date-fns/locale/ja';
import { ptBR } from 'date-fns/locale/pt-BR';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { i18n as I18n, TFunction } from 'i18next';
import type { Language } from './languages';
import { resolveLanguage } from './resolveLanguage';

const SECOND_MS = 1_000;
const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

const DATE_FORMATS: Record<Language, { locale: Locale; twelveHourPattern: string }> = {
  en: { locale: enUS, twelveHourPattern: 'h:mm a' },
  es: { locale: es, twelveHourPattern: 'h:mm a' },
  fr: { locale: fr, twelveHourPattern: 'h:mm a' },
  de: { locale: de, twelveHourPattern: 'h:mm a' },
  pt: { locale: ptBR, twelveHourPattern: 'h:mm a' },
  ja: { locale: ja, twelveHourPattern: 'aK:mm' },
  'zh-Hans': { locale: zhCN, twelveHourPattern: 'ah:mm' },
};

export interface Formatters {
  /** "21:05" or "9:05 PM". */
  formatClockTime: (timestampMs: number) => string;
  /** "21:05" or "9:05", for a large clock. */
  formatClockDigits: (timestampMs: number) => string;
  /** "8 s", "42 min" or "5 h 12 min", rounded down. */
  formatDuration: (durationMs: number) => string;
  /** "just now" or "2 days ago". */
  formatRelativeTime: (timestampMs: number, nowMs: number) => string;
  /** "4:32", rounded up so that "0:00" means expired. */
  formatCountdown: (remainingMs: number) => string;
  /** "82%" for 0.82. */
  formatPercent: (fraction: number) => string;
  /** "1.4×" or "2×". */
  formatMultiplier: (factor: number) => string;
}

function formatDuration(t: TFunction, durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return t('common.format.seconds', { seconds: Math.max(0, Math.floor(durationMs / SECOND_MS)) });
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return t('common.format.minutes', { minutes });
  if (minutes === 0) return t('common.format.hours', { hours });
  return t('common.format.hoursAndMinutes', { hours, minutes });
}

function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** The formatters are bound to the current language of `i18n`; create them again after it changes. */
export function createFormatters(i18n: I18n, uses24HourClock: boolean): Formatters {
  const language = resolveLanguage(i18n.language, []);
  const t = i18n.getFixedT(language);
  const { locale, twelveHourPattern } = DATE_FORMATS[language];
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  return {
    formatClockTime: (timestampMs) =>
      format(timestampMs, uses24HourClock ? 'H:mm' : twelveHourPattern, { locale }),
    formatClockDigits: (timestampMs) => format(timestampMs, uses24HourClock ? 'H:mm' : 'h:mm'),
    formatDuration: (durationMs) => formatDuration(t, durationMs),
    formatRelativeTime: (timestampMs, nowMs) =>
      nowMs - timestampMs < MINUTE_MS
        ? t('common.format.justNow')
        : formatDistanceStrict(timestampMs, nowMs, { locale, addSuffix: true, roundingMethod: 'floor' }),
    formatCountdown,
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatMultiplier: (factor) => `${decimalFormat.format(factor)}×`,
  };
}
