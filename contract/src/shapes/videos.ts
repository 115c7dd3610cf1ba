import { z } from 'zod';
import { refusalShape } from './common';

export const videoShape = z.object({
  id: z.string(),
  status: z.enum(['queued', 'uploading', 'ready', 'failed']),
  durationSec: z.number().nullable(),
  sizeBytes: z.number(),
  received: z.array(z.tuple([z.number(), z.number()])),
  width: z.number().nullable().describe('As shown, after rotation'),
  height: z.number().nullable(),
  copyId: z
    .string()
    .nullable()
    .describe('Changes with a repair, but not when the URLs are renewed'),
  playbackUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  downloadUrl: z
    .string()
    .nullable()
    .describe('The same file, as an attachment'),
  filmstrip: z
    .object({ url: z.string(), frames: z.number(), columns: z.number() })
    .nullable()
    .describe(
      'One JPEG grid, row by row. Frame i is at (i + 0.5) / frames of the length.'
    ),
  checked: z
    .boolean()
    .describe('The check of the playable copy, and any repair, is over.'),
  failure: refusalShape.nullable(),
});
