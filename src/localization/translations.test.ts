import de from './translations/de.json';
import en from './translations/en.json';
import es from './translations/es.json';

/** Maps each dotted key to the sorted placeholders of its text. */
function getPlaceholdersByKey(translations: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, (value.match(/{{.*?}}/g) ?? []).sort()]]
      : Object.entries(getPlaceholdersByKey(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

it.each([
  ['en', en, []],
  ['de', de, []],
  ['es', es, ['many']],
])(
  'has every key, plural form and placeholder in %s',
  (_language, translations, extraPluralForms) => {
    const expectedEntries = Object.entries(getPlaceholdersByKey(en)).flatMap(
      ([key, placeholders]) =>
        ['one', 'other', ...extraPluralForms].map((form) => [
          key.replace(/_other$/, `_${form}`),
          placeholders,
        ]),
    );

    expect(getPlaceholdersByKey(translations)).toEqual(Object.fromEntries(expectedEntries));
  },
);
