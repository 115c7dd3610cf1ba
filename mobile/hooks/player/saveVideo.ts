import { openClipPlayback } from '../../services/clips/clipFiles';
import type { LocalClip } from '../../services/clips/clipTypes';
import { saveFile } from '../../services/handoff/sharing';
import {
  videoFileName,
  type VideoLabel,
} from '../../services/handoff/videoFileName';
import { tell } from '../../utils/confirm';
import { resolveUrl } from '../../utils/resolveUrl';

export type { VideoLabel };
export type SavedClip = Pick<LocalClip, 'id' | 'mimeType'>;

/**
 * Saves or shares a clip on this device, or a video whose `downloadUrl`
 * `source` fetches. It tells the user if it can't.
 */
export async function saveVideo(
  source: SavedClip | (() => Promise<string>),
  label: VideoLabel
): Promise<void> {
  try {
    if (typeof source === 'function') {
      await saveFile(resolveUrl(await source()), videoFileName(label));
    } else {
      const { uri, release } = await openClipPlayback(source);
      await saveFile(uri, videoFileName(label, source.mimeType), release);
    }
  } catch {
    await tell({
      title: "Couldn't save the video",
      message:
        'Check your connection and this device’s free storage, then try again.',
    });
  }
}
