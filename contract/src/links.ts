import { slugify } from './fields';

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

/** The id of the element in which a company's HTML hands its data to the app. */
export const PREVIEW_ELEMENT_ID = 'company-preview';

/** The words of a company's link, which the server draws and then the app. */
export const LINK_WORDS = {
  notFound: 'Company not found',
  notFoundHint: 'Check the link with the business, or search for it by name.',
  invitation: (companyName: string): string =>
    `Show ${companyName} the job in a video, and get their answer here.`,
} as const;

/** A wordmark gets a wide plate above the name, where any other logo sits beside it. */
export function wordmarkAspect(logo: {
  logoUrl: string | null;
  logoAspect?: number;
}): number | undefined {
  const { logoUrl, logoAspect = 1 } = logo;
  return logoUrl && logoAspect > 1.5 ? Math.min(logoAspect, 3) : undefined;
}

export interface CompanyLink {
  slug: string;
  greetingId?: string;
}

function decodeLeniently(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** Links get passed on in other letter case, and with punctuation or tracking added. */
function segmentsOf(path: string): string[] {
  return path
    .replace(/[?#&].*/s, '')
    .split('/')
    .map(segment => slugify(decodeLeniently(segment)))
    .filter(Boolean);
}

export function readCompanyLink(path: string): CompanyLink | null {
  const [kind, slug, greetingId] = segmentsOf(path);
  return kind === 'c' && slug ? { slug, greetingId } : null;
}

/** The path of a link to a company or a thread as we write it, or null for any other. */
export function tidyLinkPath(path: string): string | null {
  const [kind, subject, greetingId] = segmentsOf(path);
  if (!subject) return null;
  if (kind === 't') return threadPath(subject);
  if (kind !== 'c') return null;
  return greetingId ? categoryPath(subject, greetingId) : companyPath(subject);
}
