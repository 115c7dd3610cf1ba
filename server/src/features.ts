import { identify, registerAccounts } from './accounts';
import { registerCompanies } from './companies';
import { deliverWaitingSend, registerSends } from './sends';
import { registerDirectory } from './directory';
import { registerErasure } from './erasure';
import { isGreetingOnShow, registerGreetings } from './greetings';
import { publish, registerLive } from './live';
import { registerModeration } from './moderation';
import { registerNotices } from './notices';
import type { Api, Platform } from './platform';
import { registerSubscriptions } from './subscriptions';
import {
  announceVideoChange,
  followCallerChange,
  isVideoSentTo,
  registerThreads,
} from './threads';
import { registerVideos } from './videos';

/** Mounts each feature, handing it what it needs from the ones after it. */
export async function addFeatures(api: Api, platform: Platform): Promise<void> {
  registerLive(api, platform, token => identify(platform, token));
  registerAccounts(api, platform, { onContactChanged: followCallerChange });
  await registerVideos(api, platform, {
    onSettled: (tx, video) => deliverWaitingSend(platform, tx, video),
    onChanged: (tx, video) =>
      video.claimKind === 'greeting'
        ? publish(platform, tx, video.ownerUserId, { type: 'greetings' })
        : announceVideoChange(platform, tx, video.id),
    mayWatch: (viewerId, video) =>
      video.claimKind === 'greeting'
        ? isGreetingOnShow(platform, video.id)
        : isVideoSentTo(platform, viewerId, video.id),
  });
  await registerCompanies(api, platform);
  registerSubscriptions(api, platform);
  registerGreetings(api, platform);
  registerThreads(api, platform);
  registerModeration(api, platform);
  registerSends(api, platform);
  await registerNotices(api, platform);
  registerDirectory(api, platform);
  registerErasure(api, platform);
}
