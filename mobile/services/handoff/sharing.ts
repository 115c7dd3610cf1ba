import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** `copied` where there is no share sheet, as in most desktop browsers. */
export type ShareOutcome = 'offered' | 'copied';

export async function shareText(text: string): Promise<ShareOutcome> {
  // Android drops `url`, so a link travels in the message.
  await Share.share({ message: text });
  return 'offered';
}

/**
 * Offers a local or remote file to other apps and to "Save". The share sheet
 * takes only a local file, and shows its name, so it gets a copy.
 */
export async function saveFile(
  uri: string,
  fileName: string,
  releaseUri?: () => void
): Promise<void> {
  // Android's sheet closes before the chosen app has read the file, so each
  // copy stays until the next one.
  const folder = new Directory(Paths.cache, 'Shared');
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, fileName);
  if (uri.startsWith('file:')) new File(uri).copy(copy);
  else await File.downloadFileAsync(uri, copy);
  releaseUri?.();
  await shareAsync(copy.uri);
}
