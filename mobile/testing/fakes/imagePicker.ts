// expo-image-picker: it copies into the cache, and gives lengths in milliseconds.
import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { Platform } from 'react-native';
import { phoneDisk } from './fileSystem';

export const VideoExportPreset = { Passthrough: 0, H264_960x540: 5 };
export const UIImagePickerPreferredAssetRepresentationMode = {
  Compatible: 'compatible',
};

interface Choice {
  path: string;
  durationMs?: number | null;
  /** An iPhone keeps only a thumbnail of it. */
  isInCloud?: boolean;
}

export const phoneGallery = {
  /** What the user picks next. Null is backing out. */
  choice: null as Choice | Error | null,
  /** What the app last asked iOS to convert to. */
  exportPreset: undefined as number | undefined,
};
beforeEach(() => {
  phoneGallery.choice = null;
});

export async function launchImageLibraryAsync(options: any = {}) {
  const { choice } = phoneGallery;
  phoneGallery.exportPreset = options.videoExportPreset;
  if (choice === null) return { canceled: true, assets: null };
  if (choice instanceof Error) throw choice;
  const converts = Platform.OS === 'ios' && Boolean(options.videoExportPreset);
  if (Platform.OS === 'ios' && choice.isInCloud && !converts) {
    throw new Error('The operation failed. (PHPhotosErrorDomain error 3164.)');
  }
  const copy = (extension: string) =>
    phoneDisk.putInCache(
      choice.path,
      `ImagePicker/${randomUUID()}${extension}`
    );
  // The copy that a conversion reads from stays behind.
  if (converts) copy('.mov');
  const uri = copy(converts ? '.mp4' : extname(choice.path));
  return {
    canceled: false,
    assets: [{ uri, duration: choice.durationMs ?? null }],
  };
}
