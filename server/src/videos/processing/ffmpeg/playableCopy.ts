import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, Refusal } from '@voicemail/contract';
import type { TrackSeconds } from '../../tables';
import { soundDecodes } from './check';
import {
  canCopyPicture,
  guessCopyPlan,
  guessHeld,
  keptSeconds,
  measuredCopyPlan,
  MOST_SOUND_PACKETS,
  planSound,
  requireWithinLimits,
  type Care,
  type CopyPlan,
} from './copyRules';
import { FfmpegFault, unreadableVideo } from './errors';
import { readHeader, shownSize, type ClipHeader, type Size } from './header';
import {
  BLACK_LEVEL,
  convertedOutputs,
  copiedOutput,
  decodingOptions,
  laterPosterOutput,
  POSTER_FILE,
  POSTER_PIXELS_FILE,
  posterOutputs,
  reducedSize,
  VIDEO_FILE,
} from './outputs';
import { mapTrack, LISTING, PacketTally, type ClipMeasure } from './packets';
import {
  fileSource,
  runFfmpeg,
  words,
  type Command,
  type Source,
  type Workspace,
} from './run';
import { prepareToneMap } from './toneMap';
import { eraseUserData } from './userData';

export interface PlayableFiles extends Size {
  kind: 'playable';
  trackSeconds: TrackSeconds;
  videoPath: string;
  posterPath: string;
}

/** What a conversion needs to know of a clip. Plain JSON. */
export interface MeasuredClip {
  kind: 'measured';
  header: ClipHeader;
  measure: ClipMeasure;
}

/** Copying is bound by the disk, so it gets less time than a conversion. */
const COPY_TIMEOUT_SECONDS = 300;
const FLUSH_EVERY_MS = 40;

/** Runs ffmpeg on one clip. */
type Run = (command: Command) => Promise<void>;

function runnerOf(
  workspace: Workspace,
  source: Source,
  { hiddenSeconds }: ClipHeader
): Run {
  // Or ffmpeg would move what a trim hides to the start, and show it.
  const offset = ['-itsoffset', (-hiddenSeconds).toFixed(6)];
  return ({ input = [], ...rest }) =>
    runFfmpeg(workspace, source, { ...rest, input: [...offset, ...input] });
}

/** Can write a copy on the way, so that the usual clip is read once. */
async function listPackets(
  run: Run,
  header: ClipHeader,
  plan?: CopyPlan
): Promise<ClipMeasure> {
  const { picture, sound, read } = new PacketTally(header.endsAt);
  // One past a limit is enough to refuse a clip.
  const stop = words(
    `-frames:v ${LIMITS.clipFrames + 1} -frames:a ${MOST_SOUND_PACKETS + 1}`
  );
  const output = [
    ...(plan ? [...stop, ...copiedOutput(header, plan)] : []),
    ...[header.picture, header.sound].flatMap(mapTrack),
    ...[...stop, '-c', 'copy', ...LISTING],
  ];
  await run({ output, onLine: read });
  return { picture, sound };
}

/** Believes the packets, not the header. Throws a Refusal for a bad clip. */
async function measureClip(
  run: Run,
  header: ClipHeader,
  listed?: ClipMeasure | null
): Promise<MeasuredClip> {
  const measure = listed ?? (await listPackets(run, header));
  if (header.sound && measure.sound.packets === 0) {
    // In a file that was cut short, the picture reads further without the sound.
    return measureClip(run, { ...header, sound: null });
  }
  requireWithinLimits(header, measure);
  return { kind: 'measured', header, measure };
}

/** For a run whose failure proves nothing about the clip. */
function nullIfItFailed(error: unknown): null {
  if (error instanceof FfmpegFault || error instanceof Refusal) return null;
  throw error;
}

/** Flushes a file as another process writes it, so that the sync which stores it is short. */
async function whileFlushing<Result>(
  path: string,
  write: () => Promise<Result>
): Promise<Result> {
  const file = await open(path, 'w');
  const writing = write();
  try {
    const hasEnded = writing.then(() => true);
    while (!(await Promise.race([hasEnded, sleep(FLUSH_EVERY_MS, false)]))) {
      await file.datasync();
    }
    return await writing;
  } finally {
    await Promise.allSettled([writing, file.close()]);
  }
}

/** Describes what was made, after swapping a black poster for a later frame. */
async function finishFiles(
  workspace: Workspace,
  size: Size,
  pictureSeconds: number,
  { sound }: ClipMeasure
): Promise<PlayableFiles> {
  const { folder } = workspace;
  const videoPath = join(folder, VIDEO_FILE);
  const pixels = await readFile(join(folder, POSTER_PIXELS_FILE));
  // With no poster at all, no frame decodes.
  if (pixels.length === 0) throw unreadableVideo();
  const lit = pixels.filter(level => level > BLACK_LEVEL);
  if (lit.length <= pixels.length / 100) {
    const gentle = { ...workspace, isLowPriority: true };
    const output = laterPosterOutput(size);
    await runFfmpeg(gentle, fileSource(videoPath), { output }).catch(
      nullIfItFailed
    );
  }
  const trackSeconds = {
    picture: Math.min(pictureSeconds, LIMITS.clipSeconds),
    sound: Math.min(sound.end, LIMITS.clipSeconds),
  };
  const posterPath = join(folder, POSTER_FILE);
  return { kind: 'playable', ...size, trackSeconds, videoPath, posterPath };
}

/**
 * Measures a clip, and makes its playable copy and poster unless the picture
 * must be converted. Throws a Refusal for a bad clip.
 */
export async function copyClip(
  given: Workspace,
  source: Source
): Promise<PlayableFiles | MeasuredClip> {
  const seconds = Math.min(given.ffmpegTimeoutSeconds, COPY_TIMEOUT_SECONDS);
  const workspace = { ...given, ffmpegTimeoutSeconds: seconds };
  const videoPath = join(workspace.folder, VIDEO_FILE);
  const stated = await readHeader(workspace, source);
  const run = runnerOf(workspace, source, stated);
  // Copying on the header's word, while measuring, saves a fifth of a copy's time or more.
  const guess = guessCopyPlan(stated);

  async function copyTracks(): Promise<[MeasuredClip, isCopied: boolean]> {
    const listed =
      guess && (await listPackets(run, stated, guess).catch(nullIfItFailed));
    const clip = await measureClip(run, stated, listed);
    const { header, measure } = clip;
    if (!canCopyPicture(header, measure.picture)) return [clip, false];

    const plan = measuredCopyPlan(header, measure);
    if (!guess || !listed || !guessHeld(guess, plan, measure)) {
      await run({ output: copiedOutput(header, plan) });
    }
    if (plan.sound === 'fast' && !(await soundDecodes(workspace))) {
      await run({
        output: copiedOutput(header, { ...plan, sound: 'careful' }),
      });
    }
    return [clip, await eraseUserData(videoPath)];
  }

  // The header has been read already.
  const poster = {
    input: ['-nofind_stream_info'],
    output: posterOutputs(stated),
  };
  const runs = [
    guess && run(poster).catch(nullIfItFailed),
    whileFlushing(videoPath, copyTracks),
  ] as const;
  // Both end first, so that neither outlives its folder.
  await Promise.allSettled(runs);
  const [earlyPoster, [clip, isCopied]] = await Promise.all(runs);
  if (!isCopied) return clip;
  if (earlyPoster === null) await run(poster);
  const { header, measure } = clip;
  return finishFiles(
    workspace,
    shownSize(header.picture),
    measure.picture.end,
    measure
  );
}

export async function convertClip(
  workspace: Workspace,
  source: Source,
  measured?: MeasuredClip,
  care: Care = 'fast'
): Promise<PlayableFiles> {
  const stated = measured?.header ?? (await readHeader(workspace, source));
  const run = runnerOf(workspace, source, stated);
  const clip = measured ?? (await measureClip(run, stated));
  const { header, measure } = clip;
  const toneMap = await prepareToneMap(workspace.folder, header.picture);
  await run({
    input: decodingOptions(header.picture, care),
    output: convertedOutputs(header, measure, toneMap, care),
  });
  const videoPath = join(workspace.folder, VIDEO_FILE);
  if (!(await eraseUserData(videoPath))) throw unreadableVideo();
  const isSoundFast = planSound(header, measure.sound, care) === 'fast';
  if (isSoundFast && !(await soundDecodes(workspace))) {
    return convertClip(workspace, source, clip, 'careful');
  }
  const size = reducedSize(shownSize(header.picture));
  // The last frame is held until the sound ends.
  return finishFiles(workspace, size, keptSeconds(measure), measure);
}
