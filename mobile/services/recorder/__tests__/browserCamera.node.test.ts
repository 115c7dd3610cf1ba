import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { bestRecordingFormat, browserCamcorder } from '../browserCamera';

const NO_TRACKS: any = { getTracks: () => [], getAudioTracks: () => [] };

/** Each chunk is the stretch of time that it holds. */
class TimedRecorder {
  static latest: TimedRecorder;
  static isTypeSupported: (format: string) => boolean;
  state = 'inactive';
  ondataavailable!: (event: { data: object }) => void;
  onstop!: () => void;
  private from = Date.now();

  constructor() {
    TimedRecorder.latest = this;
  }
  start() {
    this.state = 'recording';
  }
  flush(to = Date.now()) {
    const data = { size: 1, from: this.from, to };
    this.from = to;
    this.ondataavailable({ data });
  }
  stop() {
    this.state = 'inactive';
    const stoppedAt = Date.now();
    // A frozen page hears of the last chunk long after it was filmed.
    setTimeout(() => {
      this.flush(stoppedAt);
      this.onstop();
    }, 600_000);
  }
}

class SuspendedAudio {
  state = 'suspended';
  createMediaStreamSource = () => ({ connect() {} });
  close() {}
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function film(gapsMs: number[], keep: (chunk: any) => Promise<void>) {
  vi.useFakeTimers({ now: 0 });
  vi.stubGlobal('MediaRecorder', TimedRecorder);
  vi.stubGlobal('AudioContext', SuspendedAudio);
  vi.stubGlobal('AnalyserNode', Object);
  const filming = browserCamcorder(NO_TRACKS, 'video/mp4').film({
    draftId: 'draft',
    keep,
    onSilence: () => {},
  });
  const ended = filming.ended.then(
    () => 'stored',
    () => 'failed'
  );
  for (const gap of gapsMs) {
    vi.setSystemTime(Date.now() + gap);
    if (TimedRecorder.latest.state === 'recording')
      TimedRecorder.latest.flush();
  }
  filming.stop();
  await vi.runAllTimersAsync();
  return ended;
}

test('however late the page runs, it keeps an unbroken start of the clip, under 301 s', async () => {
  const gap = fc.oneof(
    fc.integer({ min: 1, max: 1500 }),
    fc.constantFrom(60_000, 149_500, 299_000)
  );
  await fc.assert(
    fc.asyncProperty(fc.array(gap, { maxLength: 12 }), async gaps => {
      let keptUpTo = 0;
      const outcome = await film(gaps, async ({ from, to }) => {
        expect(from).toBe(keptUpTo);
        keptUpTo = to;
      });
      const flushes = gaps.map((_, index) =>
        gaps.slice(0, index + 1).reduce((sum, ms) => sum + ms)
      );
      expect(outcome).toBe('stored');
      expect(keptUpTo).toBeLessThan(301_000);
      expect(keptUpTo).toBeGreaterThanOrEqual(
        Math.max(0, ...flushes.filter(ms => ms <= 300_500))
      );
    }),
    { seed: 300, numRuns: 300 }
  );
});

test('after a chunk fails to store, no later one is stored', async () => {
  const keep = vi
    .fn(async () => {})
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Quota exceeded'));
  expect(await film([1000, 1000, 1000, 1000], keep)).toBe('failed');
  expect(keep).toHaveBeenCalledTimes(2);
});

test.each([
  ['Safari', /^(?!.*avc3)/, 'video/mp4;codecs=avc1,mp4a.40.2'],
  ['Chrome', /./, 'video/mp4;codecs=avc3,mp4a.40.2'],
  ['Chromium on Linux', /^(?!.*mp4a)/, 'video/mp4;codecs=avc3,opus'],
  ['Chromium before avc3', /^(?!.*(avc3|mp4a))/, 'video/webm;codecs=h264,opus'],
  ['Firefox', /vp8/, 'video/webm;codecs=vp8,opus'],
])(
  '%s records in the format that survives a turn and needs least converting',
  (_, can, best) => {
    TimedRecorder.isTypeSupported = format => can.test(format);
    vi.stubGlobal('MediaRecorder', TimedRecorder);
    expect(bestRecordingFormat()).toBe(best);
  }
);
