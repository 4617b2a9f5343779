import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import type { Language } from './languages';

const NOW_MS = new Date(2026, 0, 15, 21, 5).getTime();
const DAY_MS = 86_400_000;

function getFormatters(language: Language = 'en', uses24HourClock = true) {
  return createFormatters(createI18n(language), uses24HourClock);
}

test.each([
  ['en', true, '21:05'],
  ['en', false, '9:05 PM'],
  ['es', true, '21:05'],
  ['fr', true, '21:05'],
  ['de', true, '21:05'],
  ['de', false, '9:05 nachm.'],
  ['pt', true, '21:05'],
  ['ja', false, '午後9:05'],
  ['zh-Hans', false, '下午9:05'],
] as const)(
  'formats a clock time in %s with uses24HourClock %s as %s',
  (language, uses24HourClock, expected) => {
    expect(getFormatters(language, uses24HourClock).formatClockTime(NOW_MS)).toBe(expected);
  },
);

test.each([
  [-500, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_599_999, '59 min'],
  [3_600_000, '1 h'],
  [18_720_000, '5 h 12 min'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(getFormatters().formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['es', '5 h 12 min'],
  ['fr', '5 h 12 min'],
  ['de', '5 Std. 12 Min.'],
  ['pt', '5 h 12 min'],
  ['ja', '5時間12分'],
  ['zh-Hans', '5 小时 12 分钟'],
] as const)('formats a duration in %s as %s', (language, expected) => {
  expect(getFormatters(language).formatDuration(18_720_000)).toBe(expected);
});

test.each([
  ['en', -DAY_MS, 'just now'],
  ['en', 59_999, 'just now'],
  ['en', 60_000, '1 minute ago'],
  ['en', 2.9 * DAY_MS, '2 days ago'],
  ['es', 2 * DAY_MS, 'hace 2 días'],
  ['fr', 2 * DAY_MS, 'il y a 2 jours'],
  ['fr', 0, 'à l’instant'],
  ['de', 2 * DAY_MS, 'vor 2 Tagen'],
  ['pt', 2 * DAY_MS, 'há 2 dias'],
  ['ja', 2 * DAY_MS, '2日前'],
  ['zh-Hans', 2 * DAY_MS, '2 天前'],
] as const)('formats in %s an age of %d ms as %s', (language, ageMs, expected) => {
  expect(getFormatters(language).formatRelativeTime(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});

test.each([
  [300_000, '5:00'],
  [272_000, '4:32'],
  [1, '0:01'],
  [-1_000, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(getFormatters().formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['en', '82%'],
  ['de', '82\u00a0%'],
] as const)('formats a percentage in %s', (language, expected) => {
  expect(getFormatters(language).formatPercent(0.824)).toBe(expected);
});

test.each([
  ['en', 1.44, '1.4×'],
  ['en', 2, '2×'],
  ['fr', 0.5, '0,5×'],
] as const)('formats in %s the factor %d as %s', (language, factor, expected) => {
  expect(getFormatters(language).formatMultiplier(factor)).toBe(expected);
});
