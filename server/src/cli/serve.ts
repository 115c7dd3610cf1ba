import { isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { isLanHost } from '../platform/addresses';
import type { Config } from '../platform/config';
import { startServer } from '../server';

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

/** Resolves at the first signal. A second one ends the process at once. */
function stopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
}

export async function serve(config: Config): Promise<void> {
  const stopRequested = stopSignal();
  const server = await startServer(config);
  console.log(describeServer(config, server.port));
  await stopRequested;
  await server.stop();
}
