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
