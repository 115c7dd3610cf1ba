import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { deviceLocks } from '../storage/locks';

const CLAIM = '.claim';

// expo-camera writes here, under a name that it tells only if all goes well.
const cameraFolder = (): Directory => new Directory(Paths.cache, 'Camera');
const claimOf = (draftId: string): File =>
  new File(cameraFolder(), draftId + CLAIM);

let draftBeingFilmed: string | null = null;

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

/** A phone that killed the app mid-recording may have left a playable file. */
export function adoptStrayClip(
  isOwn: (draftId: string) => Promise<boolean>,
  add: (draftId: string, uri: string) => Promise<void>
): Promise<void> {
  // One at a time: a second mover would delete the file that the first put in.
  return deviceLocks.request('strayClip', async () => {
    const folder = cameraFolder();
    if (draftBeingFilmed || !folder.exists) return;
    const claim = folder.list().find(({ uri }) => uri.endsWith(CLAIM));
    const draftId = claim?.name.replace(CLAIM, '');
    if (!draftId || !(await isOwn(draftId))) return;
    const stray = await findStrayClip(draftId);
    if (stray) await add(draftId, stray);
    releaseCameraFolder(draftId);
  });
}
