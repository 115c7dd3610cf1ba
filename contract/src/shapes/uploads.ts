import { z } from 'zod';
import { idShape } from './common';
import { videoShape } from './videos';

export const declareVideoBody = z.object({
  id: idShape,
  durationSec: z.number().nonnegative().nullable().default(null),
  sizeBytes: z.int().nonnegative(),
});

export const declaredVideoShape = videoShape.extend({ uploadUrl: z.string() });
