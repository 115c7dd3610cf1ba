import { createSignal } from '../../utils/signal';
import type { Send } from './types';

/** Rounds down and stops at 99: only the server's word makes it 100. */
export function percentOf(bytes: number, { clip }: Send): number {
  return clip ? Math.min(99, Math.floor((bytes * 100) / clip.sizeBytes)) : 0;
}

/** The progress of running uploads, apart from the items so that lists stay still. */
export class UploadProgress {
  /** Emits the id of the item whose whole percent changed. */
  readonly changes = createSignal<string>();
  private readonly percents = new Map<string, number>();

  of(item: Send): number {
    return this.percents.get(item.id) ?? percentOf(item.confirmedBytes, item);
  }

  /** Null ends an upload's entry. Says whether anything changed. */
  set(id: string, percent: number | null): boolean {
    if (percent === null) {
      if (!this.percents.delete(id)) return false;
    } else {
      // Bytes that a cut lost would otherwise make the bar jump back.
      if (percent <= (this.percents.get(id) ?? -1)) return false;
      this.percents.set(id, percent);
    }
    this.changes.emit(id);
    return true;
  }
}
