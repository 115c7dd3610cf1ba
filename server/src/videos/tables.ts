import type { ByteRange, RefusalReply, Video } from '@voicemail/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';

/** What processing made of an upload. Its files are named after `id`. */
export interface PlayableCopy {
  id: string;
  width: number;
  height: number;
  videoBytes: number;
  posterBytes: number;
  /** How long the original's tracks are. The first release didn't record it. */
  trackSeconds?: TrackSeconds;
  /** Made by the check, unless the clip is short. */
  filmstrip?: { id: string; frames: number; columns: number; bytes: number };
  /** Each file's SHA-256 by its name, recorded by the check. */
  checksums?: Record<string, string>;
}

/** A track that isn't there lasts 0 s. */
export interface TrackSeconds {
  picture: number;
  sound: number;
}

export const videos = pgTable(
  'videos',
  {
    id: uuid().primaryKey(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** Higher for a video that was declared later. */
    declaredSeq: bigserial({ mode: 'number' }).notNull(),
    /** Names the video's files. Unlike `id`, it is never used twice. */
    storageKey: uuid().notNull().unique(),
    status: text().$type<Video['status']>().notNull(),
    /** Of the upload, as declared. */
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    /** As declared until the video is ready, and then as measured. */
    durationMs: integer(),
    received: jsonb().$type<ByteRange[]>().notNull().default([]),
    partCount: integer().notNull().default(0),
    /** The sum of the parts' sizes, overlaps included. */
    partBytes: bigint({ mode: 'number' }).notNull().default(0),
    /** A sealed upload whose key has not come. Its `sizeBytes` is the bytes that it holds so far. */
    isKeyless: boolean().notNull().default(false),
    /** Opens a sealed upload. It is erased with the original. */
    seal: jsonb().$type<{ key: string; checksum: string }>(),
    playable: jsonb().$type<PlayableCopy>(),
    /** The copy that a repair replaced, for as long as it is kept. */
    replaced: jsonb().$type<PlayableCopy>(),
    /** Null keeps it for good, as the only original that there is. */
    replacedUntil: timestamp({ withTimezone: true }),
    /** When the check of the playable copy, and any repair, was over. */
    checkedAt: timestamp({ withTimezone: true }),
    failure: jsonb().$type<RefusalReply>(),
    /** Set once the video belongs to a message or a greeting. */
    claimKind: text().$type<'message' | 'greeting'>(),
    claimId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastActiveAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index().on(table.ownerUserId, table.claimId),
    index()
      .on(table.lastActiveAt)
      .where(sql`${table.claimId} is null`),
    index('videos_unchecked')
      .on(table.declaredSeq)
      .where(sql`${table.status} = 'ready' and ${table.checkedAt} is null`),
    index()
      .on(table.replacedUntil)
      .where(sql`${table.replacedUntil} is not null`),
  ]
);

/** One stored PUT, holding bytes `[startByte, endByte)` of its video. */
export const uploadParts = pgTable(
  'upload_parts',
  {
    id: uuid().primaryKey(),
    videoId: uuid()
      .notNull()
      .references(() => videos.id, { onDelete: 'cascade' }),
    /** Where parts overlap, the lowest number wins. */
    number: integer().notNull(),
    startByte: bigint({ mode: 'number' }).notNull(),
    endByte: bigint({ mode: 'number' }).notNull(),
  },
  table => [index().on(table.videoId, table.number)]
);

export type VideoRow = typeof videos.$inferSelect;
