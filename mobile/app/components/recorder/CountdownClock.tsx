import { formatClock } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Countdown } from '../../../hooks/recorder/useCountdown';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { cameraStyles } from '../../../styles/RecorderScreenStyles';
import { AppText } from '../common/AppText';

export function CountdownClock({
  secondsLeft,
  isEnding,
  isFilming,
}: Countdown & { isFilming: boolean }): ReactElement {
  const styles = useThemedStyles(cameraStyles);
  const time = formatClock(secondsLeft);
  return (
    <View
      accessible
      role='timer'
      aria-label={`${time} left`}
      style={[
        styles.clock,
        isFilming && styles.clockRolling,
        isEnding && styles.clockEnding,
      ]}
    >
      {isFilming && <View style={[styles.dot, isEnding && styles.dotEnding]} />}
      <AppText
        variant='heading'
        color={isEnding ? 'record' : 'onMedia'}
        maxFontSizeMultiplier={1.5}
        style={styles.digits}
      >
        {time}
      </AppText>
    </View>
  );
}
