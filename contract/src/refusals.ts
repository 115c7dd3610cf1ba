import { LIMITS } from './limits';

/** Each refusal's HTTP status, and its words where nothing more exact is known. */
export const REFUSALS = {
  unauthorized: { status: 401, message: 'Please sign in again.' },
  forbidden: { status: 403, message: 'This server does not allow that.' },
  not_found: { status: 404, message: 'Not found.' },
  invalid: { status: 400, message: 'That request is not valid.' },
  plan_limit: { status: 409, message: 'Plan limit reached.' },
  reply_cap: { status: 409, message: '0 replies left' },
  open_thread_limit: {
    status: 409,
    message: `You already have ${LIMITS.openThreadsPerCompany} open conversations with this business.`,
  },
  duplicate_category: {
    status: 409,
    message: 'You already have a category with that name.',
  },
  not_accepting: {
    status: 409,
    message: 'This mailbox is not accepting messages',
  },
  rate_limited: { status: 429, message: 'Too many requests. Try again soon.' },
  daily_limit: {
    status: 429,
    message: 'You have reached the limit for one day. Try again tomorrow.',
  },
  upload_limit: {
    status: 409,
    message: 'Too many videos are still uploading. Finish or cancel one first.',
  },
  upload_incomplete: {
    status: 409,
    message: 'Part of the video has not arrived yet.',
  },
  already_sent: { status: 409, message: 'That video has already been sent.' },
  video_too_long: {
    status: 422,
    message: 'That video is over the 5:00 limit.',
  },
  video_too_large: {
    status: 413,
    message: 'That video is over the 3 GiB limit.',
  },
  not_a_video: { status: 422, message: 'That file is not a video.' },
  processing_failed: {
    status: 422,
    message: 'The server could not prepare that video. Try sending it again.',
  },
  unavailable: {
    status: 503,
    message: 'The server cannot do that right now. Try again soon.',
  },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

/** Thrown by the server to refuse a call, and by the app when it is refused. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code].message,
    /** Travels as the `Retry-After` header. */
    readonly retryAfterSeconds?: number
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
