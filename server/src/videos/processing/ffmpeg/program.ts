import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

/** With the program's own code, this stays under 1.5 GB. Only Linux enforces it. */
const MEMORY_KIB = 1_400_000;
/** Each thread's stack counts as memory, used or not. */
const STACK_KIB = 2048;
const NICENESS = '10';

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
const GIVE_WAY = `{ echo ${NICENESS} >/proc/self/autogroup; } 2>/dev/null\n`;

const STDERR_CHARACTERS = 4000;

export interface Placement {
  folder?: string;
  /** Gives way to requests and to other programs. */
  isLowPriority?: boolean;
}

/** A running program that can't outlive the server, and doesn't hold it open. */
export class Program {
  /** The end of what it has printed there. */
  stderr = '';
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly closed: Promise<unknown>;

  constructor(
    path: string,
    options: string[],
    { folder = '/', isLowPriority }: Placement = {}
  ) {
    const command = [
      ...(isLowPriority ? ['nice', '-n', NICENESS] : []),
      path.includes('/') ? resolve(path) : path,
      ...options,
    ];
    const script = isLowPriority ? GIVE_WAY + WRAPPER : WRAPPER;
    this.child = spawn('/bin/sh', ['-c', script, 'sh', ...command], {
      cwd: folder,
      detached: true,
      stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
    }) as ChildProcessWithoutNullStreams;
    this.closed = once(this.child, 'close');
    // A failure to start is reported by `feed`, and an early end by its status.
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

  /** Gives it all of its input. Resolves with its status, or null if it was killed. */
  async feed(
    input: string,
    onLine: (line: string) => void
  ): Promise<number | null> {
    createInterface({ input: this.child.stdout }).on('line', onLine);
    this.child.stdin.end(input);
    await this.closed;
    return this.child.exitCode;
  }

  readonly kill = (): void => void this.child.stdio[3]?.destroy();
}
