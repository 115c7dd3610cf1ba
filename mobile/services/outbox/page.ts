// What the outbox does about living in a web page. A phone app has none of it.
import type { Unsubscribe } from '../../utils/signal';
import type { HeadStartPorts, OtherTabs } from './ports';
import type { OutboxStore } from './store';
import type { Send } from './types';

export const browserHeadStart: HeadStartPorts | undefined = undefined;

export function reachOtherTabs(_accountKey: string): OtherTabs | undefined {
  return undefined;
}

export function needsOpenPage(_send: Send): boolean {
  return false;
}

export function guardPage(_store: OutboxStore): Unsubscribe {
  return () => {};
}
