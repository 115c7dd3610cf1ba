import { mergeRanges, type ByteRange } from '@voicemail/contract';
import fc from 'fast-check';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { generateFile } from '../../../../testing/clips';
import { sendText, signIn } from '../../../../testing/scenarios';
import { spawnServer } from '../../../testing';
import { EMBEDDED } from '../../../testing/backing';
import { startCommand, waitForPort } from '../../../testing/command';
import { forThisTest, tempFolder } from '../../../testing/temporary';
import { Upload } from '../../../testing/videos/support';
import { openConversation, PATIENTLY } from '../../../testing/soak';

const PARTS = 12;

// Past the last part, a kill lands in the copying, the conversion or the delivery.
const moments = fc.sample(
  fc.noBias(
    fc.oneof(
      fc.record({ afterParts: fc.nat(PARTS - 1), thenMs: fc.nat(30) }),
      fc.record({ afterParts: fc.constant(PARTS), thenMs: fc.nat(2000) })
    )
  ),
  { seed: 20, numRuns: 20 }
);

it('loses and repeats nothing that it acknowledged, across 20 kill -9s', async () => {
  const server = await forThisTest(spawnServer({ env: EMBEDDED }));
  const chat = await openConversation(server.url);
  const clip = await readFile(
    await generateFile('mp4', [
      '-f',
      'lavfi',
      '-i',
      'testsrc2=s=1280x720:r=30',
      '-t',
      '4',
      '-c:v',
      'mpeg4',
      '-q:v',
      '3',
    ])
  );
  const partBytes = Math.ceil(clip.length / PARTS);
  const undisturbed = await (await Upload.send(chat.caller, clip)).played();
  const uploads: Upload[] = [];
  const texts: string[] = [];

  for (const { afterParts, thenMs } of moments) {
    const upload = await chat.announce(clip);
    uploads.push(upload);
    const stored: ByteRange[] = [];
    let killed: Promise<unknown> | undefined;
    const killWhenDue = () => {
      if (stored.length === afterParts)
        killed = sleep(thenMs).then(() => server.kill());
    };

    const sendParts = async () => {
      killWhenDue();
      for (let start = 0; start < clip.length; start += partBytes) {
        const end = Math.min(start + partBytes, clip.length);
        expect((await upload.put(start, end)).status).toBe(200);
        stored.push([start, end]);
        killWhenDue();
      }
    };
    const sendTexts = async () => {
      for (;;) {
        const text = `Reply ${uploads.length}.${texts.length}`;
        await sendText(chat.holder, chat.threadId, text);
        texts.push(text);
        await sleep(50);
      }
    };
    for (const outcome of await Promise.allSettled([
      sendParts(),
      sendTexts(),
    ])) {
      if (outcome.status === 'fulfilled') continue;
      expect(outcome.reason.code).toMatch(/^(ECONNRESET|ECONNREFUSED|EPIPE)$/);
    }
    await killed;
    await server.restart();

    const { received } = await upload.read();
    expect(mergeRanges([...received, ...stored])).toEqual(received);
    const resumeAt = received[0]?.[1] ?? 0;
    if (resumeAt < clip.length) await upload.put(resumeAt);
  }

  const sent = [...texts, ...uploads.map(upload => upload.id)];
  await expect
    .poll(chat.delivered, PATIENTLY)
    .toEqual(expect.arrayContaining(sent));
  const delivered = await chat.delivered();
  expect(new Set(delivered).size).toBe(delivered.length);
  for (const upload of uploads) {
    expect((await upload.played()).length).toBe(undisturbed.length);
  }
});

it('starts after being killed part of the way through its first start', async () => {
  for (const stage of [
    'database.new',
    'database.new/base',
    'database/postmaster.pid',
  ]) {
    const dataDir = tempFolder();
    const first = startCommand(['--local'], { DATA_DIR: dataDir, PORT: '0' });
    await expect
      .poll(() => existsSync(join(dataDir, stage)), {
        ...PATIENTLY,
        interval: 2,
      })
      .toBe(true);
    first.child.kill('SIGKILL');
    await first.exited;

    const second = startCommand(['--local'], { DATA_DIR: dataDir, PORT: '0' });
    const user = await signIn(`http://127.0.0.1:${await waitForPort(second)}`);
    expect(user.user.role).toBe('caller');
    second.child.kill('SIGKILL');
    await second.exited;
  }
});
