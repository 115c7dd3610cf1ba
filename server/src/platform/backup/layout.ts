import { join } from 'node:path';
import { z } from 'zod';

/** Written last, so a folder without one is an unfinished backup. */
export const manifestShape = z.object({
  formatVersion: z.number(),
  createdAt: z.string(),
  /** Each table's number of rows. */
  tables: z.record(z.string().regex(/^\w+$/), z.number()),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  jobs: z.array(z.object({ queue: z.string(), data: z.looseObject({}) })),
  objects: z.object({ count: z.number(), bytes: z.number() }),
});

export type Manifest = z.infer<typeof manifestShape>;

export const manifestPath = (folder: string): string =>
  join(folder, 'manifest.json');

/** One JSON row to a line, which any version of PostgreSQL reads. */
export const tablePath = (folder: string, table: string): string =>
  join(folder, 'tables', `${table}.jsonl`);

export const objectsPath = (folder: string): string => join(folder, 'objects');

export function summarize({ tables, objects }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, count) => sum + count, 0);
  const megabytes = (objects.bytes / 1e6).toFixed(1);
  return `${rows} rows and ${objects.count} files (${megabytes} MB)`;
}
