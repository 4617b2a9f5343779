import { resolveLanguage } from './resolveLanguage';

test('prefers the stored language to the system languages', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});

test('ignores an unsupported stored language', () => {
  expect(resolveLanguage('xx', ['de-DE'])).toBe('de');
});

test('selects the first supported system language', () => {
  expect(resolveLanguage(null, ['sv-SE', 'fr-CA', 'en-US'])).toBe('fr');
});

test.each(['zh', 'zh-CN', 'zh-Hans-SG', 'ZH_cn'])('maps %s to Simplified Chinese', (languageTag) => {
  expect(resolveLanguage(null, [languageTag])).toBe('zh-Hans');
});

test('falls back to English when no language is supported', () => {
  expect(resolveLanguage(null, ['sv-SE'])).toBe('en');
});
