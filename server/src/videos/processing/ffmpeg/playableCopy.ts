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

function runOnClip(
  workspace: Workspace,
  source: Source,
  { hiddenSeconds }: ClipHeader,
  { input = [], ...command }: Command
): Promise<void> {
  // Or ffmpeg would move what a trim hides to the start, and show it.
  const offset = ['-itsoffset', (-hiddenSeconds).toFixed(6)];
  return runFfmpeg(workspace, source, {
    ...command,
    input: [...offset, ...input],
  });
}

async function listPackets(
  workspace: Workspace,
  source: Source,
  header: ClipHeader,
  otherOutput: string[] = []
): Promise<ClipMeasure> {
  const { picture, sound, read } = new PacketTally(header.endsAt);
  // One past a limit is enough to refuse a clip.
  const stop = [
    ...['-frames:v', String(LIMITS.clipFrames + 1)],
    ...['-frames:a', String(MOST_SOUND_PACKETS + 1)],
  ];
  const output = [
    ...(otherOutput.length > 0 ? [...stop, ...otherOutput] : []),
    ...[header.picture, header.sound].flatMap(mapTrack),
    ...[...stop, '-c', 'copy', ...LISTING],
  ];
  await runOnClip(workspace, source, header, { output, onLine: read });
  return { picture, sound };
}

/** Believes the packets, not the header. Throws a Refusal for a bad clip. */
async function measureClip(
  workspace: Workspace,
  source: Source,
  known: { header?: ClipHeader; measure?: ClipMeasure | null } = {}
): Promise<MeasuredClip> {
  const header = known.header ?? (await readHeader(workspace, source));
  const measure =
    known.measure ?? (await listPackets(workspace, source, header));
  if (header.sound && measure.sound.packets === 0) {
    // In a file that was cut short, the picture reads further without the sound.
    return measureClip(workspace, source, {
      header: { ...header, sound: null },
    });
  }
  requireWithinLimits(header, measure);
  return { kind: 'measured', header, measure };
}

/** Waits for both, so that neither outlives its folder. */
async function sideBySide<Left, Right>(
  left: Promise<Left>,
  right: Promise<Right>
): Promise<[Left, Right]> {
  await Promise.allSettled([left, right]);
  return Promise.all([left, right]);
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

/** Swaps a black poster for a later frame. None at all means that no frame decodes. */
async function finishPoster(workspace: Workspace, size: Size): Promise<void> {
  const { folder } = workspace;
  const pixels = await readFile(join(folder, POSTER_PIXELS_FILE));
  if (pixels.length === 0) throw unreadableVideo();
  const lit = pixels.filter(level => level > BLACK_LEVEL);
  if (lit.length > pixels.length / 100) return;
  await runFfmpeg(
    { ...workspace, isLowPriority: true },
    fileSource(join(folder, VIDEO_FILE)),
    { output: laterPosterOutput(size) }
  ).catch(nullIfItFailed);
}

function playableFiles(
  { folder }: Workspace,
  size: Size,
  pictureSeconds: number,
  { sound }: ClipMeasure
): PlayableFiles {
  return {
    kind: 'playable',
    ...size,
    trackSeconds: {
      picture: Math.min(pictureSeconds, LIMITS.clipSeconds),
      sound: Math.min(sound.end, LIMITS.clipSeconds),
    },
    videoPath: join(folder, VIDEO_FILE),
    posterPath: join(folder, POSTER_FILE),
  };
}

async function copyTracks(
  workspace: Workspace,
  source: Source
): Promise<PlayableFiles | MeasuredClip> {
  const videoPath = join(workspace.folder, VIDEO_FILE);
  const stated = await readHeader(workspace, source);
  const makePoster = (): Promise<void> =>
    runOnClip(workspace, source, stated, {
      // The header has been read already.
      input: ['-nofind_stream_info'],
      output: posterOutputs(stated),
    });

  // Copying on the header's word, while measuring, saves a fifth of a copy's time or more.
  const guess = guessCopyPlan(stated);
  const onePass =
    guess &&
    (await sideBySide(
      listPackets(workspace, source, stated, copiedOutput(stated, guess)),
      makePoster()
    ).catch(nullIfItFailed));
  const clip = await measureClip(workspace, source, {
    header: stated,
    measure: onePass?.[0],
  });
  const { header, measure } = clip;
  if (!canCopyPicture(header, measure.picture)) return clip;

  const copy = (plan: CopyPlan): Promise<void> =>
    runOnClip(workspace, source, header, {
      output: copiedOutput(header, plan),
    });
  const plan = measuredCopyPlan(header, measure);
  if (!guess || !onePass || !guessHeld(guess, plan, measure)) {
    await sideBySide(copy(plan), makePoster());
  }
  if (
    plan.sound === 'fast' &&
    !(await soundDecodes(workspace, fileSource(videoPath)))
  ) {
    await copy({ ...plan, sound: 'careful' });
  }
  if (!(await eraseUserData(videoPath))) return clip;

  const size = shownSize(header.picture);
  await finishPoster(workspace, size);
  return playableFiles(workspace, size, measure.picture.end, measure);
}

/**
 * Measures a clip, and makes its playable copy and poster unless the picture
 * must be converted. The usual clip is read once. Throws a Refusal for a bad one.
 */
export function copyClip(
  workspace: Workspace,
  source: Source
): Promise<PlayableFiles | MeasuredClip> {
  const ffmpegTimeoutSeconds = Math.min(
    workspace.ffmpegTimeoutSeconds,
    COPY_TIMEOUT_SECONDS
  );
  return whileFlushing(join(workspace.folder, VIDEO_FILE), () =>
    copyTracks({ ...workspace, ffmpegTimeoutSeconds }, source)
  );
}

export async function convertClip(
  workspace: Workspace,
  source: Source,
  measured?: MeasuredClip,
  care: Care = 'fast'
): Promise<PlayableFiles> {
  const clip = measured ?? (await measureClip(workspace, source));
  const { header, measure } = clip;
  const videoPath = join(workspace.folder, VIDEO_FILE);
  const toneMap = await prepareToneMap(workspace.folder, header.picture);
  await runOnClip(workspace, source, header, {
    input: decodingOptions(header.picture, care),
    output: convertedOutputs(header, measure, toneMap, care),
  });
  if (!(await eraseUserData(videoPath))) throw unreadableVideo();
  if (
    planSound(header, measure.sound, care) === 'fast' &&
    !(await soundDecodes(workspace, fileSource(videoPath)))
  ) {
    return convertClip(workspace, source, clip, 'careful');
  }

  const size = reducedSize(shownSize(header.picture));
  await finishPoster(workspace, size);
  // The last frame is held until the sound ends.
  return playableFiles(workspace, size, keptSeconds(measure), measure);
}
