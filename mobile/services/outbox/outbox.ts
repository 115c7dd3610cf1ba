import {
  readMessageText,
  Refusal,
  refuseDeclaredClip,
  tidyLine,
} from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';
import { HeadStart } from './headStart';
import { newSend, type CommandEvent } from './reducer';
import { followersOf } from './queue';
import { DraftGoneError } from './records';
import { Scheduler } from './scheduler';
import { OutboxStore } from './store';
import type { OutboxPorts, Send, SendRequest } from './types';

function readText({ text, draftId }: SendRequest): string | null {
  if (draftId !== undefined && tidyLine(text ?? '') === '') return null;
  const { value, problem } = readMessageText(text ?? '');
  if (problem !== undefined) throw new Refusal('invalid', problem);
  return value;
}

/** How long an attempt gets to hear for itself what a live event has told. */
const REPLY_GRACE_MS = 1_000;

/** One account's unsent videos and texts, and the commands on them. */
export class Outbox {
  readonly store: OutboxStore;
  readonly headStart: HeadStart;
  private scheduler?: Scheduler;
  private lastCreatedAt = 0;

  constructor(private readonly ports: OutboxPorts) {
    this.store = new OutboxStore(ports);
    this.headStart = new HeadStart(ports, this.store);
  }

  /** Reads the stored sends and sends them. Returns the function that stops it. */
  start(): Unsubscribe {
    const { ports, store, headStart } = this;
    const scheduler = new Scheduler({ ports, store, headStart });
    this.scheduler = scheduler;
    const resume = (isBack: boolean): void => {
      scheduler.review();
      // Reloading also catches up on what a frozen tab was not told.
      if (isBack) void store.reload().then(() => this.wake());
    };
    const stops = [
      () => scheduler.stop(),
      () => headStart.stopAll(),
      store.changes.subscribe(scheduler.review),
      ports.device.onOnlineChange(resume),
      ports.device.onForegroundChange(resume),
      ports.otherTabs?.listen(store.hear),
    ];
    resume(true);
    return () => stops.forEach(stop => stop?.());
  }

  /** The tap on Send. Resolves once the send is on disk; one draft is queued only once. */
  send = async (request: SendRequest): Promise<Send> => {
    const { ports, store } = this;
    const { target, draftId } = request;
    const content = {
      id: draftId ?? ports.newId(),
      videoId: ports.newId(),
      createdAt: this.nextCreatedAt(),
      text: readText(request),
      target,
    };
    void this.headStart.stop(content.id);
    const sizeBytes = draftId ? await ports.files.measure(draftId) : 0;
    let refusal = null as Refusal | null;
    const send = await store.write(content.id, record => {
      if (!draftId) return { send: newSend({ ...content, clip: null }) };
      if (!record.draft) return record;
      const clip = { ...record.draft.clip, sizeBytes };
      refusal = refuseDeclaredClip(clip);
      if (refusal) return record;
      return { send: newSend({ ...content, ...record.draft.headStart, clip }) };
    });
    if (!send) throw refusal ?? new DraftGoneError();
    return send;
  };

  retry = (id: string): Promise<void> => this.command(id, { type: 'retry' });

  /** Drops the note that a canceled send had already gone. */
  dismiss = (id: string): Promise<void> =>
    this.command(id, { type: 'dismiss' });

  /** Replies queued behind a new thread go with it, having nowhere else to go. */
  cancel = async (id: string): Promise<void> => {
    for (const send of [...this.followers(id), { id }]) {
      await this.command(send.id, { type: 'cancel' });
    }
  };

  /** Turns a refused new thread, and the replies behind it, into replies to another. */
  redirect = async (id: string, threadId: string): Promise<void> => {
    const { target, state } = this.store.find(id) ?? {};
    if (target?.kind !== 'thread' || state?.status !== 'refused') return;
    for (const send of [{ id }, ...this.followers(id)]) {
      await this.command(send.id, {
        type: 'retarget',
        target: { kind: 'reply', threadId },
      });
    }
  };

  /** Sends a refused greeting again under another name. */
  rename = async (id: string, categoryName: string): Promise<void> => {
    const { target } = this.store.find(id) ?? {};
    if (target?.kind !== 'greeting') return;
    const renamed = { ...target, categoryName };
    await this.command(id, { type: 'retarget', target: renamed });
  };

  /** Cuts short the retry waits, of all sends or of those that `which` picks. */
  wake(which: (send: Send) => boolean = () => true): void {
    for (const send of this.store.storedSends()) {
      if ('retryAt' in send.state && which(send)) {
        // The store shows its own failures.
        this.command(send.id, { type: 'wake' }).catch(() => undefined);
      }
    }
  }

  /**
   * The server has news of this message or video id. A send that is still here
   * a moment later has lost its reply, and asks again.
   */
  checkOn(id: string): void {
    const matches = (send: Send): boolean =>
      [send.id, send.videoId].includes(id);
    const send = this.store.storedSends().find(matches);
    if (!send) return;
    this.wake(matches);
    this.ports.clock.after(REPLY_GRACE_MS, () => {
      this.scheduler?.interrupt(send.id);
      this.wake(matches);
    });
  }

  private async command(id: string, event: CommandEvent): Promise<void> {
    await this.store.dispatch(id, event);
  }

  private followers(id: string): Send[] {
    const opener = this.store.find(id);
    return opener ? followersOf(opener, this.store.storedSends()) : [];
  }

  /** Later than every other send, even if the device's clock was set back. */
  private nextCreatedAt(): number {
    const newest = this.store.storedSends().at(-1)?.createdAt ?? 0;
    const latest = Math.max(newest, this.lastCreatedAt);
    return (this.lastCreatedAt = Math.max(this.ports.clock.now(), latest + 1));
  }
}
