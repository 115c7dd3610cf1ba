/** Another app's own browser, in which Google refuses to sign anyone in. */
export interface EmbeddedBrowser {
  /** Opens this page in the phone's real browser, where the app allows it. */
  leave: () => void;
  copyLink: () => Promise<void>;
  link: string;
}

export function findEmbeddedBrowser(): EmbeddedBrowser | null {
  return null;
}
