import fc from 'fast-check';
import { parseName } from './name';

test.each([
  ['surrounding spaces', '  Nursery ', 'Nursery'],
  ['line breaks and tabs', 'Upstairs\r\n\troom\n', 'Upstairs room'],
  ['no-break and ideographic spaces', '\u00A0子供\u3000部屋\u3000', '子供 部屋'],
  ['a byte order mark, a zero-width space and a soft hyphen', '\uFEFFNur\u00ADsery\u200B', 'Nursery'],
  ['direction controls', '\u202ENursery\u202C\u061C', 'Nursery'],
  ['the placeholder that dictation leaves', 'Nursery\uFFFC', 'Nursery'],
  ['a null character', 'Crib\0one', 'Crib one'],
  ['half of an emoji', 'Crib \uD83E', 'Crib'],
  ['decomposed accents', 'Be\u0301be\u0301', 'Bébé'],
])('normalizes %s', (_description, text, name) => {
  expect(parseName(text)).toEqual({ status: 'valid', name });
});

test.each(['A', 'غرفة الطفل', 'بچه\u200Cها', '👨‍👩‍👧', '❤️', 'Baby’s <b>room</b>', '🧸'.repeat(30)])(
  'keeps %s unchanged',
  (name) => {
    expect(parseName(name)).toEqual({ status: 'valid', name });
  },
);

test.each(['', ' \n', '\u200B', '\u200D \uFE0F', '\u3164'])('refuses the invisible name %j', (text) => {
  expect(parseName(text)).toEqual({ status: 'invalid', reason: 'empty' });
});

test.each([31, 100_000])('refuses a name of %i code points', (length) => {
  expect(parseName('🧸'.repeat(length))).toEqual({ status: 'invalid', reason: 'tooLong' });
});

test('counts the length after normalizing', () => {
  expect(parseName(` ${'e\u0301'.repeat(30)} `)).toEqual({ status: 'valid', name: 'é'.repeat(30) });
});

test('accepts its own result unchanged, as the receiving device must', () => {
  const names = fc
    .sample(fc.string({ unit: 'binary' }), { seed: 1, numRuns: 500 })
    .map(parseName)
    .flatMap((result) => (result.status === 'valid' ? [result] : []));

  expect(names.map(({ name }) => parseName(name))).toEqual(names);
});
