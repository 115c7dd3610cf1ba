import { createSignal, type Unsubscribe } from '../../utils/signal';
import type { Camcorder } from './camera/types';
import type { OutsideClip } from './outsideClip';
import { describeDraftFailure } from './failures';
import { importClip } from './importClip';
import { type Recording, startRecording } from './recording';
import { resumeDraft } from './drafts';
import type {
  Destination,
  HeldDraft,
  RecorderStore,
  RecorderDraft,
  DraftOrigin,
} from './types';

export type Stage =
  /** Looks for an unsent take first. */
  | { name: 'opening' }
  | { name: 'framing'; failure: string | null }
  /** `startedAt` is null until the camera rolls, and again once it has stopped. */
  | { name: 'filming'; startedAt: number | null }
  | { name: 'importing' }
  | { name: 'review'; take: RecorderDraft; origin: DraftOrigin };

export type FetchClip = (onBusy: () => void) => Promise<OutsideClip | null>;

/** One visit to the Recorder. Whatever it still has when closed is offered again. */
export interface RecorderSession {
  getStage: () => Stage;
  subscribe: (listener: () => void) => Unsubscribe;
  open: (purposeKey: string) => Promise<void>;
  close: () => void;
  film: (camcorder: Camcorder, destination: Destination) => Promise<void>;
  stop: (reason: 'stopped' | 'interrupted') => void;
  bringIn: (
    fetchClip: FetchClip,
    destination: Destination,
    origin: 'picked' | 'sample'
  ) => Promise<void>;
  /** Changes the take's note or destination, on screen at once and then on disk. */
  amend: (changes: { note?: string; destination?: Destination }) => void;
  discard: () => Promise<void>;
}

export function createRecorderSession(store: RecorderStore): RecorderSession {
  const changed = createSignal();
  let stage: Stage = { name: 'opening' };
  let recording: Recording | null = null;
  let release: (() => void) | null = null;
  let saving: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  // A retake keeps what was typed.
  let note = '';

  function show(next: Stage): void {
    stage = next;
    changed.emit();
  }

  function letGo(): void {
    void saving.then(release);
    release = null;
  }

  async function review(coming: Promise<HeldDraft | null>): Promise<void> {
    try {
      const held = await coming;
      if (!held) return show({ name: 'framing', failure: null });
      release = held.release;
      note = held.take.draft.note;
      if (isClosed) letGo();
      show({ name: 'review', take: held.take, origin: held.origin });
    } catch (error) {
      show({ name: 'framing', failure: describeDraftFailure(error) });
    }
  }

  function stop(reason: 'stopped' | 'interrupted'): void {
    recording?.stop(reason);
  }

  return {
    getStage: () => stage,
    subscribe: changed.subscribe,
    open: purposeKey => review(resumeDraft(store, purposeKey)),
    stop,

    close() {
      isClosed = true;
      stop('interrupted');
      letGo();
    },

    async film(camcorder, destination) {
      if (stage.name !== 'framing') return;
      const onRolling = (startedAt: number | null): void =>
        show({ name: 'filming', startedAt });
      onRolling(null);
      recording = startRecording({
        store,
        camcorder,
        destination,
        note,
        onRolling,
      });
      await review(recording.finished);
      recording = null;
    },

    async bringIn(fetchClip, destination, origin) {
      const isFree = (): boolean => stage.name === 'framing';
      if (!isFree()) return;
      // A browser may never say that its chooser was dismissed, so the screen
      // stays usable until there is a file.
      let isMine = false;
      const onBusy = (): void => {
        isMine = isFree();
        if (isMine) show({ name: 'importing' });
      };
      const fetching = fetchClip(onBusy);
      const clip = await fetching.catch(() => undefined);
      if (!isMine && !isFree()) return clip?.cleanUp();
      await review(
        fetching.then(
          found =>
            found && importClip(store, found, { destination, note }, origin)
        )
      );
    },

    amend(changes) {
      if (stage.name !== 'review') return;
      const draft = { ...stage.take.draft, ...changes };
      const { id } = stage.take;
      note = draft.note;
      show({ ...stage, take: { ...stage.take, draft } });
      // Of keystrokes that come faster than the disk, only the last is written.
      const isLatest = (): boolean =>
        stage.name === 'review' && stage.take.draft === draft;
      saving = saving
        .then(() => (isLatest() ? store.updateDraft(id, { draft }) : null))
        .catch(() => {});
    },

    async discard() {
      if (stage.name !== 'review') return;
      const discarding = store.discardDraft(stage.take.id).finally(letGo);
      await review(discarding.then(() => null));
    },
  };
}
