export const APP_SCHEME = 'videovoicemail';

/** Every path of the web app is `/` or starts with one of these. */
export const WEB_APP_PREFIXES = ['/c/', '/t/', '/app/'] as const;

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
