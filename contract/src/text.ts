// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;
const INVISIBLE =
  /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;
// Joiners and emoji selectors shape their neighbors, and show nothing alone.
const SHAPERS = /\u200C|\u200D|\uFE0E|\uFE0F/g;
// Spaces, and the fillers and marks that draw nothing by themselves.
const BLANK =
  /^[\s\p{Cc}\p{Surrogate}\p{Default_Ignorable_Code_Point}\u2800]*$/u;
const APOSTROPHES = /['`\u00B4\u02BB\u02BC\u2018\u2019\u201B\u2032\uFF07]/g;

// Letters whose accent is part of the shape, so that Unicode can't split it off.
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
};

/** A message as typed, less the space around it. */
export function tidyMessage(typed: string): string {
  return typed.replace(UNSTORABLE, '').trim();
}

export function isBlank(typed: string): boolean {
  return BLANK.test(typed);
}

/** A name on one line, with single spaces and one Unicode form. */
export function tidyLine(typed: string): string {
  if (isBlank(typed)) return '';
  return tidyMessage(typed)
    .replace(/[\t-\r]/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** The same for each line of a text, with no empty lines. */
export function tidyLines(typed: string): string {
  return typed
    .split(/[\n\r\u2028\u2029]/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');
}

/** Counts code points, so that an accented letter or a simple emoji is one. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Equal for two category names that differ only in case, spacing or form. */
export function categoryKey(name: string): string {
  return foldCase(name).replace(APOSTROPHES, "'").replace(/ /g, '');
}

/** What search compares: no case, accents or apostrophes. */
export function searchKey(text: string): string {
  return foldCase(text.replace(APOSTROPHES, ''))
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[æđłøœ]/g, letter => PLAIN_LETTERS[letter] ?? letter);
}

function foldCase(text: string): string {
  // Going through upper case also joins pairs such as ß and ss.
  const folded = text.normalize('NFKC').toLowerCase().toUpperCase();
  return tidyLine(folded.toLowerCase().replace(/ς/g, 'σ').replace(SHAPERS, ''));
}

export function initialsOf(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
