import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from './languages';

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** Returns the first supported language of `preference` and `systemLanguageTags`, ignoring region and script. */
export function resolveLanguage(preference: string | null, systemLanguageTags: readonly string[]): Language {
  const languageTags = preference === null ? systemLanguageTags : [preference, ...systemLanguageTags];
  for (const languageTag of languageTags) {
    const match = LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(languageTag));
    if (match) return match;
  }
  return DEFAULT_LANGUAGE;
}
