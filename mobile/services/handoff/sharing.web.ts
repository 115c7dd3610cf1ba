import type { ShareOutcome } from './sharing';

/** Safari reads a blob's URL only once the user has agreed to the download. */
const DOWNLOAD_QUESTION_MS = 60_000;

export async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasDismissed = error instanceof Error && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
  return 'offered';
}

/** Downloads a URL of this origin, or a blob's. */
export async function saveFile(
  uri: string,
  fileName: string,
  releaseUri?: () => void
): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
  if (releaseUri) setTimeout(releaseUri, DOWNLOAD_QUESTION_MS);
}
