import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import { sendText } from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';
import { connectLive } from '../../../testing/liveClient';
import { forThisTest } from '../../../testing/temporary';
import { clipToConvert } from '../../../testing/videos/recipes';
import { unreliableFfmpeg } from '../../../testing/videos/unreliableFfmpeg';
import {
  clusterForFile,
  openConversation,
  PATIENTLY,
} from '../../../testing/soak';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

const cluster = clusterForFile();
const ffmpeg = unreliableFfmpeg();

/** A server with one video being converted and another half uploaded. */
async function startBusyServer() {
  const env = { ...(await cluster.freshEnv()), FFMPEG_PATH: ffmpeg.path };
  const server = await forThisTest(spawnServer({ env }));
  const chat = await openConversation(server.url);
  ffmpeg.holdConversions();
  const converting = await chat.announce(await clipToConvert());
  await converting.put();
  await expect.poll(ffmpeg.victims).toHaveLength(1);
  const halfSent = await chat.announce(await readFile(await generateClip()));
  await halfSent.put(0, 5000);
  const health = () => chat.caller.call('GET', '/health');
  return { server, chat, converting, halfSent, health };
}

it('waits out the loss of its database', async () => {
  const { server, chat, converting, halfSent, health } =
    await startBusyServer();

  await cluster.service('postgres').crash();
  ffmpeg.behave();
  expect(await health()).toMatchObject({
    status: 503,
    body: { database: false, storage: true },
  });
  expect(await halfSent.put(5000)).toMatchObject(UNAVAILABLE);
  await expect.poll(server.output).toContain('A job will retry');

  await cluster.service('postgres').start();
  await expect.poll(health).toMatchObject({ status: 200 });
  expect((await halfSent.read()).received).toEqual([[0, 5000]]);
  await halfSent.put(5000);
  await expect
    .poll(async () => (await chat.delivered()).sort(), PATIENTLY)
    .toEqual([converting.id, halfSent.id].sort());

  // Until the server listens again, events are missed and it then closes the socket.
  await expect
    .poll(async () => {
      const live = await connectLive(chat.holder);
      await sendText(chat.caller, chat.threadId, 'Hello again');
      await chat.delivered();
      return live.events.map(event => event.type);
    }, PATIENTLY)
    .toContain('message');
});

it('keeps every acknowledged message through database crashes under load', async () => {
  const server = await forThisTest(
    spawnServer({ env: await cluster.freshEnv() })
  );
  const chat = await openConversation(server.url);
  const acknowledged: string[] = [];
  const statuses = new Set<number>();
  let isSending = true;
  const senders = Array.from({ length: 16 }, async () => {
    while (isSending) {
      const id = randomUUID();
      const { status } = await chat.caller.call('POST', chat.messagesPath, {
        id,
        text: id,
      });
      statuses.add(status);
      if (status < 300) acknowledged.push(id);
    }
  });

  for (let crash = 0; crash <= 5; crash++) {
    const goal = acknowledged.length + 20;
    await expect
      .poll(() => acknowledged.length, PATIENTLY)
      .toBeGreaterThan(goal);
    if (crash === 5) break;
    await cluster.service('postgres').crash();
    await cluster.service('postgres').start();
  }
  isSending = false;
  await Promise.all(senders);

  expect(await chat.delivered()).toEqual(expect.arrayContaining(acknowledged));
  expect(
    [...statuses].filter(status => status >= 300 && status !== 429)
  ).toEqual([503]);
});

it('waits out the loss of its storage', async () => {
  const { server, chat, converting, halfSent, health } =
    await startBusyServer();
  const [greeting] = chat.greetings;
  const play = () => chat.holder.call('GET', greeting!.video.playbackUrl!);

  await cluster.service('seaweed').crash();
  ffmpeg.behave();
  expect(await health()).toMatchObject({
    status: 503,
    body: { database: true, storage: false },
  });
  expect(await halfSent.put(5000)).toMatchObject(UNAVAILABLE);
  expect(await play()).toMatchObject(UNAVAILABLE);
  expect((await halfSent.read()).received).toEqual([[0, 5000]]);
  await sendText(chat.holder, chat.threadId, 'Text still works');
  await expect.poll(server.output).toContain('A job will retry');

  await cluster.service('seaweed').start();
  await expect.poll(health).toMatchObject({ status: 200 });
  await expect
    .poll(() => halfSent.put(5000), PATIENTLY)
    .toMatchObject({ status: 200 });
  await expect
    .poll(async () => (await chat.delivered()).sort(), PATIENTLY)
    .toEqual(['Text still works', converting.id, halfSent.id].sort());
  expect((await play()).status).toBe(200);
});
