import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

// The shell kills its process group when descriptor 3 closes. That also happens
// when this process is killed, which no handler of ours would live to see.
const TETHER = `{ read -r _ <&3; kill -s KILL 0; } &
"$@"
status=$?
kill $!
wait
exit $status`;

const COMPLAINT_CHARACTERS = 4000;

/** A running program that can't outlive the server, and doesn't hold it open. */
export class TetheredProgram {
  /** The end of what it has printed on stderr. */
  complaints = '';
  private readonly child: ChildProcessWithoutNullStreams;
  private readonly closed: Promise<unknown>;

  constructor(program: string, options: string[], folder = '/') {
    const command = program.includes('/') ? resolve(program) : program;
    this.child = spawn('/bin/sh', ['-c', TETHER, 'sh', command, ...options], {
      cwd: folder,
      detached: true,
      stdio: ['pipe', 'pipe', 'pipe', 'pipe'],
    }) as ChildProcessWithoutNullStreams;
    this.closed = once(this.child, 'close');
    // A failure to start is reported by `feed`, and an early end by its status.
    this.closed.catch(() => undefined);
    this.child.stdin.on('error', () => undefined);
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => {
      this.complaints = (this.complaints + text).slice(-COMPLAINT_CHARACTERS);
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
