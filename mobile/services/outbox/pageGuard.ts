import type { Unsubscribe } from '../../utils/signal';
import type { Ledger } from './ledger';
import type { OutboxItem } from './types';

/** A phone has no page that could be closed. */
export function needsOpenPage(_item: OutboxItem): boolean {
  return false;
}

export function guardPage(_ledger: Ledger): Unsubscribe {
  return () => {};
}
