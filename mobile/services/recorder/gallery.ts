import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { readClipFacts } from '../clips/clipFiles';
import type { ClipFacts, ClipSource } from '../clips/clipTypes';
import type { Facing } from './cameraTypes';
import { DraftFailure } from './drafts';

/** A clip from the gallery or the camera app, or the demo's sample. */
export interface OutsideClip extends ClipFacts {
  source: ClipSource;
  mimeType: string;
  sizeBytes: number;
  /** Removes the copies that were made on the way here. */
  cleanUp: () => void;
}

/** iOS drops a picker that is asked for while a screen is still sliding in. */
export const GALLERY_OPENING_DELAY_MS = 600;

const CAUSES: [RegExp, string][] = [
  [
    /space|ENOSPC|write/i,
    'There is not enough storage on this phone to copy that video. Free up some space, then try again.',
  ],
  [
    /3164|icloud|network|could not be picked|read picked video/i,
    'That video could not be downloaded from iCloud. Check your connection, or open it in Photos first, then try again.',
  ],
  [
    /permission/i,
    'This app may not read your videos. Allow access to photos in Settings, then try again.',
  ],
  [
    /metadata|transcode|video size/i,
    'That video is damaged, or in a format that this phone cannot read.',
  ],
];

function failureOf(error: unknown): DraftFailure {
  const said = error instanceof Error ? error.message : String(error);
  const [, cause] = CAUSES.find(([pattern]) => pattern.test(said)) ?? [];
  return new DraftFailure(cause ?? `The gallery could not be read: ${said}`);
}

// iOS leaves its full-size copy here too, beside the one that it hands over.
function removePickerCopies(): void {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  if (folder.exists) folder.delete();
}

async function describeFile(
  file: File,
  durationSec: number | null
): Promise<OutsideClip> {
  const { thumbnailUri } = await readClipFacts(file.uri);
  return {
    source: file.uri,
    mimeType: file.extension === '.mov' ? 'video/quicktime' : 'video/mp4',
    sizeBytes: file.size,
    durationSec,
    thumbnailUri,
    cleanUp: () => {
      removePickerCopies();
      if (file.exists) file.delete();
      const thumbnail = thumbnailUri ? new File(thumbnailUri) : null;
      if (thumbnail?.exists) thumbnail.delete();
    },
  };
}

/** Null when the user backs out. `onBusy` marks the start of a long wait. */
export async function pickGalleryClip(
  onBusy: () => void,
  // Phones always have the Recorder's own camera.
  _capture?: Facing
): Promise<OutsideClip | null> {
  // The picker converts the video before it answers.
  onBusy();
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // The default hands over originals, and fails for those kept in iCloud.
    // The 720p preset writes more than the 8 Mbit/s that the server copies.
    videoExportPreset: VideoExportPreset.H264_960x540,
  }).catch((error: unknown) => {
    removePickerCopies();
    throw failureOf(error);
  });
  const asset = assets?.[0];
  if (!asset) return null;
  // Devices write "unknown" as null, zero or NaN.
  const durationSec = (asset.duration ?? 0) / 1000 || null;
  return describeFile(new File(asset.uri), durationSec);
}

export async function downloadClip(url: string): Promise<OutsideClip> {
  const destination = new File(Paths.cache, 'sample.mp4');
  await File.downloadFileAsync(url, destination, { idempotent: true });
  return describeFile(destination, null);
}
