import { useEffect, useRef } from 'react';
import {
  downloadClip,
  GALLERY_OPENING_DELAY_MS,
  pickGalleryClip,
} from '../../services/recorder/gallery';
import { DraftFailure } from '../../services/recorder/drafts';
import type { RecorderSession } from '../../services/recorder/recorderSession';
import type { Destination } from '../../services/recorder/destinations';
import { resolveUrl } from '../../utils/resolveUrl';
import { useServerInfo } from '../common/useServerInfo';

/** The ways to a draft other than the Recorder's camera. Null where one is not offered. */
export interface OutsideClips {
  pick: (() => Promise<void>) | null;
  /** The device's own camera app, for a browser that can't record. */
  capture: () => Promise<void>;
  fetchSample: (() => Promise<void>) | null;
}

export function useOutsideClips(
  session: RecorderSession,
  destination: Destination
): OutsideClips {
  const sampleUrl = useServerInfo().data?.sampleClipUrl;

  const pick = (): Promise<void> =>
    session.importClip(pickGalleryClip, destination, 'picked');

  const facing = destination.isFromHolder ? 'front' : 'back';
  const capture = (): Promise<void> =>
    session.importClip(
      onBusy => pickGalleryClip(onBusy, facing),
      destination,
      'captured'
    );

  const fetchSample = (url: string): Promise<void> =>
    session.importClip(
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
    capture,
    fetchSample: sampleUrl ? () => fetchSample(sampleUrl) : null,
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
