import { en } from './en';
import { tr } from './tr';

const PLURAL_SUFFIX_PATTERN = /_(?:zero|one|other)$/;

function listTexts(node: string | object, path: string[] = []): [key: string, text: string][] {
  return typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([name, child]) => listTexts(child, [...path, name]));
}

/** Variables with their formats, and tags. A plural form may spell its count out. */
function mapPlaceholders(catalogue: object) {
  return Object.fromEntries(
    listTexts(catalogue).map(([key, text]) => {
      const placeholders = [...new Set(text.match(/{{.*?}}|<\/?\w+>/g))].sort();
      return [
        key,
        placeholders.filter(
          (placeholder) => !(/_(?:zero|one)$/.test(key) && placeholder.startsWith('{{count')),
        ),
      ];
    }),
  );
}

test('English and Turkish have the same keys and interpolation variables', () => {
  expect(mapPlaceholders(tr)).toEqual(mapPlaceholders(en));
});

test('no text is blank or has an unbalanced placeholder', () => {
  const isMalformed = (text: string) =>
    text.trim() === '' || /[{}]/.test(text.replace(/{{\w+(?:, \w+)?}}/g, ''));
  expect(listTexts({ en, tr }).filter(([, text]) => isMalformed(text))).toEqual([]);
});

test('every plural has both forms', () => {
  const keys = listTexts(en).map(([key]) => key);
  const expectedKeys = keys.flatMap((key) =>
    ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX_PATTERN, suffix)),
  );
  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test.each([
  ['en', ['0 days left', '1 day left', '2 days left']],
  ['tr', ['0 gün kaldı', '1 gün kaldı', '2 gün kaldı']],
])(
  'counts 0, 1 and 2 read correctly in %s on an engine without Intl.PluralRules',
  async (locale, expected) => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();
    await require('.').initializeTranslations(locale);

    expect([0, 1, 2].map((count) => require('i18next').t('raffles.daysLeft', { count }))).toEqual(expected);
    // i18next's own fallback gives the same texts, but logs an error.
    expect(new Intl.PluralRules(locale).select(1)).toBe('one');
  },
);
