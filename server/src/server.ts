import type { AddressInfo } from 'node:net';
import { addFeatures } from './features';
import { RESTORED } from './platform/bus';
import { requireSignInMethod, type Config } from './platform/config';
import { errorCode, OperatorError } from './platform/errors';
import { createApi, type Api } from './platform/http/api';
import {
  openPlatform,
  type Platform,
  type PlatformParts,
} from './platform/open';

export interface ServerOptions extends PlatformParts {
  googleKeysUrl?: string;
}

export interface RunningServer {
  port: number;
  platform: Platform;
  /** Takes no new connections, lets work in hand finish, then closes the data. */
  stop(): Promise<void>;
}

async function listen(api: Api, { host, port }: Config): Promise<number> {
  await api.ready();
  try {
    await api.listen({ host, port });
  } catch (error) {
    const code = errorCode(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `PORT ${port} is in use. Stop what is using it, or set another PORT.`
        : `Can't listen on HOST ${host} and PORT ${port} (${code}).`
    );
  }
  return (api.server.address() as AddressInfo).port;
}

async function startSweeps({ sweeps, bus, log }: Platform): Promise<void> {
  bus.subscribe(RESTORED, () =>
    sweeps
      .runCatchUps()
      .catch(err => log.error({ err }, 'Restart to finish the restore'))
  );
  await sweeps.runCatchUps();
  sweeps.start();
}

export async function startServer(
  config: Config,
  { googleKeysUrl = config.googleKeysUrl, ...parts }: ServerOptions = {}
): Promise<RunningServer> {
  requireSignInMethod(config);
  const platform = await openPlatform({ ...config, googleKeysUrl }, parts);
  try {
    const api = await createApi(platform);
    await addFeatures(api, platform);
    await platform.jobs.start({ isOnlyNode: config.databaseUrl === null });
    await startSweeps(platform);
    const port = await listen(api, config);
    return {
      port,
      platform,
      async stop() {
        await api.close();
        await platform.close();
      },
    };
  } catch (error) {
    await platform.close();
    throw error;
  }
}
