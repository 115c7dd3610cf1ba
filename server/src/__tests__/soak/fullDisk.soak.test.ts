import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import { sendText } from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';
import { EMBEDDED } from '../../../testing/backing';
import { forThisTest, tempFolder } from '../../../testing/temporary';
import { Upload } from '../../../testing/videos/support';
import { openConversation, PATIENTLY } from '../../../testing/soak';

const MIB = 1024 * 1024;
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

async function startOnSmallDisk(skip: (note: string) => never) {
  const dataDir = tempFolder();
  const mount = spawnSync('mount', [
    '-t',
    'tmpfs',
    '-o',
    'size=256m',
    'tmpfs',
    dataDir,
  ]);
  if (mount.status !== 0) skip('Mounting a small disk needs root on Linux');
  onTestFinished(() => void execFileSync('umount', [dataDir]));

  const server = await forThisTest(spawnServer({ dataDir, env: EMBEDDED }));
  const chat = await openConversation(server.url);
  const ballast = join(dataDir, 'ballast');
  return {
    server,
    chat,
    health: () => chat.caller.call('GET', '/health'),
    fill: () => spawnSync('dd', ['if=/dev/zero', `of=${ballast}`, 'bs=1M']),
    free: () => rmSync(ballast),
  };
}

describe('a full disk', () => {
  it('stops uploads early enough that everything else goes on', async ({
    skip,
  }) => {
    const { chat, health } = await startOnSmallDisk(skip);
    const large = await Upload.declare(chat.caller, Buffer.alloc(200 * MIB));
    let end = 0;
    let reply;
    while ((reply = await large.put(end, end + 4 * MIB)).status === 200)
      end += 4 * MIB;

    expect(reply).toMatchObject(UNAVAILABLE);
    expect((await large.read()).received).toEqual([[0, end]]);
    expect(await health()).toMatchObject({
      status: 503,
      body: { database: true, storage: false },
    });
    const declared = await chat.caller.call('POST', '/videos', {
      id: randomUUID(),
      sizeBytes: MIB,
    });
    expect(declared).toMatchObject(UNAVAILABLE);
    expect(declared.body.message).toMatch(/disk space/);
    await sendText(chat.caller, chat.threadId, 'Text still works');

    await chat.caller.ok('DELETE', large.path);
    await expect.poll(health).toMatchObject({ status: 200 });
  });

  it('loses nothing when another program takes the last byte', async ({
    skip,
  }) => {
    const { server, chat, health, fill, free } = await startOnSmallDisk(skip);
    const upload = await chat.announce(await readFile(await generateClip()));
    await upload.put(0, 5000);

    fill();
    expect((await health()).status).toBe(503);
    expect(await upload.put(5000)).toMatchObject(UNAVAILABLE);
    const acknowledged: string[] = [];
    const trySend = async () => {
      const text = randomBytes(240).toString('hex');
      const reply = await chat.caller.call('POST', chat.messagesPath, {
        id: randomUUID(),
        text,
      });
      if (reply.status < 300) acknowledged.push(text);
      return reply;
    };
    await expect
      .poll(trySend, { ...PATIENTLY, interval: 1 })
      .toMatchObject(UNAVAILABLE);

    free();
    await expect.poll(health).toMatchObject({ status: 200 });
    await upload.put(5000);
    await expect
      .poll(chat.delivered, PATIENTLY)
      .toEqual([...acknowledged, upload.id]);
    await server.restart();
    expect(await chat.delivered()).toEqual([...acknowledged, upload.id]);
  });
});
