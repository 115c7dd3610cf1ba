import { Refusal, REFUSALS, type RefusalReply } from '@voicemail/contract';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { serverUrl } from '../../config/server';
import { isRefusal, Unreachable } from '../../utils/failures';

// Longer than the 10 s for which the server may hold a video's `complete`.
const TIMEOUT_MS = 20_000;

export type Requester = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

export interface Credentials {
  token: string;
  onRefused: () => void;
}

function isRefusalReply(body: unknown): body is RefusalReply {
  const { code, message } = (body ?? {}) as Partial<RefusalReply>;
  return (
    typeof message === 'string' && typeof code === 'string' && code in REFUSALS
  );
}

/** What an error reply means. A proxy's own error page is no verdict. */
export function failureOfReply(
  status: number,
  body: unknown,
  retryAfter?: string
): Refusal | Unreachable {
  if (!isRefusalReply(body)) return new Unreachable();
  return status < 500
    ? new Refusal(body.code, body.message, Number(retryAfter) || undefined)
    : new Unreachable(body.message);
}

export function createRequester(credentials?: Credentials): Requester {
  const client = axios.create({
    baseURL: serverUrl(),
    timeout: TIMEOUT_MS,
    headers: credentials && { Authorization: `Bearer ${credentials.token}` },
  });
  return async request => {
    try {
      // Without a body, axios would still name a form as the content type.
      const headers = request.data
        ? request.headers
        : { 'Content-Type': false };
      const { data } = await client.request({ ...request, headers });
      // A Wi-Fi sign-in page answers 200 too, and must not be cached as a reply.
      if (typeof data === 'string' && data !== '') throw new Unreachable();
      return data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const { status = 0, data, headers } = error.response ?? {};
      const failure = failureOfReply(status, data, headers?.['retry-after']);
      if (isRefusal(failure, 'unauthorized')) credentials?.onRefused();
      throw failure;
    }
  };
}
