import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';
import type { Cluster } from './backing';
import { makeTempFolder, ROOT } from './checkout';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const CACHED_WEED = join(ROOT, '.cache/seaweedfs/bin/weed');

/** A throwaway server on loopback, which a test can take away and bring back. */
export interface Service {
  env: Cluster;
  start(): Promise<void>;
  /** Ends it as a crash would, keeping its data. */
  crash(): Promise<void>;
  discard(): Promise<void>;
}

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () =>
    createServer().listen(0, '127.0.0.1')
  );
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

async function runService(service: {
  env: Cluster;
  folder: string;
  launch: () => ChildProcess;
  probe: () => Promise<unknown>;
  crashSignal: NodeJS.Signals;
}): Promise<Service> {
  let child: ChildProcess;
  let exited: Promise<unknown>;
  const killWithUs = () => child.kill(service.crashSignal);
  process.once('exit', killWithUs);

  async function start() {
    let output = '';
    child = service.launch();
    child.stdout?.resume();
    child.stderr?.on('data', chunk => (output = (output + chunk).slice(-4000)));
    exited = once(child, 'exit');
    for (let tries = 0; tries < 600 && child.exitCode === null; tries++) {
      if (
        await service.probe().then(
          () => true,
          () => false
        )
      )
        return;
      await sleep(200);
    }
    throw new Error(`${child.spawnfile} did not start:\n${output}`);
  }
  async function crash() {
    child.kill(service.crashSignal);
    await exited;
  }

  await start();
  return {
    env: service.env,
    start,
    crash,
    async discard() {
      await crash();
      process.off('exit', killWithUs);
      await rm(service.folder, { recursive: true, force: true });
    },
  };
}

function postgresProgram(name: string): string {
  if (!existsSync(DEBIAN_POSTGRES)) return name;
  const newest = Math.max(...readdirSync(DEBIAN_POSTGRES).map(Number));
  return join(DEBIAN_POSTGRES, String(newest), 'bin', name);
}

export function runPostgresProgram(name: string, args: string[]): void {
  execFileSync(postgresProgram(name), args);
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

async function connectOnce(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.end();
}

export async function startPostgres(): Promise<Service> {
  const folder = makeTempFolder();
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const [port] = await freePorts(1);
  const url = `postgres://voicemail@127.0.0.1:${port}/postgres`;

  execFileSync(
    postgresProgram('initdb'),
    [
      folder,
      '-U',
      'voicemail',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C.UTF-8',
      '--no-sync',
    ],
    options
  );
  return runService({
    env: { TEST_DATABASE_URL: url },
    folder,
    crashSignal: 'SIGQUIT',
    launch: () =>
      spawn(
        postgresProgram('postgres'),
        [
          '-D',
          folder,
          '-h',
          '127.0.0.1',
          '-p',
          `${port}`,
          '-k',
          '',
          '-N',
          '300',
        ],
        options
      ),
    probe: () => connectOnce(url),
  });
}

/** PgBouncer in session mode, with its default settings, in front of `databaseUrl`. */
export async function startPgBouncer(databaseUrl: string): Promise<Service> {
  const folder = makeTempFolder();
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const [port] = await freePorts(1);
  const url = new URL(databaseUrl);
  const settings = `
[databases]
* = host=${url.hostname} port=${url.port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
pool_mode = session
auth_type = trust
auth_file = users.txt`;
  writeFileSync(join(folder, 'pgbouncer.ini'), settings);
  writeFileSync(join(folder, 'users.txt'), `"${url.username}" ""\n`);
  url.port = String(port);

  return runService({
    env: { DATABASE_URL: url.href },
    folder,
    crashSignal: 'SIGKILL',
    launch: () =>
      spawn('pgbouncer', ['pgbouncer.ini'], {
        ...user,
        cwd: folder,
        env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
      }),
    probe: () => connectOnce(url.href),
  });
}

export async function startSeaweed(): Promise<Service> {
  const folder = makeTempFolder();
  const [accessKey, secretKey] = ['voicemail', randomBytes(16).toString('hex')];
  const identity = {
    name: 'tests',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [identity] })
  );

  const ports = await freePorts(8);
  const portFlags = ['s3', 'master', 'volume', 'filer']
    .flatMap(part => [`-${part}.port`, `-${part}.port.grpc`])
    .map((flag, index) => `${flag}=${ports[index]}`);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });

  return runService({
    env: {
      TEST_S3_ENDPOINT: endpoint,
      TEST_S3_ACCESS_KEY_ID: accessKey,
      TEST_S3_SECRET_ACCESS_KEY: secretKey,
    },
    folder,
    crashSignal: 'SIGKILL',
    launch: () =>
      spawn(
        existsSync(CACHED_WEED) ? CACHED_WEED : 'weed',
        [
          'server',
          '-s3',
          `-dir=${folder}`,
          '-ip=127.0.0.1',
          '-ip.bind=127.0.0.1',
          ...portFlags,
          '-s3.port.iceberg=0',
          `-s3.config=${folder}/s3.json`,
          `-s3.localSocket=${folder}/s3.sock`,
          `-filer.localSocket=${folder}/filer.sock`,
          '-master.telemetry=false',
          '-master.peers=none',
          '-master.volumeSizeLimitMB=256',
          '-volume.max=2000',
        ],
        // Each bucket takes volumes of its own, seven at a time by default.
        {
          cwd: folder,
          env: {
            PATH: process.env.PATH,
            HOME: folder,
            WEED_MASTER_VOLUME_GROWTH_COPY_1: '1',
          } as Cluster as NodeJS.ProcessEnv,
        }
      ),
    // It answers well before it can store anything.
    async probe() {
      await client.fetch(`${endpoint}/probe`, { method: 'PUT' });
      const stored = await client.fetch(`${endpoint}/probe/ready`, {
        method: 'PUT',
        body: randomBytes(4096),
      });
      if (!stored.ok) throw new Error(await stored.text());
    },
  });
}

export async function startCluster() {
  const [postgres, seaweed] = await Promise.all([
    startPostgres(),
    startSeaweed(),
  ]);
  return {
    postgres,
    seaweed,
    env: { ...postgres.env, ...seaweed.env },
    discard: async () =>
      void (await Promise.all([postgres.discard(), seaweed.discard()])),
  };
}

export type TestCluster = Awaited<ReturnType<typeof startCluster>>;
