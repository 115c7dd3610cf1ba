import { z } from 'zod';
import { readCategoryName, readMessageText } from '../fields';
import { SEARCH_CHARACTERS } from '../search';
import { roleShape } from './accounts';
import {
  clearableField,
  field,
  idShape,
  instantShape,
  pageQuery,
} from './common';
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
  blocked: z.boolean().describe('The asker has blocked the other party'),
  otherPartyDeleted: z.boolean(),
  seenUpToSeq: z
    .number()
    .describe('The last message that the other party has seen, or 0'),
  repliesLeft: z.number().nullable(),
  accepting: z
    .boolean()
    .describe('False if a send by the asker would be `not_accepting`'),
  atOpenLimit: z
    .boolean()
    .describe('Closed, and the caller has too many open for it to reopen'),
  lastMessageAt: instantShape,
  lastSeq: z.number(),
  lastMessage: z
    .object({
      id: z.string(),
      kind: messageKindShape,
      text: z.string().nullable(),
      isOwn: z.boolean(),
    })
    .nullable(),
  posterUrl: z.string().nullable().describe('Of the newest video'),
  videoDurationSec: z.number().nullable().describe('Of the same video'),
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
    blocked: z.boolean(),
    read: z.boolean(),
    upToSeq: z.int32().nonnegative(),
  })
  .partial();

export const threadsQuery = pageQuery.extend({
  status: z.enum([...threadStatusShape.options, '']).optional(),
  q: z
    .string()
    .max(SEARCH_CHARACTERS)
    .optional()
    .describe("The other party's name or number, a category or words written"),
  needsReply: z
    .enum(['true', 'false', ''])
    .optional()
    .describe(
      "True keeps open threads whose last message is the other party's"
    ),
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
  needsReply: z.number().describe("Of the holder's threads"),
  categories: z.array(z.string()).describe("Those on the holder's threads"),
});

export const threadIdsShape = z.object({
  threadIds: z.array(idShape).max(1000),
});

export const reportBody = z.object({ reason: field(readMessageText) });
