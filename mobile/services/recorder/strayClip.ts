import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

const CLAIM = '.claim';

// expo-camera writes here, under a name that it tells only if all goes well.
const cameraFolder = (): Directory => new Directory(Paths.cache, 'Camera');
const claimOf = (draftId: string): File =>
  new File(cameraFolder(), draftId + CLAIM);

let draftBeingFilmed: string | null = null;

export async function freeDiskBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}

/** Empties the folder, so that whatever appears there next is this draft's. */
export function claimCameraFolder(draftId: string): void {
  const folder = cameraFolder();
  if (folder.exists) folder.delete();
  folder.create();
  claimOf(draftId).create();
  draftBeingFilmed = draftId;
}

export function releaseCameraFolder(draftId: string): void {
  if (claimOf(draftId).exists) cameraFolder().delete();
  if (draftBeingFilmed === draftId) draftBeingFilmed = null;
}

/** The draft that was being filmed when the app last died. */
export function abandonedDraftId(): string | null {
  const folder = cameraFolder();
  if (draftBeingFilmed || !folder.exists) return null;
  const claim = folder.list().find(({ uri }) => uri.endsWith(CLAIM));
  return claim?.name.replace(CLAIM, '') ?? null;
}

/** The file of a recording that failed or died with the app, if it plays. */
export async function findStrayClip(draftId: string): Promise<string | null> {
  if (!claimOf(draftId).exists) return null;
  const stray = cameraFolder()
    .list()
    .find(({ uri }) => !uri.endsWith(CLAIM));
  if (!stray) return null;
  const frame = await getThumbnailAsync(stray.uri).catch(() => null);
  if (!frame) return null;
  new File(frame.uri).delete();
  return stray.uri;
}
