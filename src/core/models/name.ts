import * as z from 'zod';

export const MAX_NAME_LENGTH = 30;

type NameError = 'empty' | 'tooLong';
export type NameResult = { status: 'valid'; name: string } | { status: 'invalid'; reason: NameError };

// Pasted and dictated text brings invisible characters, direction controls that can reorder the text around a
// name, and halves of surrogate pairs, which UTF-8 cannot encode.
const DISCARDED_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF\uFFFC\p{Cs}]/gu;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
const VISIBLE_CHARACTER = /[^ \p{Default_Ignorable_Code_Point}]/u;

/** Normalizes a typed or pasted name. Its length counts code points. */
export function parseName(text: string): NameResult {
  const name = text
    .replace(DISCARDED_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
  if (!VISIBLE_CHARACTER.test(name)) return { status: 'invalid', reason: 'empty' };
  if (Array.from(name).length > MAX_NAME_LENGTH) return { status: 'invalid', reason: 'tooLong' };
  return { status: 'valid', name };
}

export const nameSchema = z.string().transform((text, context) => {
  const result = parseName(text);
  if (result.status === 'valid') return result.name;
  context.addIssue(`name is invalid: ${result.reason}`);
  return text;
});

/** Returns the characters that make this device's default name differ from other devices'. */
export function getNameSuffix(deviceId: string): string {
  return deviceId.slice(0, 4).toUpperCase();
}
