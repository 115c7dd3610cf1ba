import { formatClock } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useSends, type Send } from '../../../hooks/outbox/useOutbox';
import { themed } from '../../../styles/themed';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { remedySheetOf } from './remedySheet';
import { SendStatus } from './SendStatus';

function titleOf({ target, clip }: Send): string {
  switch (target.kind) {
    case 'thread':
      return `Video to ${target.company.name}`;
    case 'reply':
      return clip ? 'Video reply' : 'Text reply';
    case 'greeting':
      return target.categoryName
        ? `Greeting: ${target.categoryName}`
        : 'Greeting';
    case 'replacement':
      return 'New video for a greeting';
  }
}

function summaryOf({ clip, text }: Send): string {
  const length = clip?.durationSec ? formatClock(clip.durationSec) : null;
  return [length, text].filter(Boolean).join(' · ');
}

/** Every unsent send, so that none is stranded when its own screen is gone. */
export function UnsentSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const styles = useThemedStyles(unsentStyles);
  const sends = useSends();
  const [mendingId, setMendingId] = useState<string | null>(null);
  const mending = sends.find(({ id }) => id === mendingId);
  const remedy = mending && remedySheetOf(mending, () => setMendingId(null));
  // The same sheet with other content: a second modal would sit on this one.
  if (remedy) return <Sheet {...remedy} />;
  return (
    <Sheet visible title='Not sent yet' onClose={onClose}>
      {sends.map(send => (
        <View key={send.id} style={styles.send}>
          <AppText variant='strong'>{titleOf(send)}</AppText>
          {summaryOf(send) !== '' && (
            <AppText variant='detail' color='secondary' numberOfLines={2}>
              {summaryOf(send)}
            </AppText>
          )}
          <SendStatus send={send} onOpenRemedy={() => setMendingId(send.id)} />
        </View>
      ))}
      {sends.length === 0 && (
        <AppText color='secondary'>Nothing is waiting to be sent.</AppText>
      )}
    </Sheet>
  );
}

const unsentStyles = themed(({ colors, radius, space }) => ({
  send: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
