import { Refusal, type RefusalCode } from '@voicemail/contract';

/** The server gave no verdict, so the same call may work later. */
export class Unreachable extends Error {
  constructor(
    message = "Can't reach the server. Check your connection and try again."
  ) {
    super(message);
    this.name = 'Unreachable';
  }
}

export function isRefusal(
  error: unknown,
  code?: RefusalCode
): error is Refusal {
  return error instanceof Refusal && (!code || error.code === code);
}

/** Words for the user about anything that a call threw. */
export function describeFailure(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : 'Something went wrong. Please try again.';
}

/** What the server found wrong with a field, if that is why it refused. */
export function refusedField(error: unknown, name: string): string | undefined {
  const prefix = `${name}: `;
  return isRefusal(error, 'invalid') && error.message.startsWith(prefix)
    ? error.message.slice(prefix.length)
    : undefined;
}
