import type { CompanyPreview } from '@voicemail/contract';

// Only a browser starts from the server's HTML, and has a title to keep.

/** The company that came with the page: null if there is none by that slug. */
export function previewInPage(
  _slug: string
): CompanyPreview | null | undefined {
  return undefined;
}

export function setPageTitle(_title?: string): void {}
