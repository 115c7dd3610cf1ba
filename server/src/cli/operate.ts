import type { Config } from '../platform/config';
import { DataDirInUse, hasEmbeddedData } from '../platform/database/embedded';
import { OperatorError } from '../platform/errors';
import { openPlatform, type OpenPlatform } from '../platform/open';
import { handToServer } from './control';
import { runOperation, type Operation } from './operations';
import { nowAndThen } from './progress';

/** Opens the data itself, unless a running server holds it. */
export async function operate(
  config: Config,
  operation: Operation
): Promise<string> {
  const { dataDir, databaseUrl } = config;
  const needsData = operation.command !== 'restore';
  if (needsData && !databaseUrl && !hasEmbeddedData(dataDir)) {
    throw new OperatorError(
      `DATA_DIR ${dataDir} holds no database. Use the same settings as the server.`
    );
  }

  let platform: OpenPlatform;
  try {
    platform = await openPlatform(config);
  } catch (error) {
    const answer =
      error instanceof DataDirInUse &&
      (await handToServer(dataDir, operation, console.error));
    if (!answer) throw error;
    return answer;
  }
  try {
    return await runOperation(platform, operation, nowAndThen(console.error));
  } finally {
    await platform.close();
  }
}
