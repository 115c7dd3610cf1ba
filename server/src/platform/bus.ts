import { sql } from 'drizzle-orm';
import { EventEmitter } from 'node:events';
import type { PgBoss } from 'pg-boss';
import type { Database } from './database/types';

const CHANNEL = 'voicemail';

/** The topic on which a restore tells running nodes that all the data is new. */
export const RESTORED = 'restored';

type Unsubscribe = () => void;

/** Messages between nodes, this one included. Nothing is stored. */
export interface Bus {
  /** Sent when `tx` commits, and never if it rolls back. Keep it under 7 KB of JSON. */
  publish(tx: Database, topic: string, message?: unknown): Promise<void>;
  subscribe<Message>(
    topic: string,
    listener: (message: Message) => void
  ): Unsubscribe;
  /** Messages may have been missed while the database was out of reach. */
  onReconnect(listener: () => void): Unsubscribe;
}

/** Borrows pg-boss's listener, which has a heartbeat and reconnects by itself. */
export async function openBus(
  boss: PgBoss
): Promise<Bus & { close(): Promise<void> }> {
  const events = new EventEmitter().setMaxListeners(0);
  const on = (
    event: string,
    listener: Parameters<EventEmitter['on']>[1]
  ): Unsubscribe => {
    events.on(event, listener);
    return () => events.off(event, listener);
  };
  const listening = await boss.getDb().listen?.(
    CHANNEL,
    payload => {
      const [topic, message] = JSON.parse(payload) as [string, unknown];
      events.emit(`topic:${topic}`, message);
    },
    () => events.emit('reconnect')
  );
  return {
    async publish(tx, topic, message) {
      const payload = JSON.stringify([topic, message]);
      await tx.execute(sql`SELECT pg_notify(${CHANNEL}, ${payload})`);
    },
    subscribe: (topic, listener) => on(`topic:${topic}`, listener),
    onReconnect: listener => on('reconnect', listener),
    close: async () => listening?.close(),
  };
}
