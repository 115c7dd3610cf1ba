import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { resolveUrl } from '../../../utils/resolveUrl';

type PosterImageProps = { url: string } & Pick<
  ImageProps,
  'contentFit' | 'blurRadius' | 'onLoad' | 'onError'
>;

/** Fills its parent. It is cached by path, which outlives each signature. */
export function PosterImage({ url, ...look }: PosterImageProps): ReactElement {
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
