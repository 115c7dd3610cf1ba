import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareOutcome } from './types';

export async function shareText(text: string): Promise<ShareOutcome> {
  // Android drops `url`, so a link travels in the message.
  await Share.share({ message: text });
  return 'offered';
}

/** The share sheet takes local files only, so the image is fetched first. */
export async function sharePng(url: string, fileName: string): Promise<void> {
  const file = await File.downloadFileAsync(
    url,
    new File(Paths.cache, fileName),
    { idempotent: true }
  );
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
