import { APP_SCHEME, tidyLinkPath } from '@voicemail/contract';
import { serverUrl } from '../../config/server';

/** The path of a link to a company or a thread, or null for any other URL. */
export function appLinkPath(url: string): string | null {
  const prefix = [`${APP_SCHEME}://`, `${serverUrl()}/`].find(start =>
    url.toLowerCase().startsWith(start)
  );
  return prefix ? tidyLinkPath(url.slice(prefix.length)) : null;
}
