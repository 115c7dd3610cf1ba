import { z } from 'zod';
import { readCategoryName, readMessageText } from '../fields';
import { roleShape } from './accounts';
import { clearableField, idShape, instantShape, pageQuery } from './common';
import { videoShape } from './videos';

export const threadStatusShape = z.enum(['open', 'closed']);
const messageKindShape = z.enum(['video', 'text']);

export const messageShape = z.object({
  id: z.string(),
  threadId: z.string(),
  seq: z.number(),
  senderUserId: z.string().nullable(),
  kind: messageKindShape,
  text: z.string().nullable(),
  video: videoShape.nullable(),
  createdAt: instantShape,
});

export const threadShape = z.object({
  id: z.string(),
  side: roleShape.describe('Which party the asker is'),
  status: threadStatusShape,
  greetingId: z.string().nullable(),
  categoryName: z.string().nullable(),
  unread: z.boolean(),
  repliesLeft: z.number().nullable(),
  accepting: z
    .boolean()
    .describe('False once the plan ends or a party is deleted'),
  lastMessageAt: instantShape,
  lastSeq: z.number(),
  lastMessage: z
    .object({
      kind: messageKindShape,
      text: z.string().nullable(),
      isOwn: z.boolean(),
    })
    .nullable(),
  posterUrl: z.string().nullable().describe('Of the newest video'),
  company: z.object({
    id: z.string(),
    slug: z.string().nullable().describe('Null once its owner is deleted'),
    name: z.string(),
    logoUrl: z.string().nullable(),
  }),
  caller: z.object({ displayName: z.string(), phone: z.string().nullable() }),
});

const messageBody = z.object({
  id: idShape,
  videoId: idShape.nullish(),
  text: clearableField(readMessageText).optional(),
});

export const sendMessageBody = messageBody.refine(
  ({ videoId, text }) => Boolean(videoId ?? text),
  { path: ['text'], message: 'A message needs text or a video.' }
);

export const startThreadBody = z.object({
  id: idShape,
  companyId: idShape,
  greetingId: idShape.nullish(),
  message: messageBody.extend({ videoId: idShape }),
});

export const updateThreadBody = z
  .object({
    status: threadStatusShape,
    read: z.boolean(),
    upToSeq: z.int32().nonnegative(),
  })
  .partial();

export const threadsQuery = pageQuery.extend({
  status: z.enum([...threadStatusShape.options, '']).optional(),
  category: clearableField(readCategoryName).optional(),
  companyId: idShape
    .optional()
    .describe("The asker's threads as a caller of this company, in any role"),
});

export const messagesQuery = pageQuery.extend({
  beforeSeq: z.coerce
    .number<number>()
    .pipe(z.int32().positive())
    .optional()
    .describe('Starts from the message before this one, not from the newest'),
});

export const inboxSummaryShape = z.object({
  unread: z.object({ caller: z.number(), holder: z.number() }),
  categories: z.array(z.string()).describe("Those on the holder's threads"),
});
