import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Refusal, type ByteRange } from '@voicemail/contract';

const CONTENT_RANGE = /^bytes[ =]*(\d+)-(\d+)\/(\d+|\*)$/i;

function badRange(problem: string): Refusal {
  return new Refusal('invalid', `Content-Range: ${problem}`);
}

function tooManyBytes(room: number): Refusal {
  return new Refusal('invalid', `The body is over the ${room} bytes declared.`);
}

/** Where in the file a PUT's body belongs. */
export function readPartRange(
  headers: IncomingHttpHeaders,
  sizeBytes: number
): ByteRange {
  const { 'content-range': header, 'content-length': length } = headers;
  if (header === undefined) {
    if (Number(length) > sizeBytes) throw tooManyBytes(sizeBytes);
    return [0, sizeBytes];
  }

  const [, first, last, total] = CONTENT_RANGE.exec(header) ?? [];
  const [start, end] = [Number(first), Number(last) + 1];
  if (!(start < end)) throw badRange('Write it as "bytes first-last/total".');
  if (end > sizeBytes || (total !== '*' && Number(total) !== sizeBytes)) {
    throw badRange(`The video was declared as ${sizeBytes} bytes.`);
  }
  if (length !== undefined && Number(length) !== end - start) {
    throw badRange(`It spans ${end - start} bytes, but the body is ${length}.`);
  }
  return [start, end];
}

/** Ends, rather than throws, when the connection is cut. */
async function* whatArrives(body: Readable): AsyncGenerator<Buffer> {
  try {
    // Destroying the request would take the connection, and the reply, with it.
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    const buffered: Buffer | null = body.read();
    if (buffered) yield buffered;
  }
}

/** Reads a body that spans `range` to its end, and yields the bytes in `wanted`. */
export async function* wantedBytes(
  body: Readable,
  [start, end]: ByteRange,
  [wantedStart, wantedEnd]: ByteRange
): AsyncGenerator<Buffer> {
  let position = start;
  for await (const chunk of whatArrives(body)) {
    if (position + chunk.length > end) throw tooManyBytes(end - start);
    const wanted = chunk.subarray(
      Math.max(0, wantedStart - position),
      Math.max(0, wantedEnd - position)
    );
    position += chunk.length;
    if (wanted.length > 0) yield wanted;
    // Or Node reads megabytes of each fast upload before any other request.
    await letOthersRun();
  }
}
