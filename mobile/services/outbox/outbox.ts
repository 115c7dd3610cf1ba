import {
  readMessageText,
  Refusal,
  refuseDeclaredClip,
  tidyLine,
} from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';
import { DraftGoneError } from '../recorder/draftStore';
import { Courier } from './courier';
import { OutboxStore } from './store';
import { newSend, type CommandEvent } from './reducer';
import type { OutboxPorts, TabMessage } from './ports';
import { UploadProgress } from './progress';
import { followersOf } from './queue';
import { Scheduler } from './scheduler';
import type { Send, SendRequest } from './types';

function readText({ text, draftId }: SendRequest): string | null {
  if (draftId !== undefined && tidyLine(text ?? '') === '') return null;
  const { value, problem } = readMessageText(text ?? '');
  if (problem !== undefined) throw new Refusal('invalid', problem);
  return value;
}

/** One account's unsent videos and texts, and the commands on them. */
export class Outbox {
  readonly store: OutboxStore;
  readonly progress = new UploadProgress();
  private lastCreatedAt = 0;

  constructor(private readonly ports: OutboxPorts) {
    this.store = new OutboxStore(ports);
  }

  /** Reads the stored items and sends them. Returns the function that stops it. */
  start(): Unsubscribe {
    const { ports, store } = this;
    const courier = new Courier(ports, store, this.progress);
    const scheduler = new Scheduler(ports, store, courier);
    const resume = (isBack: boolean): void => {
      scheduler.review();
      // Reloading also catches up on what a frozen tab was not told.
      if (isBack) store.reload().then(() => this.wake(), ignoreReported);
    };
    const stops = [
      () => scheduler.stop(),
      store.changes.subscribe(scheduler.review),
      ports.device.onOnlineChange(resume),
      ports.device.onForegroundChange(resume),
      ports.otherTabs?.listen(message => this.hear(message)),
    ];
    resume(true);
    return () => stops.forEach(stop => stop?.());
  }

  /** Resolves once the send is on disk. Sending one take twice queues it once. */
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
    const sizeBytes = draftId ? await ports.files.measure(draftId) : 0;
    let refusal = null as Refusal | null;
    const item = await store.write(content.id, record => {
      if (!draftId) return { item: newSend({ ...content, clip: null }) };
      if (!record?.take) return record;
      const clip = { ...record.take.clip, sizeBytes };
      refusal = refuseDeclaredClip(clip);
      return refusal ? record : { item: newSend({ ...content, clip }) };
    });
    if (!item) throw refusal ?? new DraftGoneError();
    return item;
  };

  retry = (id: string): Promise<void> => this.command(id, { type: 'retry' });

  /** Drops the note that a canceled send had already gone. */
  dismiss = (id: string): Promise<void> =>
    this.command(id, { type: 'dismiss' });

  /** Replies queued behind a new thread go with it, having nowhere else to go. */
  cancel = async (id: string): Promise<void> => {
    for (const item of [...this.followers(id), { id }]) {
      await this.command(item.id, { type: 'cancel' });
    }
  };

  /** Turns a refused new thread, and the replies behind it, into replies to another. */
  redirect = async (id: string, threadId: string): Promise<void> => {
    const { target, state } = this.store.find(id) ?? {};
    if (target?.kind !== 'thread' || state?.status !== 'refused') return;
    for (const item of [{ id }, ...this.followers(id)]) {
      await this.command(item.id, {
        type: 'retarget',
        target: { kind: 'reply', threadId },
      });
    }
  };

  /** Sends a refused greeting again under another name. */
  rename = async (id: string, categoryName: string): Promise<void> => {
    const { target } = this.store.find(id) ?? {};
    if (target?.kind !== 'greeting') return;
    await this.command(id, {
      type: 'retarget',
      target: { ...target, categoryName },
    });
  };

  /** Cuts short the retry waits, of all items or of those that `which` picks. */
  wake(which: (item: Send) => boolean = () => true): void {
    for (const item of this.store.storedSends()) {
      if ('retryAt' in item.state && which(item)) {
        this.command(item.id, { type: 'wake' }).catch(ignoreReported);
      }
    }
  }

  private async command(id: string, event: CommandEvent): Promise<void> {
    await this.store.apply(id, event);
  }

  private followers(id: string): Send[] {
    const opener = this.store.find(id);
    return opener ? followersOf(opener, this.store.storedSends()) : [];
  }

  /** Later than every other item, even if the device's clock was set back. */
  private nextCreatedAt(): number {
    const newest = this.store.storedSends().at(-1)?.createdAt ?? 0;
    this.lastCreatedAt = Math.max(
      this.ports.clock.now(),
      newest + 1,
      this.lastCreatedAt + 1
    );
    return this.lastCreatedAt;
  }

  private hear(message: TabMessage): void {
    if (message.type === 'changed') this.store.reload().catch(ignoreReported);
    else if (message.type === 'progress') {
      this.progress.set(message.id, message.percent);
    } else {
      const cached = this.ports.onDelivered(message.delivery);
      void this.store.linger(message.item, cached);
    }
  }
}

/** The ledger shows its own storage failures, as the snapshot's `problem`. */
function ignoreReported(): void {}
