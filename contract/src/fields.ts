import { LIMITS } from './limits';
import { DELETED_ACCOUNT_NAME } from './plans';
import { US_STATES } from './states';
import {
  countCharacters,
  searchKey,
  tidyLine,
  tidyLines,
  tidyMessage,
} from './text';
import { SERVICE_TYPES } from './trades';

/** A typed value in its stored form, or the words to show beside its field. */
export type Reading =
  | { value: string; problem?: undefined }
  | { value?: undefined; problem: string };

/** The one rule for an input, shared by its form and the server's shape. */
export type FieldRule = (typed: string) => Reading;

/** The most UTF-16 units that one character takes, in any Unicode form. */
const UNITS_PER_CHARACTER = 4;

function tooLong(max: number): Reading {
  return { problem: `Use at most ${max} characters.` };
}

/** Looks at the size first: normalizing a pile of accents takes quadratic time. */
export function upTo(max: number, rule: FieldRule): FieldRule {
  return typed =>
    typed.replace(/\s+/g, '').length > max * UNITS_PER_CHARACTER
      ? tooLong(max)
      : rule(typed);
}

function sized(
  noun: string,
  min: number,
  max: number,
  tidy: (typed: string) => string = tidyLine
): FieldRule {
  return upTo(max, typed => {
    const value = tidy(typed);
    const length = countCharacters(value);
    if (length === 0) return { problem: `Enter ${noun}.` };
    if (length < min) return { problem: `Use at least ${min} characters.` };
    return length > max ? tooLong(max) : { value };
  });
}

function visibleLetters(text: string): string {
  return searchKey(text).replace(/[^a-z\d]/g, '');
}

/** A name that the other party sees, so it can't pose as an account that is gone. */
function partyName(rule: FieldRule): FieldRule {
  return typed => {
    const reading = rule(typed);
    return visibleLetters(reading.value ?? '') ===
      visibleLetters(DELETED_ACCOUNT_NAME)
      ? { problem: `A name can't be "${DELETED_ACCOUNT_NAME}".` }
      : reading;
  };
}

export const readDisplayName = partyName(sized('your name', 1, 80));
export const readCompanyName = partyName(sized('the company name', 2, 80));
export const readCity = sized('the city', 1, 80);
export const readCategoryName = sized(
  'a category name',
  1,
  LIMITS.categoryCharacters
);
export const readPrompt = sized(
  'a prompt',
  1,
  LIMITS.promptCharacters,
  tidyLines
);
export const readMessageText = sized(
  'a message',
  1,
  LIMITS.messageCharacters,
  tidyMessage
);

/** Any text; a listed trade takes the list's spelling, so that it groups. */
export function readServiceType(typed: string): Reading {
  const reading = sized('the service type', 1, 60)(typed);
  const key = searchKey(reading.value ?? '');
  const listed = SERVICE_TYPES.find(trade => searchKey(trade) === key);
  return listed ? { value: listed } : reading;
}

export const readState = upTo(40, typed => {
  const key = searchKey(typed);
  const state = US_STATES.find(
    ({ code, name }) => searchKey(code) === key || searchKey(name) === key
  );
  return state ? { value: state.code } : { problem: 'Choose a US state.' };
});

const EMAIL_CHARACTERS = 254;

export const readEmail = upTo(EMAIL_CHARACTERS, typed => {
  const value = tidyLine(typed)
    .replace(/^mailto:/i, '')
    .toLowerCase();
  const isAddress =
    value.length <= EMAIL_CHARACTERS &&
    /^[^\s@<>(),;:"\\]+@(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}$/u.test(value);
  return isAddress ? { value } : { problem: 'Enter a valid email address.' };
});

const SLUG_CHARACTERS = { min: 2, max: 60 };

/** "Río Roofing " becomes "rio-roofing". It may come out empty. */
export function slugify(text: string): string {
  return searchKey(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

export const readSlug = upTo(SLUG_CHARACTERS.max, typed => {
  const { min, max } = SLUG_CHARACTERS;
  const value = slugify(typed);
  return value.length >= min && value.length <= max
    ? { value }
    : { problem: `Use ${min} to ${max} letters, digits or hyphens.` };
});

/** The contact field that each optional channel needs before it is turned on. */
export const CHANNEL_CONTACTS = {
  call: 'contactPhone',
  email: 'contactEmail',
  sms: 'smsNumber',
} as const;
