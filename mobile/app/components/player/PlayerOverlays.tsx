import { formatClock } from '@voicemail/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOnline } from '../../../hooks/common/useOnline';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { playerStyles } from './playerStyles';

const SPINNER_DELAY_MS = 600;

/** With `leftAt`, it also says where playing will go on from. */
export function LengthTag({
  seconds,
  leftAt = 0,
}: {
  seconds: number;
  leftAt?: number;
}): ReactElement {
  const styles = useThemedStyles(playerStyles);
  return (
    <View style={styles.length}>
      <AppText variant='caption' color='onMedia' style={styles.digits}>
        {leftAt > 0 && `${formatClock(leftAt)} / `}
        {formatClock(seconds)}
      </AppText>
    </View>
  );
}

/** Most waits are too short to be worth a spinner. */
export function LateSpinner(): ReactElement | null {
  const styles = useThemedStyles(playerStyles);
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? (
    <View style={styles.disc}>
      <Spinner color='onMedia' />
    </View>
  ) : null;
}

export function PlayerTool({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress(): void;
  children: ReactNode;
}): ReactElement {
  const styles = useThemedStyles(playerStyles);
  return (
    <Pressable
      role='button'
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tool, pressed && styles.pressed]}
    >
      <View style={styles.toolFace}>{children}</View>
    </Pressable>
  );
}

export function SaveTool({ save }: { save(): Promise<void> }): ReactElement {
  const [isBusy, setBusy] = useState(false);
  async function saveOnce(): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    await save();
    setBusy(false);
  }
  return (
    <PlayerTool label='Save video' onPress={saveOnce}>
      {isBusy ? (
        <Spinner color='onMedia' />
      ) : (
        <Icon name='download' size={14} color='onMedia' />
      )}
    </PlayerTool>
  );
}

export function PlaybackFailure({
  onRetry,
}: {
  onRetry(): void;
}): ReactElement {
  const styles = useThemedStyles(playerStyles);
  const isOnline = useOnline();
  return (
    <View style={styles.failure}>
      <AppText variant='detail' color='onMedia' centered role='alert'>
        {isOnline
          ? "This video couldn't be played."
          : 'Connect to the internet to play this video.'}
      </AppText>
      <Button label='Try again' variant='onMedia' compact onPress={onRetry} />
    </View>
  );
}
