import type { RefusalCode } from '@voicemail/contract';
import { describeFailure, isRefusal } from '../../utils/failures';
import { ClipUnreadableError } from '../clips/clipTypes';
import { attemptSend } from './send';
import type { OutboxStore } from './store';
import type { SendEvent } from './reducer';
import type { OutboxPorts } from './ports';
import { percentOf, type UploadProgress } from './progress';
import { wantsAttempt } from './queue';
import { withdrawSend } from './serverCalls';
import type { Send } from './types';
import { unlessAborted } from './waiting';

/** Refusals that say nothing against the send itself. */
const PASSING_REFUSALS: readonly RefusalCode[] = [
  'rate_limited',
  'upload_incomplete',
];

export type TripResult = 'done' | 'signedOut';

/** Makes one attempt at one item, and records how it ended. */
export class Courier {
  constructor(
    private readonly ports: OutboxPorts,
    private readonly store: OutboxStore,
    private readonly progress: UploadProgress
  ) {}

  /** The caller holds the item's lock. Throws only when storage fails. */
  async trip(id: string, signal: AbortSignal): Promise<TripResult> {
    const now = this.ports.clock.now();
    const before = await this.store.write(id, record => record);
    if (!before || !wantsAttempt(before, now)) return 'done';
    const item = await this.store.apply(id, { type: 'started', now });
    if (!item) return 'done';

    let result: TripResult = 'done';
    let outcome: SendEvent;
    try {
      outcome =
        item.state.status === 'canceling'
          ? await this.withdraw(item, signal)
          : await this.deliver(item, before, signal);
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) result = 'signedOut';
      const isPause =
        result === 'signedOut' ||
        signal.aborted ||
        !this.ports.device.isOnline();
      outcome = isPause ? { type: 'paused' } : this.judge(item, error);
    }

    // Files go first. A crash in between leaves an item that the server settles again.
    if (outcome.type === 'delivered' || outcome.type === 'withdrawn') {
      if (item.clip) await this.ports.files.remove(item.clip.id);
    }
    await this.store.apply(id, outcome);
    this.showProgress(id, null);
    return result;
  }

  private async withdraw(item: Send, signal: AbortSignal): Promise<SendEvent> {
    const { api } = this.ports;
    return { type: await unlessAborted(signal, () => withdrawSend(api, item)) };
  }

  private async deliver(
    item: Send,
    before: Send,
    signal: AbortSignal
  ): Promise<SendEvent> {
    const { ports, store } = this;
    const delivery = await attemptSend({
      item,
      isRepeat: before.announced,
      ports,
      signal,
      onProgress: bytes => this.showProgress(item.id, percentOf(bytes, item)),
      async onConfirmed(bytes) {
        if (bytes === store.find(item.id)?.confirmedBytes) return;
        await store.apply(item.id, { type: 'confirmed', bytes });
      },
    });
    if (delivery === 'videoErased') {
      return { type: 'videoErased', nextVideoId: ports.newId() };
    }
    ports.otherTabs?.tell({ type: 'delivered', item, delivery });
    await ports.onDelivered(delivery);
    await this.cancelSuperseded(item);
    return { type: 'delivered' };
  }

  /** An older take that failed must not later replace the newer one. */
  private async cancelSuperseded(newer: Send): Promise<void> {
    if (newer.target.kind !== 'replacement') return;
    for (const { id, target, createdAt } of this.store.storedSends()) {
      const isSuperseded =
        target.kind === 'replacement' &&
        target.greetingId === newer.target.greetingId &&
        createdAt < newer.createdAt;
      if (isSuperseded) await this.store.apply(id, { type: 'cancel' });
    }
  }

  private judge(item: Send, error: unknown): SendEvent {
    if (error instanceof ClipUnreadableError) {
      const { message } = error;
      return { type: 'refused', refusal: { code: 'clip_unreadable', message } };
    }
    const isVerdict =
      isRefusal(error) &&
      !PASSING_REFUSALS.includes(error.code) &&
      item.state.status !== 'canceling';
    if (isVerdict) {
      const { code, message } = error;
      return { type: 'refused', refusal: { code, message } };
    }
    const now = this.ports.clock.now();
    return { type: 'broke', now, reason: describeFailure(error) };
  }

  private showProgress(id: string, percent: number | null): void {
    if (this.progress.set(id, percent)) {
      this.ports.otherTabs?.tell({ type: 'progress', id, percent });
    }
  }
}
