import type { Platform } from '../src/platform';
import { readConfig } from '../src/platform/config';
import { createLog } from '../src/platform/log';
import { createMemoryStorage } from '../src/platform/storage/memory';
import { startServer } from '../src/server';
import { prepareBacking } from './backing';
import type { Env } from './command';
import { createTestClock, type TestClock } from './testClock';

export interface TestServerOptions {
  /** Settings as the operator gives them. With GOOGLE_CLIENT_IDS, local mode is off. */
  env?: Env;
  dataDir?: string;
  webDir?: string;
  lan?: boolean;
  googleKeysUrl?: string;
  memoryStorage?: boolean;
}

export interface TestServer {
  url: string;
  dataDir: string;
  /** Its settings, for a command to run beside it. */
  env: Env;
  clock: TestClock;
  platform: Platform;
  /** Every line logged so far, at the most talkative level. */
  logs(): string;
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
}

/** The whole server in this process, on a free port, with data of its own. */
export async function startTestServer({
  env = {},
  dataDir,
  webDir,
  lan,
  googleKeysUrl,
  memoryStorage,
}: TestServerOptions = {}): Promise<TestServer> {
  const backing = await prepareBacking(dataDir, env);
  const config = readConfig(
    { PORT: '0', HOST: '127.0.0.1', WEB_DIR: webDir, ...backing.env },
    { local: !env.GOOGLE_CLIENT_IDS, lan }
  );
  const clock = createTestClock();
  const lines: string[] = [];
  const log = createLog('debug', {
    write(line) {
      lines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const storage = memoryStorage ? createMemoryStorage() : undefined;
  const server = await startServer(config, {
    clock,
    log,
    storage,
    googleKeysUrl,
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    dataDir: backing.dataDir,
    env: backing.env,
    clock,
    platform: server.platform,
    logs: () => lines.join(''),
    runSweeps: () => server.platform.sweeps.runAll(),
    async stop() {
      await server.stop();
      await backing.discard();
    },
  };
}
