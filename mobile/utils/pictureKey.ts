/** What names a picture. The rest of a media URL is a signature, which changes each hour. */
export function pictureKey(url: string): string {
  return /\/media(\/[^/]+){3}/.exec(url)?.[0] ?? url;
}
