import { LIMITS, Refusal, type Page } from '@voicemail/contract';
import type { z } from 'zod';

/** One row more than a page shows whether another page follows. */
export const ROWS_PER_PAGE_QUERY = LIMITS.pageSize + 1;

/** The next cursor holds the sort position of the page's last row. */
export function toPage<Row, Item>(
  rows: Row[],
  present: (row: Row) => Item,
  positionOf: (row: Row) => unknown
): Page<Item> {
  const shown = rows.slice(0, LIMITS.pageSize);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return {
    items: shown.map(present),
    nextCursor: last
      ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url')
      : null,
  };
}

/** A missing or empty cursor asks for the first page. */
export function readCursor<Position>(
  cursor: string | undefined,
  shape: z.ZodType<Position>
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', 'cursor: Use the nextCursor of this list.');
  }
}
