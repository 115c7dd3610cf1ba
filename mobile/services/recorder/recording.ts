import { LIMITS } from '@voicemail/contract';
import { isDiskFull } from './camera/diskRoom';
import { releaseCameraFolder } from './camera/strayFootage';
import type { Camcorder } from './camera/types';
import { onForegroundChange } from '../network';
import { DISK_FULL_WORDS, DraftFailure } from './failures';
import { finishFilmedDraft, withNewDraft } from './drafts';
import {
  type Destination,
  type HeldDraft,
  type RecorderStore,
  type DraftOrigin,
} from './types';

const LIMIT_MS = LIMITS.clipSeconds * 1000;
/** A phone's own limit may end a recording a moment before ours does. */
const LIMIT_SLACK_MS = 1000;

export interface Recording {
  stop: (reason: 'stopped' | 'interrupted') => void;
  /** Rejects, with nothing left behind, when nothing could be kept. */
  finished: Promise<HeldDraft>;
}

interface RecordingOrder {
  store: RecorderStore;
  camcorder: Camcorder;
  destination: Destination;
  note: string;
  /** Called with the time when the camera starts, and with null when it stops. */
  onRolling: (startedAt: number | null) => void;
}

const NOTHING_KEPT: Partial<Record<DraftOrigin, string>> = {
  stopped: 'That was too short to keep. Record for a little longer.',
  diskFull: DISK_FULL_WORDS,
};
const CAMERA_FAILED =
  'The camera stopped before anything could be saved. Please record again.';

/** Films one take, to its end, whether or not a screen is still watching. */
export function startRecording(order: RecordingOrder): Recording {
  const { store, camcorder, destination, note, onRolling } = order;
  let ending: { reason: DraftOrigin; at: number } | undefined;
  let stopCamera: (() => void) | undefined;

  function stop(reason: DraftOrigin): void {
    ending ??= { reason, at: Date.now() };
    if (!stopCamera) return;
    stopCamera();
    onRolling(null);
  }

  async function film(id: string): Promise<[DraftOrigin, seconds: number]> {
    const filming = camcorder.film(id, footage =>
      store.addToDraft(id, footage)
    );
    const startedAt = Date.now();
    stopCamera = filming.stop;
    const limit = setTimeout(stop, LIMIT_MS, 'limit');
    const stopWatching = onForegroundChange(
      isForeground => isForeground || stop('interrupted')
    );
    onRolling(startedAt);
    // Asked to stop while the take's record was being written.
    if (ending) stop(ending.reason);

    const wasStored = await filming.ended.then(
      () => true,
      () => false
    );
    stopCamera = undefined;
    clearTimeout(limit);
    stopWatching();
    onRolling(null);

    const filmedMs = (ending?.at ?? Date.now()) - startedAt;
    const seconds = filmedMs / 1000;
    if (!wasStored) return ['diskFull', seconds];
    if (ending) return [ending.reason, seconds];
    if (filmedMs >= LIMIT_MS - LIMIT_SLACK_MS) return ['limit', seconds];
    return [(await isDiskFull()) ? 'diskFull' : 'interrupted', seconds];
  }

  async function run(): Promise<HeldDraft> {
    if (await isDiskFull()) throw new DraftFailure(DISK_FULL_WORDS);
    const draft = { destination, note, isFinished: false };
    return withNewDraft(store, camcorder.mimeType, draft, async id => {
      const [origin, seconds] = await film(id);
      releaseCameraFolder(id);
      const take = await finishFilmedDraft(store, id, seconds);
      if (!take) throw new DraftFailure(NOTHING_KEPT[origin] ?? CAMERA_FAILED);
      return { take, origin };
    });
  }

  return { stop, finished: run() };
}
