import { join } from 'node:path';
import { z } from 'zod';

const jobShape = z.object({
  queue: z.string(),
  data: z.looseObject({}),
  /** As pg-boss takes them. Format 1 has none. */
  options: z.looseObject({}).optional(),
});

/** Written last, so a folder without one is an unfinished backup. */
export const manifestShape = z.object({
  formatVersion: z.int().positive(),
  createdAt: z.string(),
  /** Each table's number of rows. */
  tables: z.record(z.string().regex(/^\w+$/), z.number()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  jobs: z.array(jobShape),
  objects: z.object({ count: z.number(), bytes: z.number() }),
  /** Format 1 has none. */
  checksums: z.literal('SHA256SUMS').optional(),
});

export type Manifest = z.infer<typeof manifestShape>;

/** A backup or restore that ran to its end. Each fault is a sentence about one file. */
export interface Outcome {
  manifest: Manifest;
  faults: string[];
}

export type OnProgress = (line: string) => void;

export const OBJECTS = 'objects/';
export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
export const PRIVATE_FILE = { mode: 0o600 };

export const manifestPath = (folder: string): string =>
  join(folder, 'manifest.json');

/** One JSON row to a line, which any version of PostgreSQL reads. */
export const tableFile = (table: string): string => `tables/${table}.jsonl`;

export function describeFiles({ count, bytes }: Manifest['objects']): string {
  return `${count} files (${(bytes / 1e6).toFixed(1)} MB)`;
}

export function summarize({ tables, objects }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, count) => sum + count, 0);
  return `${rows} rows and ${describeFiles(objects)}`;
}
