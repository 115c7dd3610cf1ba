import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useReadMarker } from '../../../hooks/threads/useReadMarker';
import type { TimelineRow } from '../../../hooks/threads/useThread';
import type { ThreadHistory } from '../../../hooks/threads/useThreadHistory';
import { useToday } from '../../../hooks/threads/useToday';
import { themed } from '../../../styles/themed';
import { formatDay } from '../../../utils/threadTimes';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RoundButton } from '../common/RoundButton';
import { Spinner } from '../common/Spinner';
import { MessageBubble } from './MessageBubble';
import { MessageScroller } from './MessageScroller';
import { useFollowNewest } from './useFollowNewest';

interface MessageListProps {
  rows: TimelineRow[];
  history: ThreadHistory;
  ownName: string;
  otherName: string;
  hasUnread: boolean;
  /** Follows the last message. */
  note: ReactNode;
}

function DayHeading({ at }: { at: string }): ReactElement {
  const styles = useThemedStyles(listStyles);
  const today = useToday();
  return (
    <AppText
      variant='caption'
      color='secondary'
      centered
      level={2}
      style={styles.day}
    >
      {formatDay(at, today)}
    </AppText>
  );
}

export function MessageList({
  rows,
  history: { held, older, loadOlder, renewVideo },
  ownName,
  otherName,
  hasUnread,
  note,
}: MessageListProps): ReactElement {
  const styles = useThemedStyles(listStyles);
  const [playingId, setPlayingId] = useState<string | null>(null);
  const notePlaying = useCallback(
    (id: string, isPlaying: boolean) =>
      setPlayingId(now => (isPlaying ? id : now === id ? null : now)),
    []
  );
  const last = rows.at(-1);
  const { scroller, isAway, isLastShown, showNewest, ...events } =
    useFollowNewest(last?.key, playingId !== null);
  useReadMarker(held, isLastShown);

  // Sending brings the user to what they sent, from wherever they were reading.
  const newestSendId = last?.type === 'bubble' ? last.send?.id : undefined;
  useEffect(() => {
    if (newestSendId) showNewest();
  }, [newestSendId, showNewest]);

  const renderRow = useCallback(
    (row: TimelineRow) =>
      row.type === 'day' ? (
        <DayHeading at={row.at} />
      ) : (
        <MessageBubble
          id={row.key}
          message={row.message}
          send={row.send}
          isOwn={row.isOwn}
          receipt={row.receipt}
          senderName={row.isOwn ? ownName : otherName}
          renewVideo={renewVideo}
          onPlayingChange={notePlaying}
        />
      ),
    [notePlaying, otherName, ownName, renewVideo]
  );

  return (
    <View style={styles.fill}>
      <MessageScroller
        ref={scroller}
        rows={rows}
        renderRow={renderRow}
        {...events}
        onNearStart={() => older === 'waiting' && loadOlder()}
        header={
          <View style={styles.top}>
            {older === 'waiting' && (
              <Spinner label='Loading earlier messages' />
            )}
            {older === 'failed' && (
              <Button
                compact
                variant='plain'
                icon='refresh'
                label='Load earlier messages'
                onPress={loadOlder}
              />
            )}
          </View>
        }
        footer={<View style={styles.bottom}>{note}</View>}
      />
      {isAway && (
        <View style={styles.jump}>
          {hasUnread ? (
            <Button
              compact
              icon='arrow-down'
              label='New message'
              onPress={showNewest}
            />
          ) : (
            <RoundButton
              icon='arrow-down'
              label='Go to the newest message'
              variant='filled'
              onPress={showNewest}
            />
          )}
        </View>
      )}
    </View>
  );
}

const listStyles = themed(({ size, space }) => ({
  fill: { flex: 1 },
  // Always the same height, or the messages under it would shift.
  top: { height: size.target, alignItems: 'center', justifyContent: 'center' },
  bottom: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  day: { paddingVertical: space.sm, fontWeight: '600' },
  jump: { position: 'absolute', right: space.md, bottom: space.md },
}));
