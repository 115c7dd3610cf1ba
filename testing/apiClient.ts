import { once } from 'node:events';
import {
  request,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

export interface Reply<Body> {
  status: number;
  headers: IncomingHttpHeaders;
  /** Parsed when the reply is JSON. */
  body: Body;
  bytes: Buffer;
}

/**
 * Drives the product from outside. It is built on node:http because the
 * phone presets of jest replace the global fetch.
 */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string
  ) {}

  /** Resolves whatever the status. Bytes are sent raw, anything else as JSON. */
  async call<Body = any>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {}
  ): Promise<Reply<Body>> {
    const isRaw = ArrayBuffer.isView(body);
    const outgoing = request(new URL(path, this.url).href, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && {
          'content-type': isRaw
            ? 'application/octet-stream'
            : 'application/json',
        }),
        ...headers,
      },
    });
    // A refusal may close the connection while the body is still being written.
    outgoing.on('error', () => undefined);
    outgoing.end(isRaw ? body : JSON.stringify(body));
    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    const bytes = await buffer(incoming);
    const isJson =
      bytes.length > 0 && incoming.headers['content-type']?.includes('json');
    return {
      status: incoming.statusCode ?? 0,
      headers: incoming.headers,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
      bytes,
    };
  }

  /** The reply's body. Throws unless the call succeeded. */
  async ok<Body = any>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>
  ): Promise<Body> {
    const reply = await this.call<Body>(method, path, body, headers);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} gave ${reply.status}: ${reply.bytes}`);
    }
    return reply.body;
  }
}
