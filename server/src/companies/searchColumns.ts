import { crc32 } from 'node:zlib';
import { searchableText, searchKey } from '@voicemail/contract';
import type { CompanyRow } from './tables';

const LONGEST_GRAM = 3;
/** A few ligatures unfold to many letters, and an index entry has a limit. */
const KEY_CHARACTERS = { sorted: 120, searched: 240 };
/** The directory has a section for each first letter of a service type. */
const SECTION_STARTS = ['', ...'abcdefghijklmnopqrstuvwxyz'];

type SearchColumns = Pick<CompanyRow, 'nameKey' | 'nameGrams' | 'sortKey'>;

/**
 * A name is indexed by every run of one, two and three characters in it.
 * pg_trgm can't index the first two letters that people type, nor "a1" or "jb".
 * One more gram names the company's section.
 */
export function searchColumns(
  company: Pick<CompanyRow, 'name' | 'serviceType'>
): SearchColumns {
  const nameKey = cut(searchableText(company.name), KEY_CHARACTERS.searched);
  const grams = [1, 2, LONGEST_GRAM].flatMap(size => hashRuns(nameKey, size));
  // A tab sorts before every character of a key, which keeps a trade together.
  const sortKey = [company.serviceType, company.name]
    .map(text => cut(searchKey(text), KEY_CHARACTERS.sorted))
    .join('\t');
  return {
    nameKey,
    nameGrams: [...new Set(grams), sectionGram(sectionOf(sortKey))],
    sortKey,
  };
}

/**
 * Divides the directory at the start of the section that holds `sortKey`.
 * Every company before that start, and no other, has one of `gramsBefore`.
 */
export function divideAt(sortKey: string): {
  start: string;
  gramsBefore: number[];
} {
  const section = sectionOf(sortKey);
  return {
    start: SECTION_STARTS[section] ?? '',
    gramsBefore: Array.from({ length: section }, (_, earlier) =>
      sectionGram(earlier)
    ),
  };
}

function sectionOf(sortKey: string): number {
  return SECTION_STARTS.findLastIndex(start => start <= sortKey);
}

/** Negative, so that it is never the hash of a run. */
function sectionGram(section: number): number {
  return -1 - section;
}

/** Every name that contains `key` has all of these among its grams. */
export function gramsToFind(key: string): number[] {
  return hashRuns(key, Math.min(LONGEST_GRAM, Array.from(key).length));
}

/** Every run of `size` characters in a text. */
export function runsOf(text: string, size: number): string[] {
  const characters = Array.from(text);
  return characters
    .slice(size - 1)
    .map((_, start) => characters.slice(start, start + size).join(''));
}

function hashRuns(key: string, size: number): number[] {
  return runsOf(key, size).map(run => crc32(run) & 0x7fff);
}

function cut(key: string, characters: number): string {
  return Array.from(key).slice(0, characters).join('');
}
