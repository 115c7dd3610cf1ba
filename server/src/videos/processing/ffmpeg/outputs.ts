import { availableParallelism } from 'node:os';
import { LIMITS } from '@voicemail/contract';
import {
  keptSeconds,
  planCut,
  planSound,
  type Care,
  type CopyPlan,
  type SoundPlan,
} from './copyRules';
import {
  isInterlaced,
  shownSize,
  type ClipHeader,
  type Size,
  type Track,
} from './header';
import { mapTrack, type ClipMeasure } from './packets';
import { words } from './run';

export const VIDEO_FILE = 'video.mp4';
export const POSTER_FILE = 'poster.jpg';
/** The poster as a few gray bytes, which tell whether it shows anything. */
export const POSTER_PIXELS_FILE = 'poster.gray';

const CONVERTED = { shortSide: 720, longSide: 1920, fps: 30 };

const X264: Record<Care, string[]> = {
  fast: [
    ...['-preset', 'superfast', '-x264-params'],
    'partitions=none:weightp=0:weightb=0:scenecut=0:b-adapt=0:bframes=5:b-pyramid=0:sync-lookahead=10',
  ],
  careful: ['-preset', 'veryfast', '-bf', '0'],
};

// The fast coder takes half as long, but now and then writes an undecodable packet.
const AAC: Record<Care, string[]> = {
  fast: ['-aac_coder', 'fast', '-q:a', '1'],
  careful: ['-aac_coder', 'twoloop', '-b:a', '80k'],
};

// A decoder's threads often wait for each other's frames. ffmpeg advises 16 at most.
const MOST_DECODER_THREADS = Math.min(4 * availableParallelism(), 16);
/** Each thread holds frames of its own. This leaves 8K in HDR with one thread. */
const DECODER_THREAD_BYTES = 190_000_000;
/** Nothing taller was ever filmed interlaced. */
const TALLEST_INTERLACED = 1088;

// Cameras are still setting their exposure in the first frames.
const POSTER_SECONDS = 0.5;
const POSTER_FRAMES = POSTER_SECONDS * 240;
/** A picture is black when under 1% of it is lighter than this, of 255. */
export const BLACK_LEVEL = 28;
const FADE_IN_FRAMES = 15;

const NO_TAGS = words('-map_metadata -1 -map_chapters -1 -fflags +bitexact');
/** Whatever its timestamp. */
const ONE_FRAME = ['-frames:v', '1', '-fps_mode', 'passthrough'];
// One small picture takes less time than starting threads and tuning tables for it.
const JPEG = [
  ...words('-q:v 5 -flags +bitexact -threads 1 -huffman default'),
  ...NO_TAGS,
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

/** `minimumSeconds` makes up with silence for an end that doesn't decode. */
function soundOptions(plan: SoundPlan, minimumSeconds = 0): string[] {
  if (plan === 'none') return [];
  if (plan === 'copy') return ['-c:a', 'copy'];
  const filters = [
    // Not aresample's first_pts, which would add silence at each change of format.
    'atrim=start=0',
    // Gaps are filled with silence, or the sound would run ahead.
    'aresample=48000:async=1:min_hard_comp=0.05:rematrix_maxval=1',
    ...(minimumSeconds > 0 ? [`apad=whole_dur=${minimumSeconds}`] : []),
  ];
  // Speech needs one channel, which encodes in half the time of two.
  return ['-af', filters.join(), '-ac', '1', '-c:a', 'aac', ...AAC[plan]];
}

function playableOutput(
  header: ClipHeader,
  { cutAt, indexBytes }: Omit<CopyPlan, 'sound'>,
  trackOptions: string[]
): string[] {
  return [
    ...trackOptions,
    ...mapTrack(header.sound),
    ...(cutAt === null ? [] : ['-t', cutAt.toFixed(6)]),
    ...NO_TAGS,
    ...words(indexBytes ? `-moov_size ${indexBytes}` : '-movflags +faststart'),
    VIDEO_FILE,
  ];
}

export function copiedOutput(header: ClipHeader, plan: CopyPlan): string[] {
  return playableOutput(header, plan, [
    ...mapTrack(header.picture),
    ...['-c:v', 'copy', '-tag:v', 'avc1'],
    ...soundOptions(plan.sound),
  ]);
}

/** The input options for a picture that is being converted. */
export function decodingOptions(picture: Track, care: Care): string[] {
  const shown = shownSize(picture);
  const pixelBytes = /^yuvj?420p$/.test(picture.pix_fmt) ? 1.5 : 3;
  const frameBytes = picture.width * picture.height * pixelBytes;
  const threads = Math.min(
    Math.floor(DECODER_THREAD_BYTES / frameBytes),
    MOST_DECODER_THREADS
  );
  // Shrinking and encoding again hide what HEVC's deblocking would smooth.
  const skipsDeblocking =
    care === 'fast' &&
    picture.codec_name === 'hevc' &&
    shown.width >= reducedSize(shown).width * 1.4;
  return [
    ...['-threads:v', String(threads)],
    ...(skipsDeblocking ? ['-skip_loop_filter:v', 'all'] : []),
  ];
}

/** A steady rate that is low enough is kept, so that no frame is repeated. */
function convertedFps(
  picture: Track,
  { picture: { packets, end } }: ClipMeasure
): number {
  const stated = picture.r_frame_rate;
  const isSteady = Math.abs(packets - stated * end) <= packets * 0.02;
  return isSteady && stated >= 1
    ? Math.min(stated, CONVERTED.fps)
    : CONVERTED.fps;
}

function deinterlacing(picture: Track): string[] {
  const { field_order: order, width, height } = picture;
  if (order === 'progressive' || Math.min(width, height) < 16) return [];
  if (isInterlaced(picture)) return ['yadif'];
  // Where the header doesn't say, as in a DV file, each frame does.
  return height <= TALLEST_INTERLACED ? ['yadif=deint=interlaced'] : [];
}

/** The playable copy and its poster, from one decoding. */
export function convertedOutputs(
  header: ClipHeader,
  measure: ClipMeasure,
  toneMap: string[],
  care: Care
): string[] {
  const { picture } = header;
  const { width, height } = reducedSize(shownSize(picture));
  const isFast = care === 'fast';
  const fps = isFast ? convertedFps(picture, measure) : CONVERTED.fps;
  const sound = planSound(header, measure.sound, care);
  const cutAt = Math.min(
    Math.max(keptSeconds(measure), 1 / fps),
    Math.floor(LIMITS.clipSeconds * fps) / fps,
    planCut(measure, sound === 'copy' ? [measure.sound] : []) ?? Infinity
  );
  const range = toneMap.length > 0 ? '' : ':out_range=tv';
  const filters = [
    ...(header.hiddenSeconds > 0 ? ['trim=start=0'] : []),
    ...(header.endsAt ? [`trim=end=${header.endsAt}`] : []),
    ...deinterlacing(picture),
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
    `[0:${picture.index}]${filters.join()},split[picture][frames]`,
    `[frames]${posterGraph({ width, height })}`,
  ];
  return [
    ...['-filter_complex', graph.join(';')],
    // Only tone-mapping is heavy enough to gain from more.
    ...(toneMap.length > 0 ? [] : ['-filter_complex_threads', '1']),
    ...playableOutput(header, { cutAt, indexBytes: null }, [
      ...['-map', '[picture]', '-c:v', 'libx264', '-crf', '23.5'],
      ...['-maxrate', '6M', '-bufsize', '12M', '-g', '120', ...X264[care]],
      ...soundOptions(sound, isFast ? 0 : measure.sound.end),
    ]),
    ...POSTER_OUTPUTS,
  ];
}

export function jpegFilters({ width, height }: Size): string {
  return [
    `scale=${width}:${height}:out_color_matrix=bt601:out_range=pc`,
    'format=yuvj420p',
    'setsar=1',
    'sidedata=delete',
  ].join();
}

export function jpegOutput(label: string, file: string): string[] {
  return ['-map', label, ...ONE_FRAME, ...JPEG, '-f', 'mjpeg', file];
}

const POSTER_OUTPUTS = [
  ...jpegOutput('[poster]', POSTER_FILE),
  ...['-map', '[pixels]', ...ONE_FRAME, '-f', 'rawvideo', POSTER_PIXELS_FILE],
];

/** Holds the last frame, so that a clip of any length has one to give. */
function posterGraph(size: Size): string {
  const filters = [
    `tpad=stop_mode=clone:stop=${POSTER_FRAMES}`,
    // The held frames of a browser's WebM can be just 1 ms apart.
    `select='gte(t,${POSTER_SECONDS})+gte(n,${POSTER_FRAMES})'`,
    'trim=end_frame=1',
    jpegFilters(size),
    'split[poster][small]',
  ];
  return `${filters.join()};[small]scale=32:32:flags=area,format=gray[pixels]`;
}

export function posterOutputs({ picture }: ClipHeader): string[] {
  const graph = posterGraph(reducedSize(shownSize(picture)));
  return [
    ...['-filter_complex', `[0:${picture.index}]${graph}`],
    ...['-filter_complex_threads', '1'],
    ...POSTER_OUTPUTS,
  ];
}

/** Writes a copy's first frames that aren't black over the poster, if it has any. */
export function laterPosterOutput(size: Size): string[] {
  const filters = [
    'format=yuv420p',
    // In video's own range, black is 16.
    `blackframe=amount=0:threshold=${BLACK_LEVEL + 16}`,
    'metadata=select:key=lavfi.blackframe.pblack:value=99:function=less',
    jpegFilters(reducedSize(size)),
  ];
  return [
    ...['-map', '0:v:0', '-vf', filters.join(), '-fps_mode', 'vfr'],
    ...['-frames:v', String(FADE_IN_FRAMES), ...JPEG],
    ...['-update', '1', '-atomic_writing', '1', POSTER_FILE],
  ];
}
