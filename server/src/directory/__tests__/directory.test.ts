import { randomUUID } from 'node:crypto';
import { matchesSearch, searchTerms } from '@voicemail/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPages, startProduct } from '../../../testing/product';
import { searchColumns } from '../../companies';
import { companies } from '../../companies/tables';
import { reindexNames } from '../reindex';
import { searchPageIds } from '../search';

const product = await startProduct();
const { db } = product.platform;
const caller = await product.signIn();

const search = async (typed: string) =>
  (
    await caller.ok('GET', `/companies?q=${encodeURIComponent(typed)}`)
  ).items.map(({ name }) => name);

async function insertListed(profiles: { name: string; serviceType: string }[]) {
  const rows = profiles.map(profile => ({
    id: randomUUID(),
    slug: randomUUID(),
    city: 'Austin',
    state: 'TX',
    hasGreeting: true,
    openUntil: new Date('2999-01-01'),
    ...profile,
    ...searchColumns(profile),
  }));
  await db.insert(companies).values(rows);
}

test('the directory starts empty', async () => {
  expect(await caller.ok('GET', '/companies')).toEqual({
    items: [],
    nextCursor: null,
  });
});

test('a company is in it with a greeting and `listed` on, and its link needs neither', async () => {
  const company = { name: 'Seasonal Siding' };
  const { holder } = await product.openBusiness({ company, categories: [] });
  const expectListed = async (isListed: boolean) => {
    expect(await search('seasonal')).toEqual(isListed ? [company.name] : []);
    expect(
      (await caller.ok('GET', '/companies/seasonal-siding')).accepting
    ).toBe(true);
  };
  await expectListed(false);
  const greeting = await product.postGreeting(holder, 'Siding');
  await expectListed(true);
  await holder.ok('PUT', '/me/company', { listed: false });
  await expectListed(false);
  await holder.ok('PUT', '/me/company', { listed: true });
  await expectListed(true);
  await holder.ok('DELETE', `/greetings/${greeting.body.id}`);
  await expectListed(false);
});

test('a renamed company is found by its new name only', async () => {
  const { holder } = await product.openBusiness({
    company: { name: 'Before Boilers' },
  });
  await holder.ok('PUT', '/me/company', { name: 'After Boilers' });
  expect(await search('boilers')).toEqual(['After Boilers']);
  expect(await search('before')).toEqual([]);
  await holder.ok('PUT', '/me/company', { listed: false });
});

test('it is grouped by service type and alphabetical, 30 a page, twins included', async () => {
  const twin = { name: 'Mid Twin', serviceType: 'Pool' };
  const ordered = [
    { name: 'Zed', serviceType: 'chimney sweep' },
    { name: 'able', serviceType: 'Pool' },
    { name: 'Ébano', serviceType: 'Pool' },
    { name: 'Fir', serviceType: 'pool' },
    ...Array.from({ length: 60 }, () => twin),
    { name: 'Zed', serviceType: 'Pool' },
    { name: 'Aaa', serviceType: 'Pool service' },
  ];
  await insertListed(ordered.toReversed());
  const pages = await readPages(caller, '/companies');
  expect(pages.map(page => page.length)).toEqual([30, 30, 6]);
  expect(pages.flat()).toMatchObject(ordered);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(66);

  const found = await readPages(caller, '/companies?q=twin');
  expect(found.map(page => page.length)).toEqual([30, 30]);
  expect(new Set(found.flat().map(({ id }) => id)).size).toBe(60);
});

describe('search', () => {
  test.each([
    ['O’Peña Tile', ["o'pena", 'OPEÑA', ' pen\u0303a   tile ', 'o‘p\u0000']],
    ['100% Dry', ['%', '0% d']],
    ['Under_Score', ['_', 'r_s']],
    ['Back\\slash', ['\\', 'k\\s']],
    ['屋根の修理', ['根', '根の', '屋根の修']],
    ['Q"x{1},', ['q', '"x', 'x{1}', '{},']],
    ['Smith & Sons', ['smith and sons', 'smith&sons', 'sons smith', 'h & so']],
    ['Salt and Lime', ['salt & lime']],
    ['A-1 Plumbing', ['a1', 'a 1 plumbing', 'plumbing, a-1']],
    ['J.B. Electric', ['jb', 'j.b', 'J B electric', 'jbelectric']],
    ['Mr. Rooter', ['mr rooter', 'rooter mr.']],
  ])(
    'finds %s, and nothing else, as people type it',
    async (name, spellings) => {
      await insertListed([{ name, serviceType: 'Other' }]);
      for (const typed of spellings)
        expect(await search(typed)).toEqual([name]);
    }
  );

  test('a name stored under an older rule is indexed again', async () => {
    await insertListed([{ name: 'U-Fix & Go', serviceType: 'Other' }]);
    await db.execute(
      sql`update companies set name_key = 'u-fix & go', name_grams = '{}' where name = 'U-Fix & Go'`
    );
    await reindexNames(db);
    expect(await search('ufix and go')).toEqual(['U-Fix & Go']);
  });

  test('gives the same page by each of its three ways', async () => {
    const word = (maxLength: number) =>
      fc.string({ unit: fc.constantFrom(...'jkvv'), minLength: 1, maxLength });
    const serviceType = fc.oneof(word(2), fc.constantFrom('24h', 'z', '屋根'));
    const profile = fc.record({ name: word(8), serviceType });
    await insertListed(fc.sample(profile, { seed: 4, numRuns: 300 }));
    const everyone = await db
      .select()
      .from(companies)
      .orderBy(companies.sortKey, companies.id);
    const typing = fc
      .array(word(4), { minLength: 1, maxLength: 3 })
      .map(words => words.join(' '));
    const budget = fc.record({
      rowsReadFirst: fc.constantFrom(1, 50, 1000),
      matchesSorted: fc.constantFrom(1, 40, 1000),
    });

    await fc.assert(
      fc.asyncProperty(typing, budget, async (typed, limits) => {
        const matching = everyone.filter(({ name }) =>
          matchesSearch(typed, [name])
        );
        expect(
          await searchPageIds(db, sql`true`, searchTerms(typed), limits)
        ).toEqual(matching.slice(0, 31).map(({ id }) => id));
      }),
      { seed: 5, numRuns: 100 }
    );
  });
});
