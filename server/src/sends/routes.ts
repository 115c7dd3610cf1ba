import type { ResultOfSend, SendKind, Waiting } from '@voicemail/contract';
import {
  createGreetingBody,
  greetingShape,
  idParams,
  messageShape,
  sendMessageBody,
  startThreadBody,
  threadShape,
  updateGreetingBody,
  waitingShape,
} from '@voicemail/contract/shapes';
import type { FastifyReply } from 'fastify';
import { actAs } from '../accounts';
import { createPacing } from '../allowances';
import { checkGreetingEdits } from '../greetings';
import type { Api, Platform } from '../platform';
import { findSentMessage, checkReply } from '../threads';
import { acceptSend, type Send } from './send';

export function registerSends(api: Api, platform: Platform): void {
  const waitForTurn = createPacing();

  async function answer<Kind extends SendKind>(
    reply: FastifyReply,
    send: Send<Kind>
  ): Promise<ResultOfSend<Kind> | Waiting> {
    const outcome = await acceptSend(platform, reply.request.viewer, send);
    if ('waitingFor' in outcome) reply.code(202);
    return outcome;
  }

  api.post(
    '/threads',
    {
      schema: {
        summary: 'Start a thread with a video',
        body: startThreadBody,
        response: { 200: threadShape, 202: waitingShape },
      },
    },
    ({ body }, reply) =>
      answer(reply, { kind: 'thread', videoId: body.message.videoId, body })
  );

  api.post(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Reply with a video, a text or both',
        params: idParams,
        body: sendMessageBody,
        response: { 200: messageShape, 202: waitingShape },
      },
    },
    async ({ viewer, params: { id: threadId }, body }, reply) => {
      const { videoId } = body;
      if (videoId) {
        return answer(reply, {
          kind: 'reply',
          videoId,
          body: { ...body, threadId },
        });
      }
      await waitForTurn(viewer.userId);
      return actAs(platform, viewer, async acting => {
        const earlier = await findSentMessage(acting, threadId, body);
        return earlier ?? (await checkReply(acting, threadId, body, null))();
      });
    }
  );

  api.post(
    '/greetings',
    {
      schema: {
        summary: 'Add a greeting in the last place',
        body: createGreetingBody,
        response: { 200: greetingShape, 202: waitingShape },
      },
    },
    ({ body }, reply) =>
      answer(reply, { kind: 'greeting', videoId: body.videoId, body })
  );

  api.patch(
    '/greetings/:id',
    {
      schema: {
        summary: 'Rename or move a greeting, or replace its video',
        params: idParams,
        body: updateGreetingBody,
        response: { 200: greetingShape, 202: waitingShape },
      },
    },
    async ({ viewer, params: { id }, body }, reply) => {
      const { videoId } = body;
      if (videoId) {
        return answer(reply, {
          kind: 'replacement',
          videoId,
          body: { ...body, id, videoId },
        });
      }
      return actAs(platform, viewer, async acting =>
        (await checkGreetingEdits(acting, id, body))()
      );
    }
  );
}
