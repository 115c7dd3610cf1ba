import { stat } from 'node:fs/promises';
import { join } from 'node:path';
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
import { decodingOptions } from './decoding';
import { FfmpegFault, unreadableVideo } from './faults';
import { whileFlushing } from './flushing';
import { readHeader, shownSize, type ClipHeader, type Size } from './header';
import {
  convertedOutputs,
  copiedOutput,
  POSTER_FILE,
  posterOutput,
  reducedSize,
  VIDEO_FILE,
} from './outputs';
import { packetListing, PacketTally, type ClipMeasure } from './packets';
import { runFfmpeg, type Workspace } from './run';
import type { Source } from './source';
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

async function measureClip(
  workspace: Workspace,
  source: Source,
  header: ClipHeader,
  otherOutput: string[] = []
): Promise<ClipMeasure> {
  const { picture, sound, read } = new PacketTally();
  const outputs = [...otherOutput, ...packetListing(header)];
  await runFfmpeg(workspace, source, outputs, { onLine: read });
  return { picture, sound };
}

/** An empty poster means that no frame could be decoded. */
async function requirePoster({ folder }: Workspace): Promise<void> {
  const { size } = await stat(join(folder, POSTER_FILE));
  if (size === 0) throw unreadableVideo();
}

async function makePoster(
  workspace: Workspace,
  source: Source,
  header: ClipHeader
): Promise<void> {
  await runFfmpeg(workspace, source, posterOutput(header));
  await requirePoster(workspace);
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

/** Waits for both, so that neither outlives its folder. */
async function sideBySide<Left, Right>(
  left: Promise<Left>,
  right: Promise<Right>
): Promise<[Left, Right]> {
  await Promise.allSettled([left, right]);
  return Promise.all([left, right]);
}

/** A run that rests on a guess proves nothing by failing. */
function nullIfItFailed(error: unknown): null {
  if (error instanceof FfmpegFault || error instanceof Refusal) return null;
  throw error;
}

/** Copies on the header's word while measuring. Null unless all of it worked. */
async function tryInOnePass(
  workspace: Workspace,
  source: Source,
  header: ClipHeader,
  guess: CopyPlan
): Promise<ClipMeasure | null> {
  const copy = (): Promise<ClipMeasure> =>
    measureClip(workspace, source, header, copiedOutput(header, guess));
  const outcome = await sideBySide(
    whileFlushing(join(workspace.folder, VIDEO_FILE), copy),
    makePoster(workspace, source, header)
  ).catch(nullIfItFailed);
  return outcome?.[0] ?? null;
}

async function copyTracks(
  workspace: Workspace,
  source: Source,
  header: ClipHeader
): Promise<PlayableFiles | ClipToConvert> {
  const { picture, sound } = header;
  const guess = guessCopyPlan(header);
  const onePass =
    guess && (await tryInOnePass(workspace, source, header, guess));
  const measure = onePass ?? (await measureClip(workspace, source, header));
  if (sound && measure.sound.packets === 0) {
    // In a file that was cut short, the picture reads further without the sound.
    return copyTracks(workspace, source, { picture, sound: null });
  }
  checkLength(measure);
  if (!pictureFormatFits(picture) || !picturePacketsFit(measure.picture)) {
    return { kind: 'needsConversion', header, measure };
  }

  const plan = measuredCopyPlan(header, measure);
  if (!guess || !onePass || !guessHeld(guess, plan, measure)) {
    await sideBySide(
      runFfmpeg(workspace, source, copiedOutput(header, plan)),
      makePoster(workspace, source, header)
    );
  }
  return playableFiles(workspace, shownSize(picture), measure);
}

/**
 * Measures a clip, and makes its playable copy and poster unless the picture
 * must be converted. The usual clip is read once. Throws a Refusal for a bad one.
 */
export async function copyClip(
  job: Workspace,
  source: Source
): Promise<PlayableFiles | ClipToConvert> {
  const ffmpegTimeoutSeconds = Math.min(
    job.ffmpegTimeoutSeconds,
    COPY_TIMEOUT_SECONDS
  );
  const workspace = { ...job, ffmpegTimeoutSeconds };
  return copyTracks(workspace, source, await readHeader(workspace, source));
}

export async function convertClip(
  workspace: Workspace,
  source: Source,
  { header, measure }: ClipToConvert
): Promise<PlayableFiles> {
  const toneMap = await prepareToneMap(workspace.folder, header.picture);
  await runFfmpeg(
    workspace,
    source,
    convertedOutputs(header, measure, toneMap),
    {
      inputOptions: decodingOptions(header.picture),
    }
  );
  await requirePoster(workspace);
  const size = reducedSize(shownSize(header.picture));
  return playableFiles(workspace, size, measure);
}
