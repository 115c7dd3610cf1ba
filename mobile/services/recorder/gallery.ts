import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { readClipFacts } from './clipFacts';
import { GalleryFailure, knownSeconds, type OutsideClip } from './outsideClip';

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

function failureOf(error: unknown): GalleryFailure {
  const said = error instanceof Error ? error.message : String(error);
  const [, cause] = CAUSES.find(([pattern]) => pattern.test(said)) ?? [];
  return new GalleryFailure(cause ?? `The gallery could not be read: ${said}`);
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
  onBusy: () => void
): Promise<OutsideClip | null> {
  // The picker converts the video before it answers.
  onBusy();
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // The default hands over originals, and fails for those kept in iCloud.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  }).catch((error: unknown) => {
    removePickerCopies();
    throw failureOf(error);
  });
  const asset = assets?.[0];
  if (!asset) return null;
  const durationMs = asset.duration ?? 0;
  return describeFile(new File(asset.uri), knownSeconds(durationMs / 1000));
}

export async function downloadClip(url: string): Promise<OutsideClip> {
  const destination = new File(Paths.cache, 'sample.mp4');
  await File.downloadFileAsync(url, destination, { idempotent: true });
  return describeFile(destination, null);
}
