import type { RecorderPurpose } from '../../constants/routes';
import type { Draft } from '../clips/clipTypes';
import type { DraftStore } from './draftStore';
import type { SendTarget } from '../outbox/types';

/** Who a video is for. A take keeps it, so that sending needs no network. */
export interface Destination {
  purpose: RecorderPurpose;
  target: SendTarget;
  /** The other party's name, or null for a greeting. */
  recipient: string | null;
  categoryName: string | null;
  prompt: string | null;
  /** Holders alone may send from the gallery. */
  isFromHolder: boolean;
}

export interface DraftDetails {
  destination: Destination;
  note: string;
  /** False while filming, and so also after a crash or a closed tab. */
  isFinished: boolean;
}

export type RecorderDraft = Draft<DraftDetails>;
export type RecorderStore = DraftStore<DraftDetails>;

/** How a take came to be. The preview explains those that the user didn't cause. */
export type DraftOrigin =
  | 'stopped'
  | 'limit'
  | 'interrupted'
  | 'diskFull'
  | 'picked'
  | 'sample'
  | 'resumed';

/** A take on screen, which no other tab is offered until it is released. */
export interface HeldDraft {
  take: RecorderDraft;
  origin: DraftOrigin;
  release: () => void;
}
