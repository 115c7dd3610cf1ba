import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { isLanHost } from '../platform/addresses';
import type { Config } from '../platform/config';
import { checkFfmpeg } from '../videos/processing/ffmpeg/run';
import { startServer } from '../server';
import { acceptOperations } from './control';

function lanAddresses(port: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .filter(({ address }) => isLanHost(address))
    .map(({ address }) => `http://${address}:${port}`);
}

function describeServer(config: Config, port: number): string {
  const { host, pairingCode } = config;
  const name = ['0.0.0.0', '127.0.0.1', '::'].includes(host)
    ? 'localhost'
    : host;
  const lines = [
    `Video Voicemail is at http://${isIP(name) === 6 ? `[${name}]` : name}:${port}`,
  ];
  if (config.localMode) {
    lines.push('Local mode: test users and test purchases.');
  }
  if (pairingCode) {
    lines.push(
      ...lanAddresses(port).map(address => `On this network: ${address}`),
      `Pairing code: ${pairingCode}`
    );
  }
  return lines.join('\n');
}

function stopSignal(): Promise<void> {
  // A terminal and npm each pass Ctrl-C on, so a repeat mustn't cut the drain short.
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

export async function serve(config: Config): Promise<void> {
  await checkFfmpeg(config);
  const server = await startServer(config);
  const stopRequested = stopSignal();
  const control = config.databaseUrl
    ? null
    : await acceptOperations(server.platform);
  console.log(describeServer(config, server.port));

  await stopRequested;
  server.platform.log.info('Finishing the work in hand before stopping');
  await control?.close();
  await server.stop();
}
