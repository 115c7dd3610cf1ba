import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  categoryKey,
  countCharacters,
  searchKey,
  tidyLine,
  tidyMessage,
} from '../text';

const awkward = fc.constantFrom(
  ...[
    ' ',
    '\n',
    '\t',
    '\0',
    '\u00A0',
    '\u200B',
    '\u202A',
    '\uFEFF',
    '\u0301',
    '\uD83C',
  ],
  ...['a', 'E', 'é', 'ß', 'ς', 'İ', 'ﬁ', '’', "'", '🏠']
);
const typed = fc.string({
  unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })),
});
const OPTIONS = { seed: 1, numRuns: 1000 };

test('tidied text is storable, and tidying it again changes nothing', () => {
  fc.assert(
    fc.property(typed, fc.constantFrom(tidyLine, tidyMessage), (text, tidy) => {
      const tidied = tidy(text);
      expect(tidied).not.toMatch(/[\0\p{Surrogate}]/u);
      expect(tidy(tidied)).toBe(tidied);
    }),
    OPTIONS
  );
});

test('a message keeps its lines, and a name has one', () => {
  expect(tidyMessage(' One\n\n two ')).toBe('One\n\n two');
  expect(tidyLine(' One\n\n two\u200B ')).toBe('One two');
  expect(tidyLine('One\vtwo')).toBe('One two');
});

test('what is left of a deleted emoji is no name, but a whole emoji is', () => {
  expect(tidyLine('\uFE0F \u200D')).toBe('');
  expect(tidyLine('👷\u200D♀\uFE0F')).toBe('👷\u200D♀\uFE0F');
});

test('an accented letter or a simple emoji counts as one character', () => {
  expect(countCharacters('e\u0301🏠')).toBe(2);
});

test('keys ignore the space around a name and its Unicode form', () => {
  fc.assert(
    fc.property(
      typed,
      fc.constantFrom(categoryKey, searchKey),
      (text, keyOf) => {
        const name = tidyLine(text);
        expect(keyOf(`  ${name.normalize('NFD')}\n`)).toBe(keyOf(name));
      }
    ),
    OPTIONS
  );
});

test.each([
  ['Roof repair', 'ROOF  REPAIR'],
  ['Straße', 'STRASSE'],
  ["Owner's unit", 'Owner’s unit'],
  ['ﬁx', 'Fix'],
  ['❄\uFE0F Ice dams', '❄ Ice dams'],
])('the categories %s and %s are one', (one, other) => {
  expect(categoryKey(one)).toBe(categoryKey(other));
});

test('accents tell categories apart, but not searches', () => {
  expect(categoryKey('Peña')).not.toBe(categoryKey('Pena'));
  expect(searchKey('Peña')).toBe(searchKey('Pena'));
  expect(searchKey('O’Łøry')).toBe('olory');
});
