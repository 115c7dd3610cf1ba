import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Reading } from './fields';
import { tidyLine } from './text';

// Canada and the Caribbean share +1, so the calling code alone proves nothing.
const US_REGIONS = new Set(['US', 'AS', 'GU', 'MP', 'PR', 'VI']);

/** Reads a number as typed or pasted, and gives it in E.164. */
export function readUsPhone(typed: string): Reading {
  const phone = parsePhoneNumberFromString(
    tidyLine(typed.normalize('NFKC')),
    'US'
  );
  if (!phone?.isValid()) {
    return { problem: 'Enter a valid US phone number, with its area code.' };
  }
  return US_REGIONS.has(phone.country ?? '')
    ? { value: phone.number }
    : { problem: 'Only US phone numbers are accepted.' };
}
