import {
  LIMITS,
  refuseDeclaredClip,
  type SendPurpose,
} from '@voicemail/contract';
import { createSignal } from '../../utils/signal';
import { freeDiskBytes } from '../clips/clipFiles';
import { onForegroundChange } from '../network';
import { type Camcorder, DISK_RESERVE_BYTES } from './cameraTypes';
import type { Destination } from './destinations';
import {
  describeDraftFailure,
  DISK_FULL_WORDS,
  DraftFailure,
  type Drafts,
  type RecorderDraft,
} from './drafts';
import type { OutsideClip } from './gallery';

const LIMIT_MS = LIMITS.clipSeconds * 1000;
/** A phone's own limit may end a recording a moment before ours does. */
const LIMIT_SLACK_MS = 1000;
const SHORTEST_USEFUL_CLIP_BYTES = 10_000_000;

type StopReason = 'stopped' | 'limit' | 'interrupted' | 'diskFull';
/** `captured` is from the device's own camera app. */
export type OutsideOrigin = 'picked' | 'captured' | 'sample';
/** How a draft came to be. The preview explains what the user didn't cause. */
export type DraftOrigin = StopReason | OutsideOrigin | 'resumed';

export type Stage =
  /** Looks for a draft from earlier. */
  | { name: 'opening' }
  | { name: 'framing'; failure: string | null }
  /** `startedAt` is null until the camera rolls, and again once it has stopped. */
  | { name: 'filming'; startedAt: number | null; isSilent?: boolean }
  | { name: 'importing' }
  | { name: 'review'; draft: RecorderDraft; origin: DraftOrigin };

type Review = Stage & { name: 'review' };

const NOTHING_KEPT: Partial<Record<StopReason, string>> = {
  stopped: 'That was too short to keep. Record for a little longer.',
  diskFull: DISK_FULL_WORDS,
};
const CAMERA_FAILED =
  'The camera stopped before anything could be saved. Please record again.';

async function isDiskFull(): Promise<boolean> {
  const free = await freeDiskBytes();
  return free < DISK_RESERVE_BYTES + SHORTEST_USEFUL_CLIP_BYTES;
}

/** One visit to the Recorder. A draft that it still has when closed is offered again. */
export class RecorderSession {
  readonly changes = createSignal();
  stage: Stage = { name: 'opening' };
  private stopped?: { reason: StopReason; at: number };
  private stopCamera?: () => void;
  private release?: () => void;
  private saving: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  /** A retake keeps what was typed. */
  private note = '';

  constructor(private readonly drafts: Drafts) {}

  /** Opens on the draft that was made for this purpose, if there is one. */
  open(purpose: SendPurpose): Promise<void> {
    return this.review(async () => {
      const found = await this.drafts.find(purpose);
      if (!found) return null;
      this.release = await this.drafts.hold(found.id);
      const draft = await (
        found.details.isFinished
          ? this.drafts.update(found.id)
          : this.drafts.finish(found.id)
      ).catch(() => null);
      return draft && { name: 'review', draft, origin: 'resumed' };
    });
  }

  /** Films one clip, to its end, whether or not a screen is still watching. */
  async film(camcorder: Camcorder, destination: Destination): Promise<void> {
    if (this.stage.name !== 'framing') return;
    this.stopped = undefined;
    this.show({ name: 'filming', startedAt: null });
    await this.review(async () => {
      if (await isDiskFull()) throw new DraftFailure(DISK_FULL_WORDS);
      const id = await this.begin(camcorder.mimeType, destination, false);
      const { origin, ...filmed } = await this.roll(camcorder, id);
      const draft = await this.drafts.finish(id, filmed);
      if (!draft) throw new DraftFailure(NOTHING_KEPT[origin] ?? CAMERA_FAILED);
      return { name: 'review', draft, origin };
    });
  }

  stop(reason: StopReason): void {
    this.stopped ??= { reason, at: Date.now() };
    if (!this.stopCamera) return;
    this.stopCamera();
    this.show({ name: 'filming', startedAt: null });
  }

  /** Makes a draft of a clip that was not filmed here. */
  async importClip(
    fetchClip: (onBusy: () => void) => Promise<OutsideClip | null>,
    destination: Destination,
    origin: OutsideOrigin
  ): Promise<void> {
    const isFree = (): boolean => this.stage.name === 'framing';
    if (!isFree()) return;
    // A browser may never say that its chooser was dismissed, so the screen
    // stays usable until there is a file.
    let isMine = false;
    const fetching = fetchClip(() => {
      isMine = isFree();
      if (isMine) this.show({ name: 'importing' });
    });
    const clip = await fetching.catch(() => null);
    if (!isMine && !isFree()) return clip?.cleanUp();
    await this.review(async () => {
      if (!clip) return fetching.then(() => null);
      try {
        // What the camera app filmed exists nowhere else, so it is always kept.
        const refusal = origin !== 'captured' && refuseDeclaredClip(clip);
        if (refusal) throw new DraftFailure(refusal.message);
        const id = await this.begin(clip.mimeType, destination, true);
        await this.drafts.add(id, clip.source);
        const draft = await this.drafts.update(id, {}, clip);
        return { name: 'review', draft, origin };
      } finally {
        clip.cleanUp();
      }
    });
  }

  /** Changes the draft on screen at once, and then on disk. */
  amend(changes: { note?: string; destination?: Destination }): void {
    if (this.stage.name !== 'review') return;
    const details = { ...this.stage.draft.details, ...changes };
    const draft = { ...this.stage.draft, details };
    this.note = details.note;
    this.show({ ...this.stage, draft });
    // Of keystrokes that come faster than the disk, only the last is written.
    const isLatest = (): boolean =>
      this.stage.name === 'review' && this.stage.draft === draft;
    this.saving = this.saving
      .then(() => (isLatest() ? this.drafts.update(draft.id, details) : null))
      .catch(() => {});
  }

  async discard(): Promise<void> {
    if (this.stage.name !== 'review') return;
    const { id } = this.stage.draft;
    await this.review(() => this.drafts.discard(id).then(() => null));
  }

  close(): void {
    this.isClosed = true;
    this.stop('interrupted');
    // A draft still in the making is let go once it is whole.
    if (this.stage.name === 'review') this.letGo();
  }

  private async begin(
    mimeType: string,
    destination: Destination,
    isFinished: boolean
  ): Promise<string> {
    const details = { destination, note: this.note, isFinished };
    const { id, release } = await this.drafts.begin(mimeType, details);
    this.release = release;
    return id;
  }

  /** Runs the camera until something stops it, and says what did. */
  private async roll(
    camcorder: Camcorder,
    id: string
  ): Promise<{ origin: StopReason; seconds: number; isSilent: boolean }> {
    const startedAt = Date.now();
    const filming = camcorder.film({
      draftId: id,
      keep: source => this.drafts.add(id, source),
      onSilence: isSilent => {
        if (!this.stopped) this.show({ name: 'filming', startedAt, isSilent });
      },
    });
    this.stopCamera = filming.stop;
    const limit = setTimeout(() => this.stop('limit'), LIMIT_MS);
    const stopWatching = onForegroundChange(
      isForeground => isForeground || this.stop('interrupted')
    );
    this.show({ name: 'filming', startedAt });
    // Asked to stop while the draft's record was being written.
    if (this.stopped) this.stop(this.stopped.reason);

    const wasStored = await filming.ended.then(
      () => true,
      () => false
    );
    this.stopCamera = undefined;
    clearTimeout(limit);
    stopWatching();
    this.show({ name: 'filming', startedAt: null });

    const filmedMs = (this.stopped?.at ?? Date.now()) - startedAt;
    let origin = wasStored ? this.stopped?.reason : 'diskFull';
    if (filmedMs >= LIMIT_MS - LIMIT_SLACK_MS) origin ??= 'limit';
    origin ??= (await isDiskFull()) ? 'diskFull' : 'interrupted';
    return { origin, seconds: filmedMs / 1000, isSilent: filming.wasSilent() };
  }

  /** Shows the draft that `make` gives, or else the camera and why there is none. */
  private async review(make: () => Promise<Review | null>): Promise<void> {
    const next = await make().then(
      (review): Stage => review ?? { name: 'framing', failure: null },
      (error): Stage => ({
        name: 'framing',
        failure: describeDraftFailure(error),
      })
    );
    if (next.name === 'review') this.note = next.draft.details.note;
    // After a failure, what was stored is offered later. An empty draft clears itself.
    if (next.name !== 'review' || this.isClosed) this.letGo();
    this.show(next);
  }

  private letGo(): void {
    void this.saving.then(this.release);
    this.release = undefined;
  }

  private show(stage: Stage): void {
    this.stage = stage;
    this.changes.emit();
  }
}
