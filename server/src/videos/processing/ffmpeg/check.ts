import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@voicemail/contract';
import type { TrackSeconds } from '../../tables';
import { findInterruption } from './errors';
import type { Size } from './header';
import { jpegFilters, jpegOutput, VIDEO_FILE } from './outputs';
import { LISTING, PacketTally } from './packets';
import {
  fileSource,
  tryFfmpeg,
  words,
  type Command,
  type Source,
  type Workspace,
} from './run';

const LENGTH_TOLERANCE_SECONDS = 0.3;
/** The other half is left to the work that somebody is waiting for. */
const THREADS = Math.min(Math.ceil(availableParallelism() / 2), 4);

export const FILMSTRIP = { frames: 12, columns: 4 };
const FILMSTRIP_FRAME_SIDE = 240;
const FILMSTRIP_FILE = 'filmstrip.jpg';

// Numbered afresh, or uneven timestamps would draw a complaint from the output.
const RENUMBER = 'asetpts=N/SR/TB';
/** The sound a second time, decoded: a browser plays every sample, whatever its timestamp. */
const LIST_SAMPLES = `-map 0:a:0? -c:a:1 pcm_u8 -filter:a:1 ${RENUMBER}`;

export interface CheckResult {
  /** Why the copy failed, for the log. Null if it passed. */
  problem: string | null;
  decodes: boolean;
  filmstripPath?: string;
}

/** Without these options, ffmpeg conceals damage that a browser stops at. */
async function findDecodingError(
  workspace: Workspace,
  copy: Source,
  command: Command
): Promise<string | null> {
  const exit = await tryFfmpeg(workspace, copy, {
    ...command,
    input: ['-xerror', '-err_detect', 'explode', '-threads', String(THREADS)],
  });
  const interruption = findInterruption(exit);
  if (interruption) throw interruption;
  return exit.stderr || (exit.status === 0 ? null : `status ${exit.status}`);
}

/** Of the copy that was just made. Quick enough to do before delivery. */
export async function soundDecodes(workspace: Workspace): Promise<boolean> {
  const copy = fileSource(join(workspace.folder, VIDEO_FILE));
  const output = words(`-vn -map 0:a:0? -af ${RENUMBER} -f null -`);
  return (await findDecodingError(workspace, copy, { output })) === null;
}

function filmstripFilters({ width, height }: Size, seconds: number): string {
  const { frames, columns } = FILMSTRIP;
  const scale = FILMSTRIP_FRAME_SIDE / Math.max(width, height);
  const even = (side: number): number => 2 * Math.ceil((side * scale) / 2);
  return [
    // Of each stretch, this keeps the frame that is on show at its middle.
    `fps=${(frames / seconds).toFixed(6)}:start_time=0:eof_action=pass`,
    `tpad=stop_mode=clone:stop=${frames}`,
    jpegFilters({ width: even(width), height: even(height) }),
    `tile=${columns}x${frames / columns}`,
  ].join();
}

function findWrongLength(
  tally: PacketTally,
  expected: TrackSeconds
): string | null {
  const longest = Math.max(expected.picture, expected.sound);
  const wrong = (['picture', 'sound'] as const).find(
    track =>
      tally[track].end < expected[track] - LENGTH_TOLERANCE_SECONDS ||
      tally[track].end > longest + LENGTH_TOLERANCE_SECONDS
  );
  return wrong
    ? `The ${wrong} lasts ${tally[wrong].end} s instead of ${expected[wrong]} s.`
    : null;
}

/**
 * Decodes a copy strictly from end to end, compares its length with the original's,
 * and makes the filmstrip on the way. `eraseUserData` has seen that it has one size.
 */
export async function checkCopy(
  workspace: Workspace,
  copy: Source,
  { trackSeconds, ...size }: Size & { trackSeconds: TrackSeconds }
): Promise<CheckResult> {
  const seconds = Math.max(trackSeconds.picture, trackSeconds.sound);
  const hasFilmstrip = Math.round(seconds) >= LIMITS.filmstripSeconds;
  const graph = hasFilmstrip
    ? `[0:v:0]split[picture][frames];[frames]${filmstripFilters(size, seconds)}[filmstrip]`
    : '[0:v:0]null[picture]';
  const tally = new PacketTally();
  const error = await findDecodingError(workspace, copy, {
    output: [
      ...['-filter_complex', graph, '-filter_complex_threads', '1'],
      ...words('-map [picture] -fps_mode vfr -f null -'),
      ...words(`-map 0:v:0 -map 0:a:0? -c copy ${LIST_SAMPLES}`),
      ...LISTING,
      ...(hasFilmstrip ? jpegOutput('[filmstrip]', FILMSTRIP_FILE) : []),
    ],
    onLine: tally.read,
  });
  if (error) return { problem: error, decodes: false };
  return {
    problem: findWrongLength(tally, trackSeconds),
    decodes: true,
    ...(hasFilmstrip && {
      filmstripPath: join(workspace.folder, FILMSTRIP_FILE),
    }),
  };
}
