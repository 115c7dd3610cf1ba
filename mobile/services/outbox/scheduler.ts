import { isRefusal } from '../../utils/failures';
import { sleep, unlessAborted } from '../../utils/waiting';
import { classifyError, isDeadEnd } from './classifyError';
import { dueSends, retryTimeOf, supersededBy, wantsAttempt } from './queue';
import type { AttemptEvent } from './reducer';
import {
  declareVideo,
  deliverSend,
  withdrawSend,
  type SendContext,
} from './send';
import type { Send } from './types';

/** How long a send rests after the device's own storage has failed. */
const STORAGE_REST_MS = 30_000;

function isCanceling({ state }: Send): boolean {
  return state.status === 'canceling';
}

/** Attempts each send when it is due. Nothing else in the app retries one. It lasts for one sign-in. */
export class Scheduler {
  private readonly running = new Map<
    string,
    { controller: AbortController; isCancel: boolean }
  >();
  private stopTimer = (): void => {};
  private isStopped = false;

  constructor(private readonly context: SendContext) {}

  /** Starts what is due and stops what is not. Call it after any change. */
  review = (): void => {
    if (this.isStopped) return;
    const { clock, device, transport } = this.context.ports;
    const sends = this.context.store.storedSends();
    const now = clock.now();
    const isOnline = device.isOnline();
    const canRun = (send: Send): boolean =>
      isOnline || (isCanceling(send) && !send.announced);

    for (const send of sends) {
      const isLeftToSystem =
        transport.runsInBackground &&
        send.clip !== null &&
        send.state.status === 'sending';
      const isOvertaken =
        isCanceling(send) && !this.running.get(send.id)?.isCancel;
      if (isOvertaken || !(canRun(send) || isLeftToSystem)) {
        this.interrupt(send.id);
      }
    }
    for (const send of dueSends(sends, this.running, now).filter(canRun)) {
      void this.run(send);
    }

    this.stopTimer();
    const next = Math.min(
      ...sends.map(send => retryTimeOf(send) ?? 0).filter(time => time > now)
    );
    if (next < Infinity) this.stopTimer = clock.after(next - now, this.review);
  };

  /** Ends the send's attempt, if it has one, without counting a failure. */
  interrupt(id: string): void {
    this.running.get(id)?.controller.abort();
  }

  stop(): void {
    this.isStopped = true;
    this.stopTimer();
    this.running.forEach(({ controller }) => controller.abort());
  }

  private async run(send: Send): Promise<void> {
    const { locks, clock } = this.context.ports;
    const controller = new AbortController();
    this.running.set(send.id, { controller, isCancel: isCanceling(send) });
    if (send.clip && send.sealKey && !send.announced && !isCanceling(send)) {
      // With the key, the server sets to work while this device records the attempt.
      declareVideo(this.context, send, send.clip).catch(() => undefined);
    }
    try {
      // A second tab waits here, and so takes over when the first one closes.
      await locks.request(`send/${send.id}`, () =>
        this.attempt(send.id, controller.signal)
      );
    } catch {
      // The store has reported it.
      await sleep(clock, STORAGE_REST_MS);
    }
    this.running.delete(send.id);
    this.review();
  }

  /** Makes one attempt, and records how it ended. Throws only when storage fails. */
  private async attempt(id: string, signal: AbortSignal): Promise<void> {
    const { ports, store } = this.context;
    const now = ports.clock.now();
    if (signal.aborted) return;
    const { before: send } = await store.dispatch(id, { type: 'started', now });
    if (!send || !wantsAttempt(send, now)) return;

    let outcome: AttemptEvent;
    try {
      outcome = await this.deliverOrWithdraw(send, signal);
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) this.stop();
      if (isDeadEnd(error)) {
        // With that video gone, the next attempt starts a fresh upload.
        await ports.api.deleteVideo(send.videoId).catch(() => undefined);
      }
      outcome = signal.aborted
        ? { type: 'paused' }
        : classifyError(error, send, ports);
    }

    // Files go first. A crash in between leaves a send that the server confirms again.
    if (outcome.type === 'delivered' || outcome.type === 'withdrawn') {
      if (send.clip) await ports.files.remove(send.clip.id);
    }
    await store.dispatch(id, outcome);
    store.reportProgress(send, null);
  }

  private async deliverOrWithdraw(
    send: Send,
    signal: AbortSignal
  ): Promise<AttemptEvent> {
    const { ports, store } = this.context;
    if (isCanceling(send)) {
      const type = await unlessAborted(signal, () => withdrawSend(ports, send));
      return { type };
    }
    const result = await deliverSend(this.context, send, signal);
    ports.otherTabs?.tell({ type: 'sent', send, result });
    await ports.onDelivered(result);
    for (const { id } of supersededBy(send, store.storedSends())) {
      await store.dispatch(id, { type: 'cancel' });
    }
    return { type: 'delivered' };
  }
}
