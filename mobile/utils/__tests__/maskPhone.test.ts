import { readUsPhone } from '@voicemail/contract/phone';
import fc from 'fast-check';
import { maskPhone } from '../maskPhone';

const typeKeyByKey = (keys: string) =>
  [...keys].reduce((shown, key) => maskPhone(shown + key), '');

test.each([
  '4155552671',
  '+14155552671',
  '+1 (415) 555-2671',
  '1-415-555-2671',
  ' 415.555.2671 ',
  '４１５５５５２６７１',
  '\u202A+1 415-555-2671\u202C',
])('%j reads the same, pasted or typed', number => {
  expect(maskPhone(number)).toBe('(415) 555-2671');
  expect(typeKeyByKey(number)).toBe('(415) 555-2671');
});

test.each(['+44 20 7946 0958', '+47 2345 6789', '415 555 26710'])(
  '%j is not cut down to a US number',
  number => {
    expect(readUsPhone(maskPhone(number)).value).toBeUndefined();
    expect(readUsPhone(typeKeyByKey(number)).value).toBeUndefined();
  }
);

test('backspace empties the field', () => {
  let shown = '(415) 555-2671';
  for (let presses = 0; presses < 10; presses++)
    shown = maskPhone(shown.slice(0, -1));
  expect(shown.replace(/\D/g, '')).toBe('');
});

test('masking is stable, and never changes which valid number is meant', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(
        /^(\+?1 ?|\+4)?\(?[2-9]\d\d\)?[ .-]?\d{3}[ .-]?\d{3,5}$/
      ),
      typed => {
        const shown = maskPhone(typed);
        expect(maskPhone(shown)).toBe(shown);
        expect(readUsPhone(shown).value).toBe(readUsPhone(typed).value);
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});
