import { prepareBacking } from './backing';
import { startCommand, waitForPort, type Env } from './command';

export interface SpawnOptions {
  dataDir?: string;
  port?: number;
  env?: Env;
  args?: string[];
}

export interface SpawnedServer {
  url: string;
  port: number;
  dataDir: string;
  /** Its settings, for a command to run beside it. */
  env: Env;
  pid(): number;
  output(): string;
  /** Signals the process, by default with SIGKILL, and waits for its exit code. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
  /** Starts it again on the same port and data, killing it first if it runs. */
  restart(env?: Env): Promise<void>;
  /** Ends it, and removes its data unless the test gave the folder. */
  stop(): Promise<void>;
}

/** The real command in a process of its own. It loads no server code into the test. */
export async function spawnServer({
  dataDir,
  port = 0,
  env = {},
  args = ['--local'],
}: SpawnOptions = {}): Promise<SpawnedServer> {
  const backing = await prepareBacking(dataDir, env);
  const start = (changes?: Env) =>
    startCommand(args, { ...backing.env, PORT: String(port), ...changes });
  let command = start();
  port = await waitForPort(command);

  const kill = (signal: NodeJS.Signals = 'SIGKILL') => {
    command.child.kill(signal);
    return command.exited;
  };
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    dataDir: backing.dataDir,
    env: backing.env,
    pid: () => command.child.pid!,
    output: () => command.output(),
    kill,
    async restart(changes) {
      await kill();
      command = start(changes);
      await waitForPort(command);
    },
    async stop() {
      await kill();
      await backing.discard();
    },
  };
}
