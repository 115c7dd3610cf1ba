import { type CompanyPreview, PREVIEW_ELEMENT_ID } from '@voicemail/contract';

const sent: { slug: string; company: CompanyPreview | null } | null =
  JSON.parse(
    document.getElementById(PREVIEW_ELEMENT_ID)?.textContent ?? 'null'
  );

export function previewInPage(slug: string): CompanyPreview | null | undefined {
  return sent?.slug === slug ? sent.company : undefined;
}

/** Keeps the unread count in front. */
export function setPageTitle(title = 'Video Voicemail'): void {
  const [count = ''] = /^\(\d+\+?\) /.exec(document.title) ?? [];
  document.title = count + title;
}
