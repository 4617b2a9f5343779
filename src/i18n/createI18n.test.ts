import { createI18n } from './createI18n';

test('translates synchronously after creation', () => {
  expect(createI18n('en').t('common.cancel')).toBe('Cancel');
});

test('keeps the language of each instance separate', async () => {
  const i18n = createI18n('en');

  await createI18n('en').changeLanguage('de');

  expect(i18n.language).toBe('en');
});

test.each([
  '<b>A & "B"</b>',
  '{{minutes}}',
  '{{hours}}',
  '{{- minutes}}',
  '$t(common.cancel)',
  "$& $$ $'",
  '{{',
  '🌙',
])('interpolates %s as literal text', (userText) => {
  const text = createI18n('en').t('common.format.hoursAndMinutes', { hours: userText, minutes: 5 });

  expect(text).toBe(`${userText} h 5 min`);
});

test.each([
  ['en', 1, '1 view'],
  ['en', 4, '4 views'],
  ['es', 1, '1 vista'],
  ['es', 0, '0 vistas'],
  ['fr', 0, '0 vue'],
  ['fr', 4, '4 vues'],
  ['fr', 1_000_000, '1000000 de vues'],
  ['de', 1, '1 Kachel'],
  ['de', 4, '4 Kacheln'],
  ['pt', 1, '1 tela'],
  ['pt', 4, '4 telas'],
  ['ja', 1, '1画面'],
  ['zh-Hans', 1, '1 画面'],
] as const)('selects in %s for count %d the plural form %s', (language, count, expected) => {
  expect(createI18n(language).t('monitor.grid.views', { count })).toBe(expected);
});
