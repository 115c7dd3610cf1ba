import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { upTo, type Reading } from './fields';
import { dialString, splitExtension } from './phoneDisplay';
import { tidyLine } from './text';

// Canada and the Caribbean share +1, so the calling code alone proves nothing.
const US_REGIONS = new Set(['US', 'AS', 'GU', 'MP', 'PR', 'VI']);
const KEYPAD = ['ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
const TYPED_CHARACTERS = 60;

/** "1-800-FLOWERS" in digits. A phone ignores any letters past the seventh. */
function spellOut(typed: string): string {
  const [, area, local] =
    /^\+?1?([2-9]\d\d)([A-Z\d]{7})[A-Z]*$/.exec(
      typed.toUpperCase().replace(/[^A-Z\d+]/g, '')
    ) ?? [];
  // One letter is a typing slip, and a word after seven digits is a label.
  const isLabeled = /^\D*[2-9](\D*\d){6,}\W*[\s(][a-z]/i.test(
    typed.replace(/^\+?1/, '')
  );
  if (!local || !/[A-Z].*[A-Z]/.test(local) || isLabeled) return typed;
  const keyOf = (letter: string): string =>
    String(KEYPAD.findIndex(key => key.includes(letter)) + 2);
  return area + local.replace(/[A-Z]/g, keyOf);
}

function readNumber(typed: string, keepsExtension: boolean): Reading {
  const { number, extension } = splitExtension(
    tidyLine(typed.normalize('NFKC'))
  );
  const phone = parsePhoneNumberFromString(spellOut(number), 'US');
  if (!phone?.isValid()) {
    return { problem: 'Enter a valid US phone number, with its area code.' };
  }
  if (!US_REGIONS.has(phone.country ?? '')) {
    return { problem: 'Only US phone numbers are accepted.' };
  }
  return {
    value: dialString(
      phone.number,
      keepsExtension ? (extension ?? phone.ext) : null
    ),
  };
}

/** Reads a number as typed or pasted, and gives it in E.164. */
export const readUsPhone = upTo(TYPED_CHARACTERS, typed =>
  readNumber(typed, false)
);

/** The same, as a dial string that keeps the extension. */
export const readBusinessPhone = upTo(TYPED_CHARACTERS, typed =>
  readNumber(typed, true)
);
