import { LIMITS } from './limits';
import { US_STATES } from './states';
import { countCharacters, searchKey, tidyLine, tidyMessage } from './text';
import { SERVICE_TYPES } from './trades';

/** A typed value in its stored form, or the words to show beside its field. */
export type Reading =
  | { value: string; problem?: undefined }
  | { value?: undefined; problem: string };

/** The one rule for an input, shared by its form and the server's shape. */
export type FieldRule = (typed: string) => Reading;

function sized(
  noun: string,
  min: number,
  max: number,
  tidy: (typed: string) => string = tidyLine
): FieldRule {
  return typed => {
    const value = tidy(typed);
    const length = countCharacters(value);
    if (length === 0) return { problem: `Enter ${noun}.` };
    if (length < min) return { problem: `Use at least ${min} characters.` };
    if (length > max) return { problem: `Use at most ${max} characters.` };
    return { value };
  };
}

export const readDisplayName = sized('your name', 1, 80);
export const readCompanyName = sized('the company name', 2, 80);
export const readCity = sized('the city', 1, 80);
export const readCategoryName = sized(
  'a category name',
  1,
  LIMITS.categoryCharacters
);
export const readPrompt = sized('a prompt', 1, LIMITS.promptCharacters);
export const readMessageText = sized(
  'a message',
  1,
  LIMITS.messageCharacters,
  tidyMessage
);

/** Any text; a listed trade takes the list's spelling, so that it groups. */
export function readServiceType(typed: string): Reading {
  const key = searchKey(typed);
  const listed = SERVICE_TYPES.find(trade => searchKey(trade) === key);
  return listed ? { value: listed } : sized('the service type', 1, 60)(typed);
}

export function readState(typed: string): Reading {
  const key = searchKey(typed);
  const state = US_STATES.find(
    ({ code, name }) => searchKey(code) === key || searchKey(name) === key
  );
  return state ? { value: state.code } : { problem: 'Choose a US state.' };
}

export function readEmail(typed: string): Reading {
  const value = tidyLine(typed)
    .replace(/^mailto:/i, '')
    .toLowerCase();
  const isAddress =
    value.length <= 254 &&
    /^[^\s@<>(),;:"\\]+@(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}$/u.test(value);
  return isAddress ? { value } : { problem: 'Enter a valid email address.' };
}

const SLUG_CHARACTERS = { min: 2, max: 60 };

/** "Río Roofing " becomes "rio-roofing". It may come out empty. */
export function slugify(text: string): string {
  return searchKey(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

export function readSlug(typed: string): Reading {
  const { min, max } = SLUG_CHARACTERS;
  const value = slugify(typed);
  return value.length >= min && value.length <= max
    ? { value }
    : { problem: `Use ${min} to ${max} letters, digits or hyphens.` };
}

/** The contact field that each optional channel needs before it is turned on. */
export const CHANNEL_CONTACTS = {
  call: 'contactPhone',
  email: 'contactEmail',
  sms: 'smsNumber',
} as const;
