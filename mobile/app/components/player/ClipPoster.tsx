import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { LengthTag } from './PlayerOverlays';
import { playerStyles } from './playerStyles';

interface ClipPosterProps {
  /** A poster's URL from the API, or a thumbnail on this device. */
  url: string | null | undefined;
  durationSec?: number | null;
  /** Gives it its size. */
  style?: StyleProp<ViewStyle>;
}

/** A still for a row. The row says what it is, so screen readers skip it. */
export function ClipPoster({
  url,
  durationSec,
  style,
}: ClipPosterProps): ReactElement {
  const styles = useThemedStyles(playerStyles);
  return (
    <View aria-hidden style={[styles.still, style]}>
      <Icon name='video-camera' size={18} color='secondary' />
      {url ? <Picture url={url} contentFit='cover' /> : null}
      {durationSec ? <LengthTag seconds={durationSec} /> : null}
    </View>
  );
}
