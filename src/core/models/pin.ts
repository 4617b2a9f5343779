export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;

export type PinResult =
  | { status: 'complete' | 'incomplete'; digits: string }
  | { status: 'invalid'; reason: 'tooManyDigits' | 'notDigits' };

// Arabic and Persian number pads type these. The low 4 bits of each code point are its value.
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SEPARATORS = /[\s.\u2212\u30FC\p{Pd}\p{Cf}]/gu;

/** Extracts the digits of a typed or pasted PIN. Text around exactly 6 digits, such as "PIN: ", is ignored. */
export function parsePin(text: string): PinResult {
  const characters = text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(SEPARATORS, '');
  const digits = characters.replace(/\D/g, '');
  if (digits.length === PIN_LENGTH) return { status: 'complete', digits };
  if (digits.length > PIN_LENGTH) return { status: 'invalid', reason: 'tooManyDigits' };
  return digits === characters
    ? { status: 'incomplete', digits }
    : { status: 'invalid', reason: 'notDigits' };
}
