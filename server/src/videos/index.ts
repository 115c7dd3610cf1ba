import type { Api, Platform } from '../platform';
import { startErasing } from './erasing';
import { addMediaRoutes } from './playback/routes';
import { startChecking } from './processing/checkVideo';
import { startProcessing } from './processing/processVideo';
import type { VideoHooks } from './records';
import { addUploadRoutes } from './upload/routes';

export { eraseVideos, eraseVideosOf } from './erasing';
export { listVideoFiles } from './files';
export { durationSecOf, posterUrlOf, presentVideo } from './playback/present';
export { claimVideo, lockOwnVideo } from './records';
export { videos, type VideoRow } from './tables';

export async function registerVideos(
  api: Api,
  platform: Platform,
  hooks: VideoHooks
): Promise<void> {
  await addUploadRoutes(api, platform);
  addMediaRoutes(api, platform, hooks);
  startProcessing(platform, hooks);
  startChecking(platform, hooks);
  startErasing(platform);
}
