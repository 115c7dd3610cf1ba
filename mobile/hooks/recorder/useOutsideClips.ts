import { useEffect, useRef } from 'react';
import {
  downloadClip,
  GALLERY_OPENING_DELAY_MS,
  pickGalleryClip,
} from '../../services/recorder/gallery';
import { DraftFailure } from '../../services/recorder/failures';
import type { RecorderSession } from '../../services/recorder/recorderSession';
import type { Destination } from '../../services/recorder/types';
import { resolveUrl } from '../../utils/resolveUrl';
import { useServerInfo } from '../common/useServerInfo';

/** The ways to a take other than the camera. Null where one is not offered. */
export interface OutsideClips {
  pick: (() => Promise<void>) | null;
  takeSample: (() => Promise<void>) | null;
}

export function useOutsideClips(
  session: RecorderSession,
  destination: Destination
): OutsideClips {
  const sampleUrl = useServerInfo().data?.sampleClipUrl;

  const pick = (): Promise<void> =>
    session.bringIn(pickGalleryClip, destination, 'picked');

  const takeSample = (url: string): Promise<void> =>
    session.bringIn(
      onBusy => {
        onBusy();
        return downloadClip(resolveUrl(url)).catch(() => {
          throw new DraftFailure(
            'The sample clip could not be downloaded. Check your connection and try again.'
          );
        });
      },
      destination,
      'sample'
    );

  return {
    pick: destination.isFromHolder ? pick : null,
    takeSample: sampleUrl ? () => takeSample(sampleUrl) : null,
  };
}

/** Runs `open` once, as soon as the device can show its gallery. */
export function useGalleryOnArrival(open: () => unknown): void {
  const first = useRef(open);
  useEffect(() => {
    const timer = setTimeout(first.current, GALLERY_OPENING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
