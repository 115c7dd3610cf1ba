import { describe, expect, test, vi } from 'vitest';
import {
  readCategoryName,
  readCompanyName,
  readDisplayName,
  readEmail,
  readPrompt,
  readServiceType,
  readSlug,
  readState,
} from '../fields';
import { readBusinessPhone, readUsPhone } from '../phone';
import { formatUsPhone } from '../phoneDisplay';
import {
  saveCompanyBody,
  sendMessageBody,
  updateGreetingBody,
  updateUserBody,
} from '../shapes';
import { categoryKey } from '../text';
import { SERVICE_TYPES, suggestedCategories } from '../trades';

const ID = 'abcdef00-0000-4000-8000-000000000000';

describe('phones', () => {
  test.each([
    '4155550132',
    '(415) 555-0132',
    '1 415.555.0132',
    'tel:+14155550132',
    '\u202A+1 (415) 555‑0132\u202C',
    '４１５５５５０１３２',
  ])('%s is read', typed => {
    expect(readUsPhone(typed).value).toBe('+14155550132');
  });

  test.each(['787 234 5678', '671 300 1234', '340 642 1234'])(
    "the territory's number %s is accepted",
    typed => {
      expect(readUsPhone(typed).value).toBe(`+1${typed.replaceAll(' ', '')}`);
    }
  );

  test.each([
    ['416 555 0132', 'Only US'],
    ['876 523 0123', 'Only US'],
    ['+44 20 7946 0958', 'Only US'],
    ['555 0132', 'area code'],
    ['', 'area code'],
  ])('%s is refused', (typed, words) => {
    expect(readUsPhone(typed).problem).toContain(words);
  });

  test.each([
    ' ext 204',
    'ext. 204',
    ' x204',
    ' #204',
    ',204',
    ', Extension 204',
    ';ext=204',
    ' (ext 204)',
  ])("a business's number keeps the extension in %j", extension => {
    const typed = `512-555-0147${extension}`;
    expect(readBusinessPhone(typed).value).toBe('+15125550147,204');
    expect(readUsPhone(typed).value).toBe('+15125550147');
  });

  test.each([
    ['1-800-FLOWERS', '+18003569377'],
    ['(800flowers', '+18003569377'],
    ['1-800-CONTACTS', '+18002668228'],
    ['512-555-ROOF', '+15125557663'],
    ['800-GO-FEDEX', '+18004633339'],
    ['512-555-0147 cell', '+15125550147'],
    ['512-555-01O7', undefined],
    ['512-555-014 cell', undefined],
    ['1 512-555-01 (home)', undefined],
    ['212-3456 cell', undefined],
    ['1 512 555 ROOF', '+15125557663'],
  ])('the letters in %s give %s', (typed, number) => {
    expect(readBusinessPhone(typed).value).toBe(number);
  });

  test('a stored number is shown as people write it', () => {
    expect(formatUsPhone('+14155550132')).toBe('(415) 555-0132');
    expect(formatUsPhone('+14155550132,204')).toBe('(415) 555-0132 ext. 204');
  });
});

describe('text fields', () => {
  test('no field normalizes a text that is far too long', () => {
    const pile = `a${'\u0301\u0316'.repeat(16_000)}`;
    const normalize = vi.spyOn(String.prototype, 'normalize');
    const bodies = [
      saveCompanyBody,
      updateUserBody,
      updateGreetingBody,
      sendMessageBody,
    ];
    const accepted = bodies.flatMap(({ shape }) =>
      Object.entries(shape).filter(([, rule]) => rule.safeParse(pile).success)
    );
    const longest = Math.max(
      0,
      ...normalize.mock.contexts.map(text => String(text).length)
    );
    normalize.mockRestore();
    expect(accepted).toEqual([]);
    expect(longest).toBeLessThan(100);
  });

  test.each([
    '\u3164',
    '\u2800\u2800',
    '\uFFA0 \u115F',
    'Deleted account',
    ' DELETED\u200B  Account. ',
    'Ｄｅｌｅｔｅｄ\u3164account',
  ])('nobody can be called %j', name => {
    expect(readDisplayName(name).problem).toBeDefined();
    expect(readCompanyName(name).problem).toBeDefined();
  });

  test('a prompt keeps its lines', () => {
    expect(readPrompt(' Stain \r\n\r\nAttic\nRoof\u2028Gutter\n').value).toBe(
      'Stain\nAttic\nRoof\nGutter'
    );
  });

  test('lengths are counted after tidying', () => {
    expect(readCategoryName(` ${'e\u0301'.repeat(40)} `).value).toBe(
      'é'.repeat(40)
    );
    expect(readCategoryName('x'.repeat(41)).problem).toBe(
      'Use at most 40 characters.'
    );
    expect(readCategoryName('\u200B ').problem).toBe('Enter a category name.');
    expect(readCompanyName(' A ').problem).toBe('Use at least 2 characters.');
  });

  test('a listed trade or state takes the spelling of its list', () => {
    expect(readServiceType(' pest  CONTROL').value).toBe('Pest control');
    expect(readServiceType('Chimney sweep').value).toBe('Chimney sweep');
    expect([readState('tx').value, readState('puerto rico').value]).toEqual([
      'TX',
      'PR',
    ]);
    expect(readState('ON').problem).toBe('Choose a US state.');
  });

  test('an email is one address, as pasted', () => {
    expect(readEmail(' mailto:Office+Roof@Example.com ').value).toBe(
      'office+roof@example.com'
    );
    for (const typed of [
      'office',
      'a@b',
      'a b@example.com',
      'a@example.com,b@example.com',
    ]) {
      expect(readEmail(typed).problem).toBe('Enter a valid email address.');
    }
  });

  test('a slug is plain letters, digits and hyphens', () => {
    expect(readSlug(" Río's  Roofing & Co. ").value).toBe('rios-roofing-co');
    expect(readSlug('屋根').problem).toContain('2 to 60');
  });

  test.each([...SERVICE_TYPES, 'constructor'])(
    'the suggestions for %s could all be used together',
    trade => {
      const names = suggestedCategories(trade);
      expect(names.length).toBeGreaterThan(0);
      expect(names.map(name => readCategoryName(name).value)).toEqual(names);
      expect(new Set(names.map(categoryKey)).size).toBe(names.length);
    }
  );
});

describe('shapes', () => {
  test('a message needs text or a video, and its ids may be in capitals', () => {
    expect(sendMessageBody.safeParse({ id: ID, text: ' ' }).success).toBe(
      false
    );
    expect(
      sendMessageBody.parse({ id: ID.toUpperCase(), videoId: ID, text: ' ' })
    ).toEqual({
      id: ID,
      videoId: ID,
      text: null,
    });
  });

  test('a field that is left out is not cleared', () => {
    expect(updateGreetingBody.parse({ prompt: '' })).toStrictEqual({
      prompt: null,
    });
  });
});
