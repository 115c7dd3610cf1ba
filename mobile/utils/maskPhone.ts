import { formatWithMask } from 'react-native-mask-input';

const NATIONAL_DIGITS = 10;
const MASK = Array.from('(###) ###-####', mark => (mark === '#' ? /\d/ : mark));

/**
 * Formats a US number as it is typed, pasted or autofilled. Anything else is
 * left whole, since a mask would cut it down to somebody else's US number.
 */
export function maskPhone(typed: string): string {
  const plain = typed.normalize('NFKC');
  const national = plain.replace(/\D/g, '').replace(/^1/, '');
  const isForeign = /^\D*\+\D*[02-9]/.test(plain);
  const hasMore = /[\p{L},;#]/u.test(plain);
  if (!national || isForeign || hasMore || national.length > NATIONAL_DIGITS) {
    return typed;
  }
  // No area code starts with 1, and dropping a second one would hide a typo.
  if (national.startsWith('1')) return typed;
  return formatWithMask({ text: national, mask: MASK }).masked;
}

/** Whether some of the text follows the caret after this edit. */
export function isEditInMiddle(before: string, after: string): boolean {
  const isAtEnd = after.startsWith(before) || before.startsWith(after);
  return !isAtEnd && after.at(-1) === before.at(-1);
}
