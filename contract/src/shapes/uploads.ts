import { z } from 'zod';
import { idShape } from './common';
import { videoShape } from './videos';

const hex256 = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'Write 32 bytes in lowercase hex.');

export const declareVideoBody = z
  .object({
    id: idShape,
    durationSec: z.number().nonnegative().nullable().default(null),
    sizeBytes: z.int().nonnegative().optional(),
    sealed: z
      .boolean()
      .optional()
      .describe('Starts an encrypted upload, with no size and no key yet'),
    seal: z
      .object({
        key: hex256.describe('AES-256-CTR; the counter is the offset ÷ 16'),
        checksum: hex256.describe("SHA-256 of each 8 MiB block's SHA-256"),
      })
      .optional()
      .describe('With sizeBytes, opens an encrypted upload'),
  })
  .refine(
    ({ sizeBytes, sealed, seal }) =>
      (sizeBytes === undefined) === (!!sealed && !seal),
    {
      path: ['sizeBytes'],
      error: 'Give the size, or `sealed` with no size and no key.',
    }
  );

export const declaredVideoShape = videoShape.extend({
  uploadUrl: z.string(),
  isKeyless: z
    .boolean()
    .describe(
      'Sealed, with its key to come. sizeBytes is what it holds so far.'
    ),
});
