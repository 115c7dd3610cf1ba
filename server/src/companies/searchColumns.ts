import { crc32 } from 'node:zlib';
import { searchKey } from '@voicemail/contract';
import type { CompanyRow } from './tables';

const LONGEST_GRAM = 3;
/** A few ligatures unfold to many letters, and an index entry has a limit. */
const KEY_CHARACTERS = 120;

type SearchColumns = Pick<CompanyRow, 'nameKey' | 'nameGrams' | 'sortKey'>;

/**
 * A name is indexed by every run of one, two and three characters in it.
 * A trigram index can't serve the first two letters that people type.
 */
export function searchColumns(
  company: Pick<CompanyRow, 'name' | 'serviceType'>
): SearchColumns {
  const nameKey = boundedKey(company.name);
  const grams = [1, 2, LONGEST_GRAM].flatMap(size => hashRuns(nameKey, size));
  return {
    nameKey,
    nameGrams: [...new Set(grams)],
    // A tab sorts before every character of a key, which keeps a trade together.
    sortKey: `${boundedKey(company.serviceType)}\t${nameKey}`,
  };
}

/** Every name that contains `key` has all of these among its grams. */
export function gramsToFind(key: string): number[] {
  return hashRuns(key, Math.min(LONGEST_GRAM, Array.from(key).length));
}

function hashRuns(key: string, size: number): number[] {
  const characters = Array.from(key);
  return characters
    .slice(size - 1)
    .map((_, start) => characters.slice(start, start + size).join(''))
    .map(run => crc32(run) & 0x7fff);
}

function boundedKey(text: string): string {
  return Array.from(searchKey(text)).slice(0, KEY_CHARACTERS).join('');
}
