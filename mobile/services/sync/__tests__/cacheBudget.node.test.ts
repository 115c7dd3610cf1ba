import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { Refusal } from '@voicemail/contract';
import { expect, test } from 'vitest';
import { Unreachable } from '../../../utils/failures';
import { queryKeys } from '../../api/queryKeys';
import {
  CACHE_BUDGET_CHARACTERS,
  isWorthSaving,
  SAVED_PAGES,
  serializeWithinBudget,
} from '../cacheBudget';

function restart(client: QueryClient) {
  const clientState = dehydrate(client, {
    shouldDehydrateQuery: isWorthSaving,
  });
  const saved = serializeWithinBudget({
    timestamp: 0,
    buster: '',
    clientState,
  });
  const restored = new QueryClient();
  hydrate(restored, JSON.parse(saved).clientState);
  return { saved, restored };
}

test('a full cache keeps the newest threads, and passes over one too large to fit', () => {
  const client = new QueryClient();
  for (let age = 0; age < 100; age++) {
    const text = 'x'.repeat(age === 1 ? CACHE_BUDGET_CHARACTERS : 20_000);
    client.setQueryData(queryKeys.messages(String(age)), text, {
      updatedAt: 1000 - age,
    });
  }
  const { saved, restored } = restart(client);
  expect(saved.length).toBeLessThan(CACHE_BUDGET_CHARACTERS + 100);
  const isKept = (age: string) =>
    restored.getQueryData(queryKeys.messages(age)) !== undefined;
  expect(['0', '1', '2', '99'].map(isKept)).toEqual([true, false, true, false]);
});

test('a long list keeps its first pages, and a search is not kept', () => {
  const client = new QueryClient();
  const numbers = [...Array(20).keys()];
  for (const search of ['', 'roof']) {
    client.setQueryData(queryKeys.directory(search), {
      pages: numbers,
      pageParams: numbers,
    });
  }
  const { restored } = restart(client);
  const first = numbers.slice(0, SAVED_PAGES);
  expect(restored.getQueryData(queryKeys.directory(''))).toEqual({
    pages: first,
    pageParams: first,
  });
  expect(restored.getQueryData(queryKeys.directory('roof'))).toBeUndefined();
});

test.each([
  [new Unreachable(), 'saved'],
  [new Refusal('not_found'), undefined],
])(
  'after a refetch that throws %o, the copy on disk is %s',
  async (failure, kept) => {
    const client = new QueryClient();
    const queryKey = queryKeys.thread('one');
    client.setQueryData(queryKey, 'saved');
    await client.prefetchQuery({
      queryKey,
      queryFn: () => Promise.reject(failure),
    });
    expect(restart(client).restored.getQueryData(queryKey)).toBe(kept);
  }
);
