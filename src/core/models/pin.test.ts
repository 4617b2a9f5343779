import { parsePin } from './pin';

test.each([
  '048291',
  '048 291',
  '048-291',
  '048–291',
  '04.82.91',
  ' 048291\r\n',
  '048\u00A0291',
  '\u202A048291\u202C',
  '０４８２９１',
  '０４８ー２９１',
  '٠٤٨٢٩١',
  '۰۴۸۲۹۱',
  'PIN: 048 291',
  '“048291”',
])('reads %j as 048291', (text) => {
  expect(parsePin(text)).toEqual({ status: 'complete', digits: '048291' });
});

test.each([
  ['', ''],
  ['048 ', '048'],
  ['０４８-２９', '04829'],
])('reads %j as incomplete', (text, digits) => {
  expect(parsePin(text)).toEqual({ status: 'incomplete', digits });
});

test.each([7, 100_000])('refuses %i digits instead of truncating them', (digitCount) => {
  expect(parsePin('1'.repeat(digitCount))).toEqual({ status: 'invalid', reason: 'tooManyDigits' });
});

test.each(['O48291', 'nursery'])('refuses the letters in %j', (text) => {
  expect(parsePin(text)).toEqual({ status: 'invalid', reason: 'notDigits' });
});
