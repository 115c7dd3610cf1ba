import { type ReactElement, useState } from 'react';
import { pictureKey } from '../../../utils/pictureKey';
import { resolveUrl } from '../../../utils/resolveUrl';
import type { PictureProps } from './Picture';

/** A browser caches and fits pictures itself, which spares it expo-image's 11 KB. */
export function Picture({
  url,
  contentFit = 'cover',
  blurRadius,
  onLoad,
  onError,
}: PictureProps): ReactElement {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  return (
    <img
      // A recycled row must not show the last row's picture while its own loads.
      key={pictureKey(url)}
      src={resolveUrl(url)}
      alt=''
      draggable={false}
      onLoad={({ currentTarget: { naturalWidth, naturalHeight } }) =>
        onLoad?.({ source: { width: naturalWidth, height: naturalHeight } })
      }
      onError={() => {
        setBrokenUrl(url);
        onError?.();
      }}
      style={{
        // Or the browser would draw its sign for a broken picture.
        opacity: url === brokenUrl ? 0 : 1,
        position: 'absolute',
        width: '100%',
        height: '100%',
        top: 0,
        left: 0,
        objectFit: contentFit,
        filter: blurRadius ? `blur(${blurRadius}px)` : undefined,
      }}
    />
  );
}
