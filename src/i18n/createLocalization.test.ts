import { createLocalization } from './createLocalization';
import { englishCatalog } from './en';
import { japaneseCatalog } from './ja';
import { translateValidationMessage } from './translateValidationMessage';

function buildTranslate(languageTag) {
  return createLocalization({ languageTag, regionCode: null, uses24HourClock: true }).t;
}

function listMessages(catalog, keyPrefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : listMessages(value, `${keyPrefix}${key}.`),
  );
}

function listVariables(message) {
  return message.match(/{{\w+}}/g) ?? [];
}

test.each([
  ['ja-JP', '保存'],
  ['en-US', 'Save'],
  ['de-DE', 'Save'],
  ['jam', 'Save'],
])('a phone set to %s shows "%s"', (languageTag, expected) => {
  expect(buildTranslate(languageTag)('common.save')).toBe(expected);
});

describe.each([
  ['with Intl.PluralRules', Intl.PluralRules],
  ['without Intl.PluralRules, as on Hermes', undefined],
])('plurals %s', (_name, pluralRules) => {
  const originalPluralRules = Intl.PluralRules;
  beforeEach(() => Object.assign(Intl, { PluralRules: pluralRules }));
  afterEach(() => Object.assign(Intl, { PluralRules: originalPluralRules }));

  test.each([
    ['en', 0, '0 days'],
    ['en', 1, '1 day'],
    ['en', 2, '2 days'],
    ['ja', 1, '1日'],
    ['ja', 2, '2日'],
  ])('%s with a count of %d is "%s"', (languageTag, count, expected) => {
    expect(buildTranslate(languageTag)('format.days', { count })).toBe(expected);
  });
});

test.each(['<b>R&D</b> "1/2"', '$t(common.save)', '{{to}}', '{{- to}}', "$& $' $1"])(
  'the value %s is inserted unchanged',
  (from) => {
    expect(buildTranslate('en')('format.range', { from, to: 'end' })).toBe(`${from} – end`);
  },
);

test('no Japanese message uses a variable that its English message lacks', () => {
  const englishMessages = new Map(listMessages(englishCatalog));

  const keysWithUnknownVariables = listMessages(japaneseCatalog)
    .filter(([key, message]) => {
      const englishVariables = listVariables(
        englishMessages.get(key) ?? `${englishMessages.get(`${key}_other`)}{{count}}`,
      );
      return listVariables(message).some((variable) => !englishVariables.includes(variable));
    })
    .map(([key]) => key);

  expect(keysWithUnknownVariables).toEqual([]);
});

describe('translateValidationMessage', () => {
  const t = buildTranslate('en');

  test('translates a key', () => {
    expect(translateValidationMessage(t, 'required')).toBe("This can't be empty");
  });

  test('inserts the argument', () => {
    expect(translateValidationMessage(t, 'tooLong:40')).toBe('Use 40 characters or fewer');
  });

  test('keeps colons in the argument', () => {
    expect(translateValidationMessage(t, 'tooLong:10:40')).toContain('10:40');
  });

  test.each(['Invalid type: Expected string', 'constructor'])('replaces the unknown message "%s"', (message) => {
    expect(translateValidationMessage(t, message)).toBe('Check this entry');
  });
});
