import type { Greeting, Message, Thread } from '@voicemail/contract';
import type { Acting } from '../accounts';
import {
  findAddedGreeting,
  hasHadVideo,
  judgeGreetingEdits,
  judgeNewGreeting,
  type GreetingEdits,
  type NewGreeting,
} from '../greetings';
import {
  findSentMessage,
  findStartedThread,
  judgeNewThread,
  judgeReply,
  type NewMessage,
  type NewThread,
} from '../threads';
import type { VideoRow } from '../videos/tables';

interface SendKinds {
  thread: { body: NewThread; result: Thread };
  reply: { body: NewMessage & { threadId: string }; result: Message };
  greeting: { body: NewGreeting; result: Greeting };
  replacement: {
    body: GreetingEdits & { id: string; videoId: string };
    result: Greeting;
  };
}

export type SendKind = keyof SendKinds;
export type SendResult<Kind extends SendKind> = SendKinds[Kind]['result'];

/** A call that names a video, in a form that can be stored until it is ready. */
export interface Send<Kind extends SendKind = SendKind> {
  kind: Kind;
  videoId: string;
  body: SendKinds[Kind]['body'];
}

interface SendRules<Kind extends SendKind> {
  /** The outcome of an earlier, equal call. */
  findResult(
    acting: Acting,
    body: Send<Kind>['body']
  ): Promise<SendResult<Kind> | undefined>;
  /** Throws the refusal, or gives the step that carries the send out. */
  judge(
    acting: Acting,
    body: Send<Kind>['body'],
    video: VideoRow
  ): Promise<() => Promise<SendResult<Kind>>>;
}

export const SEND_RULES: { [Kind in SendKind]: SendRules<Kind> } = {
  thread: { findResult: findStartedThread, judge: judgeNewThread },
  reply: {
    findResult: (acting, body) => findSentMessage(acting, body.threadId, body),
    judge: (acting, body, video) =>
      judgeReply(acting, body.threadId, body, video),
  },
  greeting: { findResult: findAddedGreeting, judge: judgeNewGreeting },
  replacement: {
    async findResult(acting, body) {
      if (!(await hasHadVideo(acting, body.id, body.videoId))) return undefined;
      const makeOtherEdits = await judgeGreetingEdits(acting, body.id, body);
      return makeOtherEdits();
    },
    judge: (acting, body, video) =>
      judgeGreetingEdits(acting, body.id, body, video),
  },
};

/** Two replacements of one greeting are rivals, not repeats of each other. */
export function keyOf({ kind, body, videoId }: Send): string {
  return `${kind} ${body.id}${kind === 'replacement' ? ` ${videoId}` : ''}`;
}
