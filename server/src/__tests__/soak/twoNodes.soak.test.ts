import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import {
  openBusiness,
  sendText,
  signIn,
  startThread,
  uploadVideo,
  type Account,
} from '../../../../testing/scenarios';
import { spawnServer, type SpawnedServer } from '../../../testing';
import { connectLive } from '../../../testing/liveClient';
import { clipToConvert } from '../../../testing/videos/recipes';
import { unreliableFfmpeg } from '../../../testing/videos/unreliableFfmpeg';
import { at, clusterForFile, openConversation } from '../../../testing/soak';

const cluster = clusterForFile();
const ffmpegs = [unreliableFfmpeg(), unreliableFfmpeg()];
let nodes: [SpawnedServer, SpawnedServer];

// Both start at once on an empty database, so they also race to migrate it.
beforeAll(async () => {
  const env = await cluster.freshEnv();
  nodes = (await Promise.all(
    ffmpegs.map(({ path }) =>
      spawnServer({ env: { ...env, FFMPEG_PATH: path } })
    )
  )) as typeof nodes;
});
afterAll(() => Promise.all(nodes.map(node => node.stop())));

it('joins parts that went to different nodes, and plays from either', async () => {
  const chat = await openConversation(nodes[0].url);
  const clip = await readFile(await generateClip());
  const upload = await chat.announce(clip);
  const parts = [];
  for (let start = 0; start < clip.length; start += 1000) {
    const bytes = clip.subarray(start, start + 1000);
    const node = nodes[parts.length % 2]!;
    parts.push(
      at(node, chat.caller).ok('PUT', upload.declared.uploadUrl, bytes, {
        'content-range': `bytes ${start}-${start + bytes.length - 1}/${clip.length}`,
      })
    );
  }
  await Promise.all(parts);

  const { playbackUrl, durationSec } = await upload.outcome();
  expect(durationSec).toBe(2);
  expect(await chat.delivered()).toEqual([upload.id]);
  const other = await at(nodes[1], chat.caller).call('GET', playbackUrl!);
  expect(other.bytes.equals(await upload.played())).toBe(true);
});

it('carries a live event from one node to a socket on the other', async () => {
  const chat = await openConversation(nodes[0].url);
  const live = await connectLive(at(nodes[1], chat.holder));
  const { id } = await sendText(chat.caller, chat.threadId, 'Still dripping');
  await expect
    .poll(() => live.events)
    .toContainEqual(
      expect.objectContaining({ type: 'message', messageId: id })
    );
});

describe('a race across both nodes', () => {
  async function race(account: Account, path: string, bodies: object[]) {
    const replies = await Promise.all(
      bodies.map((body, index) =>
        at(nodes[index % 2]!, account).call('POST', path, body)
      )
    );
    const tally: Record<string, number> = {};
    for (const { status, body } of replies) {
      const outcome = status < 300 ? 'accepted' : body.code;
      tally[outcome] = (tally[outcome] ?? 0) + 1;
    }
    return tally;
  }

  const readyVideos = (account: Account, length: number) =>
    Promise.all(Array.from({ length }, () => uploadVideo(account)));

  it('keeps a Tree Box to ten greetings', async () => {
    const { holder } = await openBusiness(nodes[0].url, { categories: [] });
    const bodies = (await readyVideos(holder, 16)).map((video, index) => ({
      id: randomUUID(),
      videoId: video.id,
      categoryName: `Service ${index}`,
    }));
    expect(await race(holder, '/greetings', bodies)).toEqual({
      accepted: 10,
      plan_limit: 6,
    });
  });

  it('keeps a Single Box to three replies', async () => {
    const business = await openBusiness(nodes[0].url, { plan: 'single' });
    const { id } = await startThread(await signIn(nodes[0].url), business);
    const bodies = Array.from({ length: 40 }, () => ({
      id: randomUUID(),
      text: 'On our way',
    }));
    expect(
      await race(business.holder, `/threads/${id}/messages`, bodies)
    ).toEqual({
      accepted: 3,
      reply_cap: 37,
    });
  });

  it('keeps a caller to five open threads', async () => {
    const { company } = await openBusiness(nodes[0].url);
    const caller = await signIn(nodes[0].url);
    const bodies = (await readyVideos(caller, 12)).map(video => ({
      id: randomUUID(),
      companyId: company.id,
      message: { id: randomUUID(), videoId: video.id },
    }));
    expect(await race(caller, '/threads', bodies)).toEqual({
      accepted: 5,
      open_thread_limit: 7,
    });
  });

  it('makes one message of a send that is repeated', async () => {
    const chat = await openConversation(nodes[0].url);
    const bodies = Array(20).fill({ id: randomUUID(), text: 'Once' });
    expect(await race(chat.caller, chat.messagesPath, bodies)).toEqual({
      accepted: 20,
    });
    expect(await chat.delivered()).toEqual(['Once']);
  });
});

it('finishes the conversion of a node that was killed', async () => {
  const chat = await openConversation(nodes[0].url);
  for (const ffmpeg of ffmpegs) ffmpeg.holdConversions();
  const upload = await chat.announce(await clipToConvert());
  await upload.put();
  const converting = () => ffmpegs.findIndex(each => each.victims().length > 0);
  await expect.poll(converting).not.toBe(-1);

  const survivor = nodes[1 - converting()]!;
  await nodes[converting()]!.kill();
  for (const ffmpeg of ffmpegs) ffmpeg.behave();
  await expect
    .poll(() => chat.delivered(at(survivor, chat.holder)), {
      timeout: 60_000,
      interval: 500,
    })
    .toEqual([upload.id]);
});
