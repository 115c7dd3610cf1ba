import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { OperatorError } from '../../../platform/errors';
import { classifyExit, FfmpegFault, type Exit } from './errors';
import { Program, type Placement } from './program';

export interface FfmpegSettings {
  ffmpegPath: string;
  ffprobePath: string;
  ffmpegTimeoutSeconds: number;
}

/** What the runs of one job share. Output names are relative to `folder`. */
export interface Workspace extends FfmpegSettings, Placement {
  folder: string;
  signal: AbortSignal;
}

/** Bytes `[start, end)` of a local file. */
export interface FileSlice {
  path: string;
  start: number;
  end: number;
}

/** Where one clip lies. Its slices are read as one file, so that nothing is copied. */
export type Source = readonly FileSlice[];

export interface Command {
  input?: string[];
  output: string[];
  onLine?: (line: string) => void;
}

const OLDEST = { major: 5, minor: 1 };

/** Opens the Source that is given on stdin. */
const SOURCE_OPTIONS = [
  // Other formats, such as playlists, can name further files and addresses.
  ...['-format_whitelist', 'mov,matroska,avi,asf,mpegts'],
  ...['-protocol_whitelist', 'concatf,pipe,subfile,file'],
  // A file that was cut short ends in part of a packet, which stops a player.
  ...['-fflags', '+discardcorrupt'],
  ...['-i', 'concatf:pipe:0'],
];

export function fileSource(path: string): Source {
  return [{ path, start: 0, end: Infinity }];
}

function sliceUrl({ path, start, end }: FileSlice): string {
  const file = `file:${path.replace(/[\\'\s]/g, '\\$&')}`;
  return end === Infinity
    ? file
    : `subfile,,start,${start},end,${end},,:${file}`;
}

/** Points a started program at a clip, and throws unless it exits in time. */
async function awaitExit(
  { signal, ffmpegTimeoutSeconds }: Workspace,
  program: Program,
  source: Source,
  onLine: (line: string) => void = () => undefined
): Promise<Exit> {
  const timer = setTimeout(program.kill, ffmpegTimeoutSeconds * 1000);
  signal.addEventListener('abort', program.kill);
  if (signal.aborted) program.kill();
  try {
    const status = await program.feed(source.map(sliceUrl).join('\n'), onLine);
    signal.throwIfAborted();
    if (status === null) {
      throw new FfmpegFault(
        `ffmpeg was killed, or ran past ${ffmpegTimeoutSeconds} s.`
      );
    }
    return { status, stderr: program.stderr };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', program.kill);
  }
}

function requireSuccess(exit: Exit): void {
  const failure = classifyExit(exit);
  if (failure) throw failure;
}

/** Leaves it to the caller to judge how the run went. */
export function tryFfmpeg(
  workspace: Workspace,
  source: Source,
  { input = [], output, onLine }: Command
): Promise<Exit> {
  const options = [
    ...['-v', 'error', '-nostdin', '-y'],
    // Whatever decodes is used, however little that is.
    ...['-max_error_rate', '1'],
    ...[...input, ...SOURCE_OPTIONS, ...output],
  ];
  const ffmpeg = new Program(workspace.ffmpegPath, options, workspace);
  return awaitExit(workspace, ffmpeg, source, onLine);
}

export async function runFfmpeg(
  workspace: Workspace,
  source: Source,
  command: Command
): Promise<void> {
  requireSuccess(await tryFfmpeg(workspace, source, command));
}

/**
 * Runs ffprobe with fixed options. One is started ahead and waits for its clip,
 * since loading its libraries is about a sixth of the time that a copy takes.
 */
export class Prober {
  /** By the path of the program. */
  private readonly waiting = new Map<string, Program>();

  constructor(private readonly options: string[]) {}

  /** Call when no clip is waiting on the processor. */
  readonly standBy = ({ ffprobePath }: FfmpegSettings): void => {
    this.waiting.set(ffprobePath, this.next(ffprobePath));
  };

  /** Resolves with what ffprobe printed. */
  async probe(workspace: Workspace, source: Source): Promise<string> {
    let printed = '';
    const ffprobe = this.next(workspace.ffprobePath);
    requireSuccess(
      await awaitExit(workspace, ffprobe, source, line => (printed += line))
    );
    return printed;
  }

  private next(ffprobePath: string): Program {
    const started = this.waiting.get(ffprobePath);
    this.waiting.delete(ffprobePath);
    if (started && !started.hasEnded) return started;
    const options = ['-v', 'error', ...SOURCE_OPTIONS, ...this.options];
    return new Program(ffprobePath, options);
  }
}

function needsFfmpeg(problem: string): OperatorError {
  return new OperatorError(
    `${problem} Videos need ffmpeg ${OLDEST.major}.${OLDEST.minor} or later, with libx264. ` +
      'Install it with "sudo apt install ffmpeg" or "brew install ffmpeg", ' +
      'or set FFMPEG_PATH and FFPROBE_PATH.'
  );
}

async function askVersion(program: string): Promise<string> {
  try {
    return (await promisify(execFile)(program, ['-version'])).stdout;
  } catch {
    throw needsFfmpeg(`"${program}" could not be run.`);
  }
}

/** Throws an OperatorError that says how to get a suitable ffmpeg. */
export async function checkFfmpeg(settings: FfmpegSettings): Promise<void> {
  const [about] = await Promise.all([
    askVersion(settings.ffmpegPath),
    askVersion(settings.ffprobePath),
  ]);
  // A build from a commit has no release number, and passes.
  const [, major, minor] = /^\S+ version n?(\d+)\.(\d+)/.exec(about) ?? [];
  if ((Number(major) - OLDEST.major || Number(minor) - OLDEST.minor) < 0) {
    throw needsFfmpeg(`This ffmpeg is version ${major}.${minor}.`);
  }
  if (!about.includes('--enable-libx264')) {
    throw needsFfmpeg('This ffmpeg was built without libx264.');
  }
}
