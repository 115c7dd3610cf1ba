import { LIMITS } from '@voicemail/contract';
import {
  keptSeconds,
  planCut,
  planSound,
  type CopyPlan,
  type SoundPlan,
} from './copyRules';
import { shownSize, type ClipHeader, type Size, type Track } from './header';
import { mapTrack, type ClipMeasure } from './packets';

export const VIDEO_FILE = 'video.mp4';
export const POSTER_FILE = 'poster.jpg';

const CONVERTED = { shortSide: 720, longSide: 1920, fps: 30 };

const X264_SHORTCUTS =
  'partitions=none:weightp=0:weightb=0:scenecut=0:b-adapt=0:bframes=5:b-pyramid=0:sync-lookahead=10';

// Cameras are still setting their exposure in the first frames.
const POSTER_SECONDS = 0.5;
const POSTER_FRAMES = POSTER_SECONDS * 240;

const NO_TAGS = [
  ...['-map_metadata', '-1', '-map_chapters', '-1'],
  ...['-fflags', '+bitexact'],
];

const POSTER_ENCODING = [
  ...['-frames:v', '1', '-q:v', '5', '-flags', '+bitexact', ...NO_TAGS],
  ...['-f', 'mjpeg', POSTER_FILE],
];

/** Upright, never enlarged, and even on both sides, as 4:2:0 requires. */
export function reducedSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    CONVERTED.shortSide / Math.min(width, height),
    CONVERTED.longSide / Math.max(width, height)
  );
  const even = (side: number): number =>
    Math.max(2, 2 * Math.floor(Math.round(side * scale) / 2));
  return { width: even(width), height: even(height) };
}

function soundOptions({ sound }: ClipHeader, plan: SoundPlan): string[] {
  if (plan === 'none') return [];
  if (plan === 'copy') return ['-c:a', 'copy'];
  const isMono = sound?.channels === 1;
  return [
    // Gaps are filled with silence, or the sound would run ahead.
    ...['-af', 'aresample=48000:async=1:min_hard_comp=0.05:first_pts=0'],
    ...['-ac', isMono ? '1' : '2', '-b:a', isMono ? '80k' : '128k'],
    ...['-c:a', 'aac', '-aac_coder', 'fast'],
  ];
}

function playableOutput(
  header: ClipHeader,
  plan: CopyPlan,
  pictureOptions: string[]
): string[] {
  return [
    ...pictureOptions,
    ...mapTrack(header.sound),
    ...(plan.cutAt === null ? [] : ['-t', plan.cutAt.toFixed(6)]),
    ...soundOptions(header, plan.sound),
    ...NO_TAGS,
    ...(plan.indexBytes === null
      ? ['-movflags', '+faststart']
      : ['-moov_size', String(plan.indexBytes)]),
    VIDEO_FILE,
  ];
}

export function copiedOutput(header: ClipHeader, plan: CopyPlan): string[] {
  return playableOutput(header, plan, [
    ...mapTrack(header.picture),
    ...['-c:v', 'copy', '-tag:v', 'avc1'],
  ]);
}

/** A steady rate that is low enough is kept, so that no frame is repeated. */
export function convertedFps(
  picture: Track,
  { picture: { packets, end } }: ClipMeasure
): number {
  const stated = picture.r_frame_rate;
  const isSteady = Math.abs(packets - stated * end) <= packets * 0.02;
  return isSteady && stated >= 1
    ? Math.min(stated, CONVERTED.fps)
    : CONVERTED.fps;
}

/** The playable copy and its poster, from one decoding. */
export function convertedOutputs(
  header: ClipHeader,
  measure: ClipMeasure,
  toneMap: string[]
): string[] {
  const { width, height } = reducedSize(shownSize(header.picture));
  const fps = convertedFps(header.picture, measure);
  const sound = planSound(header.sound, measure.sound);
  const cutAt = Math.min(
    Math.max(keptSeconds(measure), 1 / fps),
    Math.floor(LIMITS.clipSeconds * fps) / fps,
    planCut(measure, sound === 'copy' ? [measure.sound] : []) ?? Infinity
  );
  const range = toneMap.length > 0 ? '' : ':out_range=tv';
  const filters = [
    `fps=${fps}:eof_action=pass`,
    // A browser's recording changes shape when the phone is turned.
    `scale='min(${width},2*ceil(${height}*dar/2))':'min(${height},2*ceil(${width}/dar/2))':flags=bilinear${range}`,
    ...toneMap,
    'format=yuv420p',
    `pad=${width}:${height}:-1:-1`,
    'setsar=1',
    'sidedata=delete',
    // A screen recording ends on a frame that is held, not repeated.
    `tpad=stop_mode=clone:stop_duration=${Math.ceil(cutAt)}`,
  ];
  const graph = [
    `[0:${header.picture.index}]${filters.join()},split[picture][frames]`,
    `[frames]${posterFilters({ width, height })}[poster]`,
  ];
  return [
    ...['-filter_complex', graph.join(';')],
    // Only tone-mapping is heavy enough to gain from more.
    ...(toneMap.length > 0 ? [] : ['-filter_complex_threads', '1']),
    ...playableOutput(header, { sound, cutAt, indexBytes: null }, [
      ...['-map', '[picture]'],
      ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '23.5'],
      ...['-maxrate', '6M', '-bufsize', '12M', '-g', '120'],
      ...['-x264-params', X264_SHORTCUTS],
    ]),
    ...['-map', '[poster]', ...POSTER_ENCODING],
  ];
}

/** Holds the last frame, so that a clip of any length has one to give. */
function posterFilters({ width, height }: Size): string {
  return [
    `tpad=stop_mode=clone:stop=${POSTER_FRAMES}`,
    // The held frames of a browser's WebM can be just 1 ms apart.
    `select='gte(t,${POSTER_SECONDS})+gte(n,${POSTER_FRAMES})'`,
    'trim=end_frame=1',
    `scale=${width}:${height}:out_color_matrix=bt601:out_range=pc`,
    'format=yuvj420p',
    'setsar=1',
    'sidedata=delete',
  ].join();
}

export function posterOutput({ picture }: ClipHeader): string[] {
  return [
    ...mapTrack(picture),
    ...['-vf', posterFilters(reducedSize(shownSize(picture)))],
    ...POSTER_ENCODING,
  ];
}
