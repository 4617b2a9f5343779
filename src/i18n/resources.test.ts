import { parseName } from '../core/models/name';
import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { resources } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /\{\{.*?\}\}|<.*?>/g;

interface TextTree {
  [key: string]: string | TextTree;
}

function listEntries(tree: TextTree, keyPrefix = ''): { key: string; text: string }[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: keyPrefix + name, text: value }
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

function listPlaceholdersAndTags(text = '') {
  return [...(text.match(PLACEHOLDER_OR_TAG) ?? [])].sort();
}

const englishTexts = new Map(listEntries(resources.en.translation).map(({ key, text }) => [key, text]));

describe.each(LANGUAGES)('%s', (language) => {
  const entries = listEntries(resources[language].translation);

  test('has exactly the English keys, with its own plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(entries.map(({ key }) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders and tags of the English text', () => {
    const expected = entries.map(({ key }) => [
      key,
      listPlaceholdersAndTags(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))),
    ]);

    expect(entries.map(({ key, text }) => [key, listPlaceholdersAndTags(text)])).toEqual(expected);
  });

  test('has no empty text', () => {
    expect(entries.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test.each(['baby', 'parent'] as const)('has a valid default name for the %s role', (role) => {
    const name = createI18n(language).t(`setup.defaultName.${role}`, { suffix: '3F9A' });

    expect(parseName(name)).toEqual({ status: 'valid', name });
  });

  test.each([
    ['baby.pairing.instruction', 'cameras.add'],
    ['cameras.pin.message', 'baby.pair'],
    ['cameras.failures.offerLocked.message', 'baby.pairing.newPin'],
    ['cameras.empty.chooseRole', 'common.role.baby'],
  ] as const)('quotes in %s the button label %s', (instructionKey, labelKey) => {
    const { t } = createI18n(language);

    expect(t(instructionKey)).toContain(t(labelKey));
  });
});
