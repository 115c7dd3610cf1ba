import fc from 'fast-check';
import { expect, test } from 'vitest';
import { periodEndAfter, runsUntil, standingAt } from '../periods';
import type { SubscriptionRow } from '../tables';

const instant = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2032-01-01'),
  noInvalidDate: true,
});

const subscription: fc.Arbitrary<SubscriptionRow> = fc
  .record({
    anchorAt: instant,
    plan: fc.constantFrom('single', 'tree'),
    pendingPlan: fc.constantFrom('single', 'tree', null),
    renews: fc.boolean(),
    renewalFails: fc.boolean(),
  })
  .map(row => ({
    ...row,
    id: 'id',
    companyId: 'company',
    storeRef: 'test',
    fixedTerm: false,
    hiddenGreetingsExpireAt: null,
    currentPeriodEnd: periodEndAfter(row.anchorAt, row.anchorAt),
  }));

test.each([
  ['2027-01-31T15:00:00.000Z', '2027-02-28T15:00:00.000Z'],
  ['2027-02-28T14:59:59.999Z', '2027-02-28T15:00:00.000Z'],
  ['2027-02-28T15:00:00.000Z', '2027-03-31T15:00:00.000Z'],
  ['2027-12-31T16:00:00.000Z', '2028-01-31T15:00:00.000Z'],
  ['2028-02-01T00:00:00.000Z', '2028-02-29T15:00:00.000Z'],
])('a plan from January 31, read at %s, renews at %s', (now, end) => {
  const anchorAt = new Date('2027-01-31T15:00:00Z');
  expect(periodEndAfter(anchorAt, new Date(now)).toISOString()).toBe(end);
});

test('a plan stands the same whether or not it was saved on the way', () => {
  fc.assert(
    fc.property(subscription, instant, instant, (row, one, other) => {
      const [earlier, later] = one < other ? [one, other] : [other, one];
      expect(standingAt(standingAt(row, earlier), later)).toEqual(
        standingAt(row, later)
      );
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('the date that the directory goes by agrees with the status', () => {
  const nearby = fc.integer({ min: -40 * 24, max: 40 * 24 });
  fc.assert(
    fc.property(subscription, nearby, (row, hours) => {
      const now = new Date(row.currentPeriodEnd.getTime() + hours * 3_600_000);
      const standing = standingAt(row, now);
      expect(standing.running).toBe(now < runsUntil(row));
      expect(standing.status === 'active').toBe(
        now < standing.currentPeriodEnd
      );
    }),
    { seed: 2, numRuns: 500 }
  );
});
