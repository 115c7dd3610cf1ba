import type { Unsubscribe } from '../../utils/signal';
import type { OutboxStore } from './store';
import type { Send } from './types';

/** A phone has no page that could be closed. */
export function needsOpenPage(_item: Send): boolean {
  return false;
}

export function guardPage(_ledger: OutboxStore): Unsubscribe {
  return () => {};
}
