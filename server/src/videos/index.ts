import type { Api, Platform } from '../platform';
import { startErasing } from './erasing';
import type { VideoHooks } from './hooks';
import { addMediaRoutes } from './playback/routes';
import { startChecking } from './processing/checkVideo';
import { startProcessing } from './processing/processVideo';
import { addUploadRoutes } from './upload/routes';

export { eraseVideos, eraseVideosOf } from './erasing';
export { filesOf, listVideoFiles, type VideoFile } from './files';
export type { VideoHooks } from './hooks';
export { durationSecOf, posterUrlOf, presentVideo } from './present';
export { claimVideo, lockOwnVideo } from './records';
export { forgetParts } from './upload/original';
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
