import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@voicemail/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Sharp } from 'sharp';

const LOGO_SIDE_PIXELS = 512;
const LARGEST_SOURCE_PIXELS = 64_000_000;
/** For one account. Each holds its upload in memory. */
const MOST_WAITING = 4;
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif']);
/** The app shows logos on white, where ink lighter than this is lost. */
const LIGHT_INK = 215;
const DARK_GROUND = '#15202B';

// sharp's own build has no HEVC. This decoder is WebAssembly, and would block its thread.
const HEIC_WORKER = `
  const { parentPort, workerData: { decoder, buffer } } = require('node:worker_threads');
  require(decoder)({ buffer }).then(image => parentPort.postMessage(image, [image.data.buffer]));
`;

export interface LogoImage {
  image: Buffer;
  aspect: number;
}

interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

async function decodeHeic(buffer: Buffer): Promise<Pixels> {
  const decoder = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(HEIC_WORKER, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { decoder, buffer },
  });
  const [pixels] = await once(worker, 'message').finally(() =>
    worker.terminate()
  );
  return pixels;
}

/** Whether it is on a transparent ground, and most of its ink is too light for white. */
function needsDarkGround(rgba: Buffer): boolean {
  let [clear, light, dark] = [0, 0, 0];
  for (let at = 0; at < rgba.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = rgba.subarray(at, at + 4);
    if (alpha < 128) clear++;
    else if (0.3 * red + 0.59 * green + 0.11 * blue > LIGHT_INK) light++;
    else dark++;
  }
  // A white card with rounded corners brings its own ground.
  return light > dark && clear > (light + dark) / 2;
}

async function reencode(upload: Buffer): Promise<LogoImage> {
  // Loaded on first use, since its native library slows every start.
  const { default: sharp } = await import('sharp');
  let picture: Sharp = sharp(upload, {
    limitInputPixels: LARGEST_SOURCE_PIXELS,
  });
  const { format, compression } = await picture.metadata();
  if (!PHOTO_FORMATS.has(format))
    throw new Error('Drawings and documents are not rendered.');
  if (compression === 'hevc') {
    const { data, width, height } = await decodeHeic(upload);
    picture = sharp(data, { raw: { width, height, channels: 4 } });
  }
  const { data, info } = await picture
    .autoOrient()
    .resize(LOGO_SIDE_PIXELS, LOGO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const small = (): Sharp =>
    sharp(data, { raw: { width, height, channels: 4 } });
  const sample = await small()
    .resize(64, 64, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
  const image = await small()
    .flatten(needsDarkGround(sample) && { background: DARK_GROUND })
    .webp({ quality: 90 })
    .toBuffer();
  return { image, aspect: width / height };
}

// sharp works on the threads that read and write files, so logos get one of them.
const oneAtATime = pLimit(1);
const accountQueues = new Map<string, LimitFunction>();

/** Whole, upright, small, and with none of the original's metadata. Accounts take turns. */
export async function reencodeLogo(
  userId: string,
  upload: Buffer
): Promise<LogoImage> {
  const ownQueue = accountQueues.get(userId) ?? pLimit(1);
  if (ownQueue.pendingCount >= MOST_WAITING)
    throw new Refusal('rate_limited', undefined, 10);
  accountQueues.set(userId, ownQueue);
  return ownQueue(async () => {
    try {
      return await oneAtATime(reencode, upload);
    } catch {
      throw new Refusal(
        'invalid',
        'logo: Choose a JPEG, PNG, WebP or HEIC picture of up to 64 megapixels.'
      );
    } finally {
      if (ownQueue.pendingCount === 0) accountQueues.delete(userId);
    }
  });
}
