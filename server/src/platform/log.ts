import { DrizzleQueryError } from 'drizzle-orm';
import {
  destination,
  pino,
  type DestinationStream,
  type Level,
  type Logger,
} from 'pino';
import { causeChain, errorCode } from './errors';

export type { Logger } from 'pino';

// Longer than a UUID: sign-in tokens, URL signatures and the parts of a JWT.
const SECRET_LIKE = /[\w-]{40,}/g;

/** Database errors quote parameters and rows, which hold what users wrote. */
function safeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (!('severity' in error)) return error.message;
  const { routine, constraint } = error as {
    routine?: string;
    constraint?: string;
  };
  return `Database error in ${constraint ?? routine}`;
}

export function describeError(error: unknown): string {
  return causeChain(error).map(safeMessage).join(': ');
}

function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '' } = error;
  return {
    type: name,
    code: errorCode(error),
    message: describeError(error),
    stack: stack.replace(message, '').match(/(?<=^ +at ).*/gm),
  };
}

export function createLog(
  level: Level | 'silent',
  stream: DestinationStream = destination(process.stderr.fd)
): Logger {
  return pino(
    {
      level,
      base: undefined,
      serializers: {
        err: serializeError,
        req: () => undefined,
        res: () => undefined,
      },
      hooks: {
        // With no message of its own, pino would log the error's raw one.
        logMethod(args, write) {
          const [first, message] = args as [unknown, unknown];
          const err = (first as { err?: unknown } | undefined)?.err ?? first;
          if (err instanceof Error && (!message || message === err.message)) {
            return write.call(this, { err }, 'Unexpected error');
          }
          return write.apply(this, args);
        },
        streamWrite: line => line.replace(SECRET_LIKE, '[hidden]'),
      },
    },
    stream
  );
}
