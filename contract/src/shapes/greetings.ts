import { z } from 'zod';
import { readCategoryName, readPrompt } from '../fields';
import { LIMITS } from '../limits';
import { clearableField, idShape, instantShape } from './common';
import { videoShape } from './videos';

export const greetingShape = z.object({
  id: z.string(),
  position: z.number(),
  categoryName: z.string().nullable(),
  prompt: z.string().nullable(),
  video: videoShape,
  updatedAt: instantShape,
  hiddenUntil: instantShape
    .nullable()
    .describe(
      'After a downgrade: hidden from callers, and erased on this date'
    ),
});

const greetingWords = z
  .object({
    categoryName: clearableField(readCategoryName),
    prompt: clearableField(readPrompt),
  })
  .partial();

export const createGreetingBody = greetingWords.extend({
  id: idShape,
  videoId: idShape,
});

export const updateGreetingBody = greetingWords.extend({
  position: z.int().min(1).max(LIMITS.treeBoxGreetings).optional(),
  videoId: idShape.optional(),
});
