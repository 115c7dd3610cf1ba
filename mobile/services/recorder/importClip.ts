import { refuseDeclaredClip } from '@voicemail/contract';
import type { OutsideClip } from '../media/outsideClip';
import { TakeFailure } from './failures';
import { withNewTake } from './takes';
import { type HeldTake, type RecorderStore, type TakeDraft } from './types';

/** Makes a take of a clip that was not filmed here, if the server would take it. */
export async function importClip(
  store: RecorderStore,
  clip: OutsideClip,
  draft: Omit<TakeDraft, 'isFinished'>,
  origin: 'picked' | 'sample'
): Promise<HeldTake> {
  try {
    const refusal = refuseDeclaredClip(clip);
    if (refusal) throw new TakeFailure(refusal.message);
    const { mimeType, source, durationSec, thumbnailUri } = clip;
    const finished = { ...draft, isFinished: true };
    return await withNewTake(store, mimeType, finished, async id => {
      await store.addToTake(id, source);
      const take = await store.updateTake(id, { durationSec, thumbnailUri });
      return { take, origin };
    });
  } finally {
    clip.cleanUp();
  }
}
