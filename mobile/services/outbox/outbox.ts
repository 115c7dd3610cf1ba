import {
  readMessageText,
  Refusal,
  refuseDeclaredClip,
  tidyLine,
} from '@voicemail/contract';
import type { Unsubscribe } from '../../utils/signal';
import { TakeGoneError } from '../media/takeStore';
import { Courier } from './courier';
import { Ledger } from './ledger';
import { newItem, type CommandEvent } from './machine';
import type { OutboxPorts, TabMessage } from './ports';
import { UploadProgress } from './progress';
import { followersOf } from './queue';
import { Runner } from './runner';
import type { OutboxItem, SendRequest } from './types';

function readText({ text, takeId }: SendRequest): string | null {
  if (takeId !== undefined && tidyLine(text ?? '') === '') return null;
  const { value, problem } = readMessageText(text ?? '');
  if (problem !== undefined) throw new Refusal('invalid', problem);
  return value;
}

/** One account's unsent videos and texts, and the commands on them. */
export class Outbox {
  readonly ledger: Ledger;
  readonly progress = new UploadProgress();
  private lastCreatedAt = 0;

  constructor(private readonly ports: OutboxPorts) {
    this.ledger = new Ledger(ports);
  }

  /** Reads the stored items and sends them. Returns the function that stops it. */
  start(): Unsubscribe {
    const { ports, ledger } = this;
    const courier = new Courier(ports, ledger, this.progress);
    const runner = new Runner(ports, ledger, courier);
    const resume = (isBack: boolean): void => {
      runner.review();
      // Reloading also catches up on what a frozen tab was not told.
      if (isBack) ledger.reload().then(() => this.wake(), ignoreReported);
    };
    const stops = [
      () => runner.stop(),
      ledger.changes.subscribe(runner.review),
      ports.device.onOnlineChange(resume),
      ports.device.onForegroundChange(resume),
      ports.otherTabs?.listen(message => this.hear(message)),
    ];
    resume(true);
    return () => stops.forEach(stop => stop?.());
  }

  /** Resolves once the send is on disk. Sending one take twice queues it once. */
  send = async (request: SendRequest): Promise<OutboxItem> => {
    const { ports, ledger } = this;
    const { target, takeId } = request;
    const content = {
      id: takeId ?? ports.newId(),
      videoId: ports.newId(),
      createdAt: this.nextCreatedAt(),
      text: readText(request),
      target,
    };
    const sizeBytes = takeId ? await ports.files.measure(takeId) : 0;
    let refusal = null as Refusal | null;
    const item = await ledger.write(content.id, record => {
      if (!takeId) return { item: newItem({ ...content, clip: null }) };
      if (!record?.take) return record;
      const clip = { ...record.take.clip, sizeBytes };
      refusal = refuseDeclaredClip(clip);
      return refusal ? record : { item: newItem({ ...content, clip }) };
    });
    if (!item) throw refusal ?? new TakeGoneError();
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
    const { target, state } = this.ledger.find(id) ?? {};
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
    const { target } = this.ledger.find(id) ?? {};
    if (target?.kind !== 'greeting') return;
    await this.command(id, {
      type: 'retarget',
      target: { ...target, categoryName },
    });
  };

  /** Cuts short the retry waits, of all items or of those that `which` picks. */
  wake(which: (item: OutboxItem) => boolean = () => true): void {
    for (const item of this.ledger.storedItems()) {
      if ('retryAt' in item.state && which(item)) {
        this.command(item.id, { type: 'wake' }).catch(ignoreReported);
      }
    }
  }

  private async command(id: string, event: CommandEvent): Promise<void> {
    await this.ledger.apply(id, event);
  }

  private followers(id: string): OutboxItem[] {
    const opener = this.ledger.find(id);
    return opener ? followersOf(opener, this.ledger.storedItems()) : [];
  }

  /** Later than every other item, even if the device's clock was set back. */
  private nextCreatedAt(): number {
    const newest = this.ledger.storedItems().at(-1)?.createdAt ?? 0;
    this.lastCreatedAt = Math.max(
      this.ports.clock.now(),
      newest + 1,
      this.lastCreatedAt + 1
    );
    return this.lastCreatedAt;
  }

  private hear(message: TabMessage): void {
    if (message.type === 'changed') this.ledger.reload().catch(ignoreReported);
    else if (message.type === 'progress') {
      this.progress.set(message.id, message.percent);
    } else {
      const cached = this.ports.onDelivered(message.delivery);
      void this.ledger.linger(message.item, cached);
    }
  }
}

/** The ledger shows its own storage failures, as the snapshot's `problem`. */
function ignoreReported(): void {}
