import type { EmbeddedBrowser } from './embeddedBrowser';
import { peekPendingLink } from './pendingLink';

// Apps that name themselves, and `wv`, which marks any of Android's web views.
const EMBEDDED =
  /Instagram|FBAN|FBAV|FB_IAB|musical_ly|BytedanceWebview|Snapchat|LinkedInApp|; wv\)/;

export function findEmbeddedBrowser(): EmbeddedBrowser | null {
  const { userAgent } = navigator;
  if (!EMBEDDED.test(userAgent)) return null;
  const { origin, host, protocol } = window.location;
  const path = peekPendingLink() ?? '/';
  const link = origin + path;
  const outside = userAgent.includes('Android')
    ? `intent://${host}${path}#Intent;scheme=${protocol.slice(0, -1)};end`
    : `x-safari-${link}`;
  return {
    link,
    leave: () => window.location.assign(outside),
    copyLink: async () => navigator.clipboard.writeText(link),
  };
}
