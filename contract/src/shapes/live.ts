import { z } from 'zod';
import { roleShape } from './accounts';

/** The client's first message, since a browser can't set a socket's headers. */
export const liveHelloShape = z.object({ token: z.string() });

/** Events say what changed. The client then asks the API for it. */
export const liveEventShape = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({
    type: z.literal('message'),
    threadId: z.string(),
    messageId: z.string(),
    side: roleShape,
    isOwn: z.boolean(),
    senderName: z.string(),
    kind: z.enum(['video', 'text']),
  }),
  z.object({ type: z.literal('thread'), threadId: z.string() }),
  z.object({ type: z.literal('video'), videoId: z.string() }),
  z.object({ type: z.literal('greetings') }),
  z.object({ type: z.literal('account') }),
]);
