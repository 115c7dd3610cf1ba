import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchesSearch, searchableText, searchTerms } from '../search';

const OPTIONS = { seed: 1, numRuns: 500 };
const word = fc.string({
  unit: fc.constantFrom(...'abcé1ßΣ屋한ø'),
  minLength: 1,
});
const name = fc.string({
  unit: fc.constantFrom(..."aBé1ßΣİﬁ屋한 &-.,/%_'’🏠\u0301"),
});

test.each([
  ['smith and sons', 'Smith & Sons'],
  ['smith&sons', 'Smith and Sons'],
  ['sons, smith', 'Smith & Sons'],
  ['a1', 'A-1 Plumbing'],
  ['a-1', 'A1 Plumbing'],
  ['jb', 'J.B. Electric'],
  ['mr rooter', 'Mr. Rooter'],
  ['mrrooter', 'Mr. Rooter'],
  ['OBRIEN', 'O’Brien'],
  ['jose nunez', 'Núñez, José'],
  ['(415) 555-0132', '+14155550132'],
  ['+1 415.555', '+14155550132'],
  ['０１３２', '+14155550132'],
  ['%', '100% Roofing'],
  ['🏠', 'The 🏠 leaks'],
  ['  ', 'Anything'],
])('"%s" finds "%s"', (typed, text) => {
  expect(matchesSearch(typed, [text])).toBe(true);
});

test.each([
  ['smith daughters', 'Smith & Sons'],
  ['j.b.', 'Bob’s Jobs'],
  ['555-0133', '+14155550132'],
  ['%', 'Roofing'],
  ['_', 'Roofing'],
])('"%s" does not find "%s"', (typed, text) => {
  expect(matchesSearch(typed, [text])).toBe(false);
});

test('words may be in different texts, but one word is not split between two', () => {
  expect(matchesSearch('leak maria', ['Maria', null, 'A leak'])).toBe(true);
  expect(matchesSearch('marialeak', ['Maria', 'Leak'])).toBe(false);
});

test('any run of a name finds it, in any case', () => {
  fc.assert(
    fc.property(name, fc.nat(12), fc.nat(12), (text, start, length) => {
      const run = [...text].slice(start, start + length).join('');
      for (const typed of [run, run.toUpperCase(), run.toLowerCase()]) {
        expect(matchesSearch(typed, [text])).toBe(true);
      }
    }),
    OPTIONS
  );
});

test('order, spacing and punctuation change nothing, and a stray word does', () => {
  const gap = fc.constantFrom(' ', '', '-', '. ', ' / ', '\n');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), gap, gap, (words, a, b) => {
      const text = words.join(a);
      expect(matchesSearch(words.join(b), [text])).toBe(true);
      expect(matchesSearch(words.toReversed().join(' '), [text])).toBe(true);
      expect(matchesSearch(`${words.join(b)} z`, [text])).toBe(false);
    }),
    OPTIONS
  );
});

test('no term is empty or holds a space', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), typed => {
      for (const term of searchTerms(typed)) expect(term).toMatch(/^\S+$/);
    }),
    OPTIONS
  );
});

test("a search's work is bounded, however its text unfolds", () => {
  const letters = Array.from({ length: 100 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index)
  );
  expect(searchTerms(letters.join(' '))).toEqual(letters.slice(0, 16));
  expect(searchableText('\uFDFA'.repeat(500))).toHaveLength(1500);
  expect(searchableText('&'.repeat(500))).toBe('and'.repeat(500));
});
