// What the outbox does about living in a web page. A phone app has none of it.
import type { Unsubscribe } from '../../utils/signal';
import type { OutboxStore } from './store';
import type { OutboxPorts, Send } from './types';

export const browserHeadStart: OutboxPorts['headStart'] = undefined;

export function reachOtherTabs(_accountKey: string): OutboxPorts['otherTabs'] {
  return undefined;
}

export function needsOpenPage(_send: Send): boolean {
  return false;
}

export function guardPage(_store: OutboxStore): Unsubscribe {
  return () => {};
}
