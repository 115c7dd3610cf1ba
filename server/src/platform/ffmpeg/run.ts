import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { FfmpegFault, judgeEnding } from './faults';

export interface FfmpegSettings {
  ffmpegPath: string;
  ffprobePath: string;
  ffmpegTimeoutSeconds: number;
}

/** What the runs of one job share. File names are relative to `folder`. */
export interface Workspace extends FfmpegSettings {
  folder: string;
  signal: AbortSignal;
}

// The shell kills its process group when its stdin closes. That also happens
// when this process is killed, which no handler of ours would live to see.
const TETHER = `exec 3<&0 </dev/null
{ read -r _ <&3; kill -s KILL 0; } &
"$@"
status=$?
kill $!
wait
exit $status`;

const COMPLAINT_CHARACTERS = 4000;

async function runTethered(
  workspace: Workspace,
  program: string,
  options: string[],
  onLine: (line: string) => void
): Promise<void> {
  const { folder, signal, ffmpegTimeoutSeconds } = workspace;
  signal.throwIfAborted();
  const command = program.includes('/') ? resolve(program) : program;
  const child = spawn('/bin/sh', ['-c', TETHER, 'sh', command, ...options], {
    cwd: folder,
    detached: true,
  });
  let complaints = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    complaints = (complaints + text).slice(-COMPLAINT_CHARACTERS);
  });
  createInterface({ input: child.stdout }).on('line', onLine);

  const kill = (): void => void child.stdin.destroy();
  const timer = setTimeout(kill, ffmpegTimeoutSeconds * 1000);
  signal.addEventListener('abort', kill);
  try {
    const [status] = (await once(child, 'close')) as [number | null];
    signal.throwIfAborted();
    if (status === null) {
      throw new FfmpegFault(
        `ffmpeg was killed, or ran past ${ffmpegTimeoutSeconds} s.`
      );
    }
    const failure = judgeEnding({ status, complaints });
    if (failure) throw failure;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', kill);
  }
}

export function runFfmpeg(
  workspace: Workspace,
  options: string[],
  onLine: (line: string) => void = () => undefined
): Promise<void> {
  return runTethered(
    workspace,
    workspace.ffmpegPath,
    ['-v', 'error', '-nostdin', '-y', ...options],
    onLine
  );
}

/** Resolves with what it printed. */
export async function runFfprobe(
  workspace: Workspace,
  options: string[]
): Promise<string> {
  let printed = '';
  await runTethered(
    workspace,
    workspace.ffprobePath,
    ['-v', 'error', ...options],
    line => (printed += line)
  );
  return printed;
}
