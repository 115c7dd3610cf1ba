import { initialsOf } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Picture } from './Picture';

interface AvatarProps {
  name: string;
  /** A path from the API or a local file. Without one, initials show. */
  imageUrl?: string | null;
  size?: number;
  /** The image's width over its height. Give it where a wide logo has room. */
  aspect?: number;
}

const WIDEST_ASPECT = 3;

/** Decoration: the name is always written beside it. */
export function Avatar({
  name,
  imageUrl,
  size = 40,
  aspect = 1,
}: AvatarProps): ReactElement {
  const styles = useThemedStyles(avatarStyles);
  const [unreadableUrl, setUnreadableUrl] = useState<string>();
  if (imageUrl && imageUrl !== unreadableUrl) {
    const width = size * Math.min(Math.max(aspect, 1), WIDEST_ASPECT);
    return (
      <View
        aria-hidden
        style={[styles.plate, { width, height: size, padding: size / 18 }]}
      >
        <View style={styles.logo}>
          <Picture
            url={imageUrl}
            contentFit='contain'
            onError={() => setUnreadableUrl(imageUrl)}
          />
        </View>
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText
        variant='title'
        color='accent'
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const avatarStyles = themed(({ colors, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  // White in both schemes, since a logo is drawn for paper.
  plate: {
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.border,
    backgroundColor: colors.onMedia,
  },
  logo: { flex: 1 },
}));
