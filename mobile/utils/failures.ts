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

/** The field that the server refused, which it names as "slug: That link is taken." */
export function refusedFields(error: unknown): Partial<Record<string, string>> {
  const [, name, problem] =
    (isRefusal(error, 'invalid') && /^(\w+): (.+)$/.exec(error.message)) || [];
  return name ? { [name]: problem } : {};
}
