import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { resolveUrl } from '../../../utils/resolveUrl';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  /** A path from the API or a local file. Without one, initials show. */
  imageUrl?: string | null;
  size?: number;
}

function initialsOf(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Decoration: the name is always written beside it. */
export function Avatar({
  name,
  imageUrl,
  size = 40,
}: AvatarProps): ReactElement {
  const styles = useThemedStyles(avatarStyles);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {imageUrl ? (
        <Image
          source={resolveUrl(imageUrl)}
          recyclingKey={imageUrl}
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText
          variant='title'
          color='accent'
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
}

const avatarStyles = themed(({ colors, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
}));
