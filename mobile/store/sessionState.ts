import type { Account } from '../services/session/account';
import type { Departure } from '../services/session/leaveAccount';

export type SessionState =
  | { phase: 'restoring' }
  | { phase: 'unreadable' }
  | { phase: 'signedOut'; departure?: Departure }
  | { phase: 'signedIn'; account: Account }
  | { phase: 'leaving'; account: Account; departure: Departure };

export type SessionEvent =
  | { type: 'restoreAsked' }
  | { type: 'restoreFailed' }
  | { type: 'restored'; account: Account | null }
  | { type: 'signedIn'; account: Account }
  | { type: 'departed'; account: Account; departure: Departure }
  | { type: 'left'; departure: Departure };

export function sessionReducer(
  state: SessionState,
  event: SessionEvent
): SessionState {
  switch (event.type) {
    case 'restoreAsked':
      return state.phase === 'unreadable' ? { phase: 'restoring' } : state;
    case 'restoreFailed':
      return state.phase === 'restoring' ? { phase: 'unreadable' } : state;
    case 'restored':
      if (state.phase !== 'restoring') return state;
      return event.account
        ? { phase: 'signedIn', account: event.account }
        : { phase: 'signedOut' };
    case 'signedIn':
      return { phase: 'signedIn', account: event.account };
    case 'departed': {
      const { account, departure } = event;
      // Deleting an account ends its sign-in, and that news may arrive first.
      // A late refusal, though, must not end anyone else's sign-in.
      const applies =
        state.phase === 'signedIn'
          ? state.account === account
          : departure === 'deleted';
      return applies ? { phase: 'leaving', account, departure } : state;
    }
    case 'left':
      return state.phase === 'leaving' && state.departure === event.departure
        ? { phase: 'signedOut', departure: event.departure }
        : state;
  }
}
