export const APP_SCHEME = 'videovoicemail';

/** Every path of the web app is `/` or starts with one of these. */
export const WEB_APP_PREFIXES = ['/c/', '/t/', '/app/'] as const;

/** Where Google sends an Android phone after sign-in. It opens only our app. */
export const ANDROID_SIGN_IN_PATH = '/android/signed-in';

/** Starts a nonce that is the SHA-256, in hex, of a secret that the app keeps. */
export const HASHED_NONCE_MARK = 'sha256.';

export function companyPath(slug: string): string {
  return `/c/${encodeURIComponent(slug)}`;
}

/** Names the greeting by id, so that the link survives a rename. */
export function categoryPath(slug: string, greetingId: string): string {
  return `${companyPath(slug)}/${greetingId}`;
}

export function threadPath(threadId: string): string {
  return `/t/${threadId}`;
}
