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

/** Safari reads a blob's URL only once the user has agreed to the download. */
const DOWNLOAD_QUESTION_MS = 60_000;

/**
 * Saves or shares a clip on this device, or a video by its `downloadUrl`. It
 * tells the user if it can't.
 */
export async function saveVideo(
  source: Pick<LocalClip, 'id' | 'mimeType'> | string,
  label: VideoLabel
): Promise<void> {
  try {
    if (typeof source === 'string') {
      await saveFile(resolveUrl(source), videoFileName(label));
    } else {
      const { uri, release } = await openClipPlayback(source);
      setTimeout(release, DOWNLOAD_QUESTION_MS);
      await saveFile(uri, videoFileName(label, source.mimeType));
    }
  } catch {
    await tell({
      title: "Couldn't save the video",
      message:
        'Check your connection and this device’s free storage, then try again.',
    });
  }
}
