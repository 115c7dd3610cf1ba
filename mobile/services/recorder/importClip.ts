import { refuseDeclaredClip } from '@voicemail/contract';
import type { OutsideClip } from './outsideClip';
import { DraftFailure } from './failures';
import { withNewDraft } from './drafts';
import { type HeldDraft, type RecorderStore, type DraftDetails } from './types';

/** Makes a take of a clip that was not filmed here, if the server would take it. */
export async function importClip(
  store: RecorderStore,
  clip: OutsideClip,
  draft: Omit<DraftDetails, 'isFinished'>,
  origin: 'picked' | 'sample'
): Promise<HeldDraft> {
  try {
    const refusal = refuseDeclaredClip(clip);
    if (refusal) throw new DraftFailure(refusal.message);
    const { mimeType, source, durationSec, thumbnailUri } = clip;
    const finished = { ...draft, isFinished: true };
    return await withNewDraft(store, mimeType, finished, async id => {
      await store.addToDraft(id, source);
      const take = await store.updateDraft(id, { durationSec, thumbnailUri });
      return { take, origin };
    });
  } finally {
    clip.cleanUp();
  }
}
