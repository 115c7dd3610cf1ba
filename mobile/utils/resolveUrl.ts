import { serverUrl } from '../config/server';

/** Makes a path from the API absolute. Local file and blob URLs pass through. */
export function resolveUrl(url: string): string {
  return url.startsWith('/') ? `${serverUrl()}${url}` : url;
}
