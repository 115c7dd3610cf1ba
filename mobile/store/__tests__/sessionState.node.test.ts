import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Account } from '../../services/session/account';
import {
  type SessionEvent,
  sessionReducer,
  type SessionState,
} from '../sessionState';

const [current, earlier] = [{}, {}] as [Account, Account];
const signedIn: SessionState = { phase: 'signedIn', account: current };
const departure = fc.constantFrom(
  'signedOut',
  'deleted',
  'refused',
  'switching'
);

test('nothing left over from an earlier sign-in ends the current one', () => {
  const lateEvent = fc.oneof<fc.Arbitrary<SessionEvent>[]>(
    departure.map(reason => ({
      type: 'departed',
      account: earlier,
      departure: reason,
    })),
    departure.map(reason => ({ type: 'left', departure: reason })),
    fc.constantFrom(
      { type: 'restored', account: earlier },
      { type: 'restored', account: null },
      { type: 'restoreFailed' }
    )
  );
  fc.assert(
    fc.property(fc.array(lateEvent), events => {
      expect(events.reduce(sessionReducer, signedIn)).toBe(signedIn);
    }),
    { seed: 1 }
  );
});

test.each([
  ['refused', 'deleted', 'deleted'],
  ['deleted', 'refused', 'deleted'],
  ['signedOut', 'refused', 'signedOut'],
] as const)(
  '%s and then %s clears the device as %s',
  (first, second, outcome) => {
    const state = [first, second]
      .map((reason): SessionEvent => ({
        type: 'departed',
        account: current,
        departure: reason,
      }))
      .reduce(sessionReducer, signedIn);
    expect(state).toMatchObject({ phase: 'leaving', departure: outcome });
  }
);
