import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { ROOT } from './checkout';

export type Env = Record<string, string | undefined>;

/** The `voicemail` command, run from source. */
const FROM_SOURCE = [
  process.execPath,
  '--import',
  'tsx',
  join(ROOT, 'server/src/cli/main.ts'),
];

export interface Command {
  child: ChildProcess;
  /** Both streams so far. */
  output(): string;
  /** The exit code, or null after a signal. */
  exited: Promise<number | null>;
}

/** It inherits no setting, so a developer's own DATABASE_URL is never touched. */
export function startCommand(
  args: string[],
  env: Env,
  [program, ...programArgs]: string[] = FROM_SOURCE
): Command {
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(program!, [...programArgs, ...args], {
    cwd: ROOT,
    env: { PATH, HOME, TMPDIR, ...env } as Env as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  const killWithUs = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', killWithUs);
  const exited = new Promise<number | null>(resolve =>
    child.once('close', code => {
      process.off('exit', killWithUs);
      resolve(code);
    })
  );
  return { child, output: () => output, exited };
}

export async function runCommand(args: string[], env: Env, program?: string[]) {
  const command = startCommand(args, env, program);
  return { code: await command.exited, output: command.output() };
}

/** Resolves with a server's port once it has printed its address. */
export function waitForPort({ child, output, exited }: Command) {
  return new Promise<number>((resolve, reject) => {
    child.stdout!.on('data', () => {
      const port = / is at http:\S+:(\d+)\n/.exec(output())?.[1];
      if (port) resolve(Number(port));
    });
    void exited.then(() => reject(new Error(`The server ended:\n${output()}`)));
  });
}
