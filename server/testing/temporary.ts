import { rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { makeTempFolder } from './checkout';

/** Removed when the running test ends, after anything started later has stopped. */
export function tempFolder(): string {
  const folder = makeTempFolder();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Stops a server when the running test ends. */
export async function forThisTest<Server extends { stop(): Promise<void> }>(
  starting: Promise<Server>
): Promise<Server> {
  const server = await starting;
  onTestFinished(() => server.stop());
  return server;
}
