import { formatClock } from '@voicemail/contract';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { FilledSlot } from '../../../hooks/greetings/useGreetingSlots';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { clipThumbnailUri, type Send } from '../../../hooks/outbox/useOutbox';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { greetingTitle } from '../../../utils/greetingWords';
import { formatLongDate } from '../../../utils/longDate';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SendStatus } from '../outbox/SendStatus';
import { ClipPoster } from '../player/ClipPoster';

interface SummaryProps {
  title: string;
  detail: string | null;
  posterUrl: string | null;
  durationSec: number | null | undefined;
}

function Summary({
  title,
  detail,
  posterUrl,
  durationSec,
}: SummaryProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  return (
    <>
      <ClipPoster
        url={posterUrl}
        durationSec={durationSec}
        style={styles.poster}
      />
      <View style={styles.grow}>
        <AppText variant='strong'>{title}</AppText>
        {!!detail && (
          <AppText variant='detail' color='secondary' numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
}

interface GreetingRowProps {
  slot: FilledSlot;
  onOpen: (id: string) => void;
  /** What to drag it by, where there are others to drag it past. */
  handle?: ReactNode;
  /** The ways that it can move, as a screen reader's actions. */
  moves?: Record<string, () => void>;
}

export function GreetingRow({
  slot: { greeting, replacements },
  onOpen,
  handle,
  moves = {},
}: GreetingRowProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const { id, video, prompt, hiddenUntil } = greeting;
  const title = greetingTitle(greeting);
  const erasure = hiddenUntil && `Erased on ${formatLongDate(hiddenUntil)}`;
  const spoken = [title, formatClock(video.durationSec ?? 0), erasure];
  return (
    <Card flush testID='greeting'>
      <View style={styles.row}>
        <Pressable
          role='button'
          aria-label={spoken.filter(Boolean).join(', ')}
          accessibilityHint='Preview and edit'
          accessibilityActions={Object.keys(moves).map(name => ({
            name,
            label: name,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            moves[nativeEvent.actionName]?.()
          }
          onPress={() => onOpen(id)}
          style={({ pressed }) => [
            styles.summary,
            styles.grow,
            !!handle && styles.beforeHandle,
            pressed && styles.pressed,
          ]}
        >
          <Summary
            title={title}
            detail={erasure ?? prompt}
            posterUrl={video.posterUrl}
            durationSec={video.durationSec}
          />
          {!handle && <Icon name='ellipsis-h' color='secondary' />}
        </Pressable>
        {handle}
      </View>
      {replacements.map(send => (
        <View key={send.id} style={styles.replacement}>
          <View style={styles.summary}>
            <Summary
              title='New video'
              detail='Customers see the old one until this is ready.'
              posterUrl={clipThumbnailUri(send.clip)}
              durationSec={send.clip?.durationSec}
            />
          </View>
          <View style={styles.status}>
            <SendStatus send={send} />
          </View>
        </View>
      ))}
    </Card>
  );
}

/** A greeting that is still on this device, or a new video whose greeting is gone. */
export function QueuedGreetingRow({ send }: { send: Send }): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const { target, clip } = send;
  const words = target.kind === 'greeting' ? target : null;
  return (
    <Card flush testID='queued-greeting' style={styles.queued}>
      <View style={styles.summary}>
        <Summary
          title={
            words ? greetingTitle(words) : 'New video for a deleted greeting'
          }
          detail={words?.prompt ?? null}
          posterUrl={clipThumbnailUri(clip)}
          durationSec={clip?.durationSec}
        />
      </View>
      <View style={styles.status}>
        <SendStatus send={send} />
      </View>
    </Card>
  );
}
