import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { resolveUrl } from '../../../utils/resolveUrl';

export interface PictureProps {
  /** A path from the API or a local file. */
  url: string;
  contentFit?: 'cover' | 'contain';
  blurRadius?: number;
  onLoad?: (event: { source: { width: number; height: number } }) => void;
  onError?: () => void;
}

/** Decoration that fills its parent. It is cached by path, which outlives each signature. */
export function Picture({ url, ...look }: PictureProps): ReactElement {
  const uri = resolveUrl(url);
  const [path] = uri.split('?');
  return (
    <Image
      source={{ uri, cacheKey: path }}
      recyclingKey={path}
      accessibilityLabel=''
      accessible={false}
      style={StyleSheet.absoluteFill}
      {...look}
    />
  );
}
