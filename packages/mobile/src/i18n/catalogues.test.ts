import { LOCALES } from '../config/locales';
import { CATALOGUES } from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These forms may spell the number out, or imply it. */
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenCatalogue(node: object, prefix = ''): Record<string, string> {
  const entries = Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : Object.entries(flattenCatalogue(value, `${prefix}${name}.`))
  );
  return Object.fromEntries(entries);
}

function listRequiredParameters(key: string, text = ''): string[] {
  return [...new Set(text.match(/{{.*?}}/g))]
    .filter(name => name !== '{{count}}' || !EXACT_COUNT_SUFFIX.test(key))
    .sort();
}

const englishTexts = flattenCatalogue(CATALOGUES.en);

describe.each(LOCALES)('the %s catalogue', locale => {
  const texts = flattenCatalogue(CATALOGUES[locale]);
  const keys = Object.keys(texts);

  test('has exactly the English keys, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap(key =>
      pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
    );

    expect([...keys].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English parameters in every text', () => {
    const mismatchedKeys = keys.filter(key => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return (
        listRequiredParameters(key, texts[key]).join() !==
        listRequiredParameters(key, englishText).join()
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect(keys.filter(key => texts[key].trim() === '')).toEqual([]);
  });
});
