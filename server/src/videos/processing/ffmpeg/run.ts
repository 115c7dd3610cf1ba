import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { OperatorError } from '../../../platform/errors';
import { classifyExit, FfmpegFault, type Exit } from './errors';

export interface FfmpegSettings {
  ffmpegPath: string;
  ffprobePath: string;
  ffmpegTimeoutSeconds: number;
}

/** What the runs of one job share. Output names are relative to `folder`. */
export interface Workspace extends FfmpegSettings {
  folder: string;
  signal: AbortSignal;
  /** Gives way to requests and to other programs. */
  isLowPriority?: boolean;
}

/** Where one clip lies: bytes `[start, end)` of local files, read as one so that nothing is copied. */
export type Source = readonly { path: string; start: number; end: number }[];

export interface Command {
  input?: string[];
  output: string[];
  onLine?: (line: string) => void;
}

const OLDEST = { major: 5, minor: 1 };
/** With the program's own code, this stays under 1.5 GB. Only Linux enforces it. */
const MEMORY_KIB = 1_400_000;
/** Each thread's stack counts as memory, used or not. */
const STACK_KIB = 2048;
const NICENESS = 10;
const STDERR_CHARACTERS = 4000;

// The shell kills its process group when descriptor 3 closes. That also happens
// when this process is killed, which no handler of ours would live to see.
const WRAPPER = `{ read -r _ <&3; kill -s KILL 0; } &
{ ulimit -S -d ${MEMORY_KIB}; ulimit -S -s ${STACK_KIB}; } 2>/dev/null
"$@"
status=$?
kill $!
wait
exit $status`;

// Linux shares the processor between sessions first, and the wrapper has its own.
const GIVE_WAY = `{ echo ${NICENESS} >/proc/self/autogroup; } 2>/dev/null
set -- nice -n ${NICENESS} "$@"\n`;

/** Opens the Source that is given on stdin. */
const SOURCE_OPTIONS = [
  // Other formats, such as playlists, can name further files and addresses.
  ...['-format_whitelist', 'mov,matroska,avi,asf,mpegts'],
  ...['-protocol_whitelist', 'concatf,pipe,subfile,file'],
  // A file that was cut short ends in part of a packet, which stops a player.
  ...['-fflags', '+discardcorrupt', '-i', 'concatf:pipe:0'],
];

/** Options as they would be typed. Nothing that a user wrote goes through here. */
export const words = (options: string): string[] => options.split(' ');

export function fileSource(path: string): Source {
  return [{ path, start: 0, end: Infinity }];
}

function sliceUrl({ path, start, end }: Source[number]): string {
  const file = `file:${path.replace(/[\\'\s]/g, '\\$&')}`;
  if (end === Infinity) return file;
  return `subfile,,start,${start},end,${end},,:${file}`;
}

/** ffmpeg or ffprobe, waiting for its clip. It can't outlive the server, and doesn't hold it open. */
export class Program {
  private readonly child;
  private readonly closed;
  private stderr = '';

  constructor(
    path: string,
    { input = [], output }: Command,
    { folder = '/', isLowPriority }: Partial<Workspace> = {}
  ) {
    const script = isLowPriority ? GIVE_WAY + WRAPPER : WRAPPER;
    const program = path.includes('/') ? resolve(path) : path;
    const options = ['-v', 'error', ...input, ...SOURCE_OPTIONS, ...output];
    this.child = spawn('/bin/sh', ['-c', script, 'sh', program, ...options], {
      cwd: folder,
      detached: true,
      stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
    });
    this.closed = once(this.child, 'close');
    // A failure to start is reported by `read`, and an early end by its status.
    this.closed.catch(() => undefined);
    this.child.stdin.on('error', () => undefined);
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => {
      this.stderr = (this.stderr + text).slice(-STDERR_CHARACTERS);
    });
    this.child.unref();
    for (const pipe of this.child.stdio) (pipe as Socket).unref();
  }

  get hasEnded(): boolean {
    return (this.child.exitCode ?? this.child.signalCode) !== null;
  }

  /** Points it at a clip, and throws unless it exits in time. */
  async read(
    { signal, ffmpegTimeoutSeconds: seconds }: Workspace,
    source: Source,
    onLine: Command['onLine'] = () => undefined
  ): Promise<Exit> {
    const kill = (): void => void this.child.stdio[3]?.destroy();
    const timer = setTimeout(kill, seconds * 1000);
    signal.addEventListener('abort', kill);
    if (signal.aborted) kill();
    createInterface({ input: this.child.stdout }).on('line', onLine);
    this.child.stdin.end(source.map(sliceUrl).join('\n'));
    await this.closed.finally(() => {
      clearTimeout(timer);
      signal.removeEventListener('abort', kill);
    });
    signal.throwIfAborted();
    const status = this.child.exitCode;
    if (status !== null) return { status, stderr: this.stderr };
    throw new FfmpegFault(`ffmpeg was killed, or ran past ${seconds} s.`);
  }
}

/** Leaves it to the caller to judge how the run went. */
export function tryFfmpeg(
  workspace: Workspace,
  source: Source,
  { input = [], output, onLine }: Command
): Promise<Exit> {
  // Whatever decodes is used, however little that is.
  const all = ['-nostdin', '-y', '-max_error_rate', '1', ...input];
  const path = workspace.ffmpegPath;
  const ffmpeg = new Program(path, { input: all, output }, workspace);
  return ffmpeg.read(workspace, source, onLine);
}

export async function runFfmpeg(
  ...run: Parameters<typeof tryFfmpeg>
): Promise<void> {
  const failure = classifyExit(await tryFfmpeg(...run));
  if (failure) throw failure;
}

/** Throws an OperatorError that says how to get a suitable ffmpeg. */
export async function checkFfmpeg(settings: FfmpegSettings): Promise<void> {
  function refuse(problem: string): never {
    throw new OperatorError(
      `${problem} Videos need ffmpeg ${OLDEST.major}.${OLDEST.minor} or later, with libx264. ` +
        'Install it with "sudo apt install ffmpeg" or "brew install ffmpeg", ' +
        'or set FFMPEG_PATH and FFPROBE_PATH.'
    );
  }
  const ask = (program: string): Promise<{ stdout: string }> =>
    promisify(execFile)(program, ['-version']).catch(() =>
      refuse(`"${program}" could not be run.`)
    );
  const [{ stdout: about }] = await Promise.all([
    ask(settings.ffmpegPath),
    ask(settings.ffprobePath),
  ]);
  // A build from a commit has no release number, and passes.
  const [, major, minor] = /^\S+ version n?(\d+)\.(\d+)/.exec(about) ?? [];
  if ((Number(major) - OLDEST.major || Number(minor) - OLDEST.minor) < 0) {
    refuse(`This ffmpeg is version ${major}.${minor}.`);
  }
  if (!about.includes('--enable-libx264')) {
    refuse('This ffmpeg was built without libx264.');
  }
}
