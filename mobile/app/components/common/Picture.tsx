import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { pictureKey } from '../../../utils/pictureKey';
import { resolveUrl } from '../../../utils/resolveUrl';

export interface PictureProps {
  /** A path from the API or a local file. */
  url: string;
  contentFit?: 'cover' | 'contain';
  blurRadius?: number;
  onLoad?: (event: { source: { width: number; height: number } }) => void;
  onError?: () => void;
}

/** Decoration that fills its parent. */
export function Picture({ url, ...look }: PictureProps): ReactElement {
  const key = pictureKey(url);
  return (
    <Image
      source={{ uri: resolveUrl(url), cacheKey: key }}
      recyclingKey={key}
      accessibilityLabel=''
      accessible={false}
      style={StyleSheet.absoluteFill}
      {...look}
    />
  );
}
