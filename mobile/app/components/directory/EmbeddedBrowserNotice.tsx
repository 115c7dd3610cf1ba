import { type ReactElement, useState } from 'react';
import type { EmbeddedBrowser } from '../../../hooks/account/useSignIn';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function EmbeddedBrowserNotice({
  browser: { leave, copyLink, link },
}: {
  browser: EmbeddedBrowser;
}): ReactElement {
  const [hint, setHint] = useState(
    "If nothing opens, choose “Open in browser” from this app's menu."
  );
  const copy = (): Promise<void> =>
    copyLink().then(
      () => setHint('Copied. Paste the link into Safari or Chrome.'),
      () => setHint(`Type this into Safari or Chrome: ${link}`)
    );
  return (
    <Notice
      tone='warning'
      title='Open this page in your browser'
      message={`Google doesn't allow sign-in inside this app. ${hint}`}
    >
      <Button compact label='Open in browser' onPress={leave} />
      <Button compact variant='secondary' label='Copy link' onPress={copy} />
    </Notice>
  );
}
