import { open, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@voicemail/contract';
import {
  checkLength,
  guessCopyPlan,
  guessHeld,
  keptSeconds,
  measuredCopyPlan,
  pictureFormatFits,
  picturePacketsFit,
  type CopyPlan,
} from './copyRules';
import { FfmpegFault, unreadableVideo } from './faults';
import { readHeader, shownSize, type ClipHeader, type Size } from './header';
import {
  convertedOutput,
  copiedOutput,
  POSTER_FILE,
  posterOutput,
  reducedSize,
  VIDEO_FILE,
} from './outputs';
import { packetListing, PacketTally, type ClipMeasure } from './packets';
import { runFfmpeg, type Workspace } from './run';
import { fileSource, type Source } from './source';
import { prepareToneMap } from './toneMap';

export interface PlayableFiles extends Size {
  kind: 'playable';
  seconds: number;
  videoPath: string;
  posterPath: string;
}

/** What was learned of a clip whose picture must be converted. Plain JSON. */
export interface ClipToConvert {
  kind: 'needsConversion';
  header: ClipHeader;
  measure: ClipMeasure;
}

/** Copying is bound by the disk, so it gets less time than a conversion. */
const COPY_TIMEOUT_SECONDS = 300;
const FLUSH_EVERY_MS = 15;

async function measureClip(
  workspace: Workspace,
  source: Source,
  header: ClipHeader,
  otherOutput: string[] = []
): Promise<ClipMeasure> {
  const { picture, sound, read } = new PacketTally();
  const options = [...source, ...otherOutput, ...packetListing(header)];
  await runFfmpeg(workspace, options, read);
  return { picture, sound };
}

/** Flushes the file as it grows, so that the sync which stores it is short. */
async function whileFlushing<Result>(
  path: string,
  write: () => Promise<Result>
): Promise<Result> {
  const file = await open(path, 'w');
  let isWriting = true;
  const flush = async (): Promise<void> => {
    while (isWriting)
      await Promise.all([file.datasync(), sleep(FLUSH_EVERY_MS)]);
  };
  const writing = write().finally(() => (isWriting = false));
  try {
    return (await Promise.all([writing, flush()]))[0];
  } finally {
    await Promise.allSettled([writing, file.close()]);
  }
}

/** Copies on the header's word while measuring. Null if that went wrong. */
async function measureWhileCopying(
  workspace: Workspace,
  source: Source,
  header: ClipHeader,
  plan: CopyPlan
): Promise<ClipMeasure | null> {
  const measure = (): Promise<ClipMeasure> =>
    measureClip(workspace, source, header, copiedOutput(header, plan));
  try {
    return await (plan.indexBytes === null
      ? measure()
      : whileFlushing(join(workspace.folder, VIDEO_FILE), measure));
  } catch (error) {
    if (error instanceof FfmpegFault || error instanceof Refusal) return null;
    throw error;
  }
}

async function makePoster(
  workspace: Workspace,
  source: Source,
  pictureIndex: number,
  shown: Size
): Promise<void> {
  await runFfmpeg(workspace, [...source, ...posterOutput(pictureIndex, shown)]);
  const { size } = await stat(join(workspace.folder, POSTER_FILE));
  if (size === 0) throw unreadableVideo();
}

function playableFiles(
  { folder }: Workspace,
  size: Size,
  measure: ClipMeasure
): PlayableFiles {
  return {
    kind: 'playable',
    ...size,
    seconds: keptSeconds(measure),
    videoPath: join(folder, VIDEO_FILE),
    posterPath: join(folder, POSTER_FILE),
  };
}

/**
 * Measures a clip, and makes its playable copy and poster unless the picture
 * must be converted. The usual clip is read once. Throws a Refusal for a bad one.
 */
export async function copyClip(
  job: Workspace,
  source: Source
): Promise<PlayableFiles | ClipToConvert> {
  const workspace = {
    ...job,
    ffmpegTimeoutSeconds: Math.min(
      job.ffmpegTimeoutSeconds,
      COPY_TIMEOUT_SECONDS
    ),
  };
  const header = await readHeader(workspace, source);
  const shown = shownSize(header.picture);
  const drawPoster = (): Promise<void> =>
    makePoster(workspace, source, header.picture.index, shown);

  const guess = guessCopyPlan(header);
  const [firstPass, firstPoster] = await Promise.allSettled([
    guess && measureWhileCopying(workspace, source, header, guess),
    guess && drawPoster(),
  ]);
  if (firstPass.status === 'rejected') throw firstPass.reason;
  const measure =
    firstPass.value ?? (await measureClip(workspace, source, header));
  checkLength(measure);
  if (
    !pictureFormatFits(header.picture) ||
    !picturePacketsFit(measure.picture)
  ) {
    return { kind: 'needsConversion', header, measure };
  }

  const plan = measuredCopyPlan(header, measure);
  const hasCopy = guess && firstPass.value && guessHeld(guess, plan);
  const hasPoster = guess && firstPoster.status === 'fulfilled';
  const rest = await Promise.allSettled([
    hasCopy || runFfmpeg(workspace, [...source, ...copiedOutput(header, plan)]),
    hasPoster || drawPoster(),
  ]);
  for (const run of rest) if (run.status === 'rejected') throw run.reason;
  return playableFiles(workspace, shown, measure);
}

export async function convertClip(
  workspace: Workspace,
  source: Source,
  { header, measure }: ClipToConvert
): Promise<PlayableFiles> {
  const shown = shownSize(header.picture);
  const size = reducedSize(shown);
  const toneMap = await prepareToneMap(workspace.folder, header.picture);
  // Shrinking and encoding again hide what HEVC's deblocking would smooth.
  const skipsDeblocking =
    header.picture.codec_name === 'hevc' && shown.width >= size.width * 1.4;
  await runFfmpeg(workspace, [
    ...(skipsDeblocking ? ['-skip_loop_filter:v', 'all'] : []),
    ...source,
    ...convertedOutput(header, measure, toneMap),
  ]);
  await makePoster(workspace, fileSource(VIDEO_FILE), 0, size);
  return playableFiles(workspace, size, measure);
}
