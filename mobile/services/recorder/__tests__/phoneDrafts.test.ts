import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { generateClip } from '../../../../testing/clips';
import { CameraView, phoneCamera } from '../../../testing/fakes/camera';
import { phoneDisk } from '../../../testing/fakes/fileSystem';
import {
  phoneGallery,
  VideoExportPreset,
} from '../../../testing/fakes/imagePicker';
import * as thumbnails from '../../../testing/fakes/videoThumbnails';
import { setAppState } from '../../../testing/phone';
import { phoneCamcorder, STOP_TIMEOUT_MS } from '../phoneCamera';
import { clipFiles } from '../../clips/clipFiles';
import { Records } from '../../outbox/records';
import type { Send } from '../../outbox/types';
import { openRecordTable } from '../../storage/recordTable';
import { pickGalleryClip } from '../gallery';
import { greetingDestination } from '../destinations';
import { Drafts, type RecorderDraft } from '../drafts';
import { RecorderSession } from '../recorderSession';

const destination = greetingDestination({ purpose: 'greeting' });
let session: RecorderSession;
let accountKey: string;
const headStart = { draftChanged: jest.fn(), draftDiscarded: jest.fn() };
const draftsOf = (key: string) => new Drafts(key, headStart);

beforeEach(async () => {
  phoneDisk.reset();
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate'],
  });
  accountKey = randomUUID();
  session = new RecorderSession(draftsOf(accountKey));
  await session.open(destination.purpose);
});
afterEach(() => {
  jest.useRealTimers();
});

/** Starts a recording. `done` resolves with the stage that it leads to. */
async function film() {
  if (!phoneCamera.view) {
    Object.assign(phoneCamera, { camera: 'granted', microphone: 'granted' });
    render(createElement(CameraView, { mode: 'video' }));
    await jest.advanceTimersByTimeAsync(1000);
  }
  const done = session
    .film(phoneCamcorder(phoneCamera.view as any), destination)
    .then(() => session.stage);
  await jest.advanceTimersByTimeAsync(0);
  return { done };
}

const reviewOf = (origin: string, seconds: number) => ({
  name: 'review',
  origin,
  draft: { clip: { durationSec: expect.closeTo(seconds, -1) } },
});
const failureOf = (words: RegExp) => ({
  name: 'framing',
  failure: expect.stringMatching(words),
});

describe('the camera', () => {
  test('An interruption destroys the recording: the 20 s are offered for preview', async () => {
    const { done } = await film();
    jest.advanceTimersByTime(20_000);
    setAppState('inactive');
    setAppState('background');
    jest.advanceTimersByTime(3000);
    expect(await done).toMatchObject(reviewOf('interrupted', 20));
  });

  test('a call that makes the camera fail keeps the file that it left', async () => {
    const { done } = await film();
    jest.advanceTimersByTime(40_000);
    await phoneCamera.fail('playable');
    expect(await done).toMatchObject(reviewOf('interrupted', 40));
  });

  test('a failure that leaves no video says so, and leaves no files', async () => {
    const { done } = await film();
    await phoneCamera.fail('nothing');
    expect(await done).toEqual(failureOf(/before anything could be saved/));
    expect(phoneDisk.files()).toEqual([]);
  });

  test('a stop that the camera never answers still ends on the preview', async () => {
    const { done } = await film();
    phoneCamera.hangsOnStop = true;
    session.stop('stopped');
    await waitFor(() => expect(phoneDisk.files()).toHaveLength(2));
    jest.advanceTimersByTime(STOP_TIMEOUT_MS);
    expect(await done).toMatchObject({ name: 'review', origin: 'stopped' });
  });

  test('it stops at 5:00 by itself', async () => {
    const { done } = await film();
    jest.advanceTimersByTime(290_000);
    expect(phoneCamera.isRecording()).toBe(true);
    jest.advanceTimersByTime(10_000);
    expect(await done).toMatchObject(reviewOf('limit', 300));
  });

  test('A hair over the limit is refused: a late timer still declares 300 s', async () => {
    const { done } = await film();
    jest.setSystemTime(Date.now() + 304_000);
    await phoneCamera.reachLimit();
    expect(await done).toMatchObject({
      origin: 'limit',
      draft: { clip: { durationSec: 300 } },
    });
  });

  test('a full disk is said before filming, and ends a recording with its file whole', async () => {
    phoneDisk.freeBytes = 5e6;
    expect(await (await film()).done).toEqual(failureOf(/out of storage/));
    expect(phoneCamera.recordings).toEqual([]);

    phoneDisk.freeBytes = 60e6;
    const { done } = await film();
    phoneDisk.freeBytes -= phoneCamera.recordings[0]!.options.maxFileSize;
    expect(phoneDisk.freeBytes).toBeGreaterThan(0);
    await phoneCamera.reachLimit();
    expect(await done).toMatchObject({ name: 'review', origin: 'diskFull' });
  });

  test('Leftovers fill the phone: five retakes leave no files', async () => {
    for (let retakes = 0; retakes < 5; retakes += 1) {
      const { done } = await film();
      session.stop('stopped');
      await done;
      expect(phoneDisk.files()).toEqual([
        expect.stringMatching(/^documents.*thumbnail/),
        expect.stringMatching(/^documents.*video/),
      ]);
      await session.discard();
    }
    expect(phoneDisk.files()).toEqual([]);
  });

  test('a clip left by an app that died is offered to its own account alone', async () => {
    const drafts = draftsOf(accountKey);
    const details = { destination, note: '', isFinished: false };
    const draft = await drafts.begin('video/mp4', details);
    phoneDisk.putInCache(__filename, `Camera/${draft.id}.claim`);
    phoneDisk.putInCache(await generateClip(), 'Camera/cut-off.mov');
    draft.release();

    expect(await draftsOf('neighbor').list()).toEqual([]);
    // At launch, the notice and the return to the front both look at once,
    // and both get their frame before either has moved the file.
    const frame = async () => {
      await new Promise(resolve => setTimeout(resolve, 50));
      return { uri: phoneDisk.putInCache(__filename, `${randomUUID()}.jpg`) };
    };
    const thumbnail = jest
      .spyOn(thumbnails, 'getThumbnailAsync')
      .mockImplementation(frame);
    const lists = await Promise.all([drafts.list(), drafts.list()]);
    thumbnail.mockRestore();
    expect(lists).toMatchObject([[{ id: draft.id }], [{ id: draft.id }]]);
    expect(phoneDisk.files()).toEqual([
      expect.stringMatching(/^documents.*video/),
    ]);
  });
});

test('a draft stored in format 1 opens, and the head start hears of its discarding', async () => {
  const id = randomUUID();
  const clip = {
    id,
    mimeType: 'video/mp4',
    sizeBytes: 1,
    durationSec: 2,
    thumbnail: null,
  };
  const details = { destination, note: 'From last week', isFinished: true };
  await AsyncStorage.setItem(
    `clips/${accountKey}/${id}`,
    JSON.stringify({
      format: 1,
      take: { id, startedAt: 1, clip, draft: details },
    })
  );
  await clipFiles.add(id, phoneDisk.putInCache(await generateClip(), 'a.mp4'));
  await session.open(destination.purpose);
  expect(session.stage).toMatchObject({
    origin: 'resumed',
    draft: { id, details },
  });
  expect(headStart.draftChanged).toHaveBeenLastCalledWith(id);

  await session.discard();
  expect(headStart.draftDiscarded.mock.lastCall).toMatchObject([{ id }]);
});

test('a draft is its own account’s alone, and once sent is neither listed nor discarded', async () => {
  phoneGallery.choice = { path: await generateClip() };
  await session.importClip(pickGalleryClip, destination, 'picked');
  session.close();
  const drafts = draftsOf(accountKey);
  await waitFor(async () => expect(await drafts.list()).toHaveLength(1));
  expect(await draftsOf('neighbor').list()).toEqual([]);

  const [{ id, clip }] = (await drafts.list()) as [RecorderDraft];
  const records = new Records(openRecordTable(accountKey));
  await records.change(id, () => ({ send: { id, clip } as Send }));
  await drafts.discard(id);
  expect(await drafts.list()).toEqual([]);
  expect((await records.read(id)).send).toBeDefined();
  expect(await clipFiles.measure(id)).toBe(clip.sizeBytes);
});

describe('the gallery', () => {
  async function pick(choice: typeof phoneGallery.choice) {
    phoneGallery.choice = choice;
    await session.importClip(pickGalleryClip, destination, 'picked');
    return session.stage;
  }

  test.each([
    [300_000, 300],
    [300_499.5, 300.4995],
    [0, null],
    [null, null],
  ])('reads a length of %s ms as %s s', async (durationMs, durationSec) => {
    const path = await generateClip();
    expect(await pick({ path, durationMs, isInCloud: true })).toMatchObject({
      draft: { clip: { durationSec, thumbnail: expect.any(String) } },
    });
    expect(phoneDisk.files().filter(file => /^cache/.test(file))).toEqual([]);
  });

  test('refuses 5:01 with its length and the limit, and leaves no files', async () => {
    const path = await generateClip();
    expect(await pick({ path, durationMs: 300_600 })).toEqual(
      failureOf(/^That video is 5:01 long. The limit is 5:00.$/)
    );
    expect(phoneDisk.files()).toEqual([]);
  });

  test.each([
    ['PHPhotosErrorDomain error 3164.', /iCloud/],
    ['Failed to read picked video', /iCloud/],
    ["Failed to write a file 'file:///cache/a.mp4'", /not enough storage/],
    ['Failed to extract metadata from video file', /damaged/],
    ['Missing photo library permission', /Allow access/],
    ['Failed to parse PhotoPicker result', /PhotoPicker result/],
  ])(
    'An iCloud clip can’t be picked: "%s" gets a message that names the cause',
    async (said, words) => {
      expect(await pick(new Error(said))).toEqual(failureOf(words));
    }
  );

  test('iOS exports at a size whose bit rate the server copies', async () => {
    await pick({ path: await generateClip() });
    expect(phoneGallery.exportPreset).toBe(VideoExportPreset.H264_960x540);
  });

  test('backing out is no failure', async () => {
    expect(await pick(null)).toEqual({ name: 'framing', failure: null });
  });
});
