import type { Thread } from './shapes/types';
import { searchKey } from './text';

/** The longest search that the server takes. */
export const SEARCH_CHARACTERS = 200;

/** Both bound a search's work. One character can unfold into eighteen. */
const MOST_TERMS = 16;
const MOST_SEARCHED_CHARACTERS = 1500;

const BETWEEN_WORDS = /[\s,;/]+/;
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]/gu;
const LETTER_DIGIT_OR_SPACE = /[\p{L}\p{N}\s]/gu;

function lettersOf(key: string): string {
  return key.replace(/&/g, 'and').replace(NOT_LETTER_OR_DIGIT, '');
}

function symbolsOf(key: string): string {
  return key.replace(/&/g, '').replace(LETTER_DIGIT_OR_SPACE, '');
}

/**
 * The form in which a text is searched: its letters and digits run together,
 * then its symbols. "A-1 Café & Grill" becomes "a1cafeandgrill-".
 */
export function searchableText(text: string): string {
  const key = searchKey(text);
  const characters = Array.from(lettersOf(key) + symbolsOf(key));
  return characters.slice(0, MOST_SEARCHED_CHARACTERS).join('');
}

/**
 * What a searchable text must contain, in any order. Symbols count only when
 * nothing else was typed, so that "%" or an emoji doesn't find everything.
 */
export function searchTerms(typed: string): string[] {
  const key = searchKey(typed);
  const words = key.split(BETWEEN_WORDS).map(lettersOf).filter(Boolean);
  const terms = words.length > 0 ? words : [symbolsOf(key)].filter(Boolean);
  return [...new Set(terms)].slice(0, MOST_TERMS);
}

/** The whole rule: each term is in one of the texts. A blank search finds all. */
export function matchesSearch(
  typed: string,
  texts: readonly (string | null | undefined)[]
): boolean {
  const searched = texts.map(text => searchableText(text ?? ''));
  return searchTerms(typed).every(term =>
    searched.some(text => text.includes(term))
  );
}

/** What a thread is found by, its messages aside. */
export function threadSearchTexts({
  side,
  caller,
  company,
  categoryName,
  otherPartyDeleted,
}: Thread): (string | null)[] {
  if (otherPartyDeleted) return [categoryName];
  return side === 'holder'
    ? [caller.displayName, caller.phone, categoryName]
    : [company.name, categoryName];
}
