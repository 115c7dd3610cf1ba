import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

const CLAIM = '.claim';

// expo-camera writes here, under a name that it tells only if all goes well.
const cameraFolder = (): Directory => new Directory(Paths.cache, 'Camera');
const claimOf = (takeId: string): File =>
  new File(cameraFolder(), takeId + CLAIM);

let takeBeingFilmed: string | null = null;

/** Empties the folder, so that whatever appears there next is this take's. */
export function claimCameraFolder(takeId: string): void {
  const folder = cameraFolder();
  if (folder.exists) folder.delete();
  folder.create();
  claimOf(takeId).create();
  takeBeingFilmed = takeId;
}

export function releaseCameraFolder(takeId: string): void {
  if (claimOf(takeId).exists) cameraFolder().delete();
  if (takeBeingFilmed === takeId) takeBeingFilmed = null;
}

/** The take that was being filmed when the app last died. */
export function abandonedTakeId(): string | null {
  const folder = cameraFolder();
  if (takeBeingFilmed || !folder.exists) return null;
  const claim = folder.list().find(({ uri }) => uri.endsWith(CLAIM));
  return claim?.name.replace(CLAIM, '') ?? null;
}

/** The file of a recording that failed or died with the app, if it plays. */
export async function findStrayFootage(takeId: string): Promise<string | null> {
  if (!claimOf(takeId).exists) return null;
  const stray = cameraFolder()
    .list()
    .find(({ uri }) => !uri.endsWith(CLAIM));
  if (!stray) return null;
  const frame = await getThumbnailAsync(stray.uri).catch(() => null);
  if (!frame) return null;
  new File(frame.uri).delete();
  return stray.uri;
}
