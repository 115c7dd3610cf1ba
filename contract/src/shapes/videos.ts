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
  playbackUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  failure: refusalShape.nullable(),
});
