import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import type { TimelineRow } from '../../../hooks/threads/useThread';
import type { ThreadHistory } from '../../../hooks/threads/useThreadHistory';
import { themed } from '../../../styles/themed';
import { formatDay } from '../../../utils/threadTimes';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RoundButton } from '../common/RoundButton';
import { Spinner } from '../common/Spinner';
import { MessageBubble } from './MessageBubble';
import { NEAR_BOTTOM, useFollowNewest } from './useFollowNewest';

interface MessageListProps {
  rows: TimelineRow[];
  history: ThreadHistory;
  otherName: string;
  hasUnread: boolean;
  /** Told of the newest message, while the list is down at it. */
  onSee(seq: number): void;
}

const STAY_IN_PLACE = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_BOTTOM,
  animateAutoScrollToBottom: false,
};

const keyOf = (row: TimelineRow): string => row.key;

function cellTypeOf(row: TimelineRow): string {
  if (row.type === 'day') return 'day';
  return (row.message?.video ?? row.item?.clip) ? 'video' : 'text';
}

export function MessageList({
  rows,
  history: { held, older, loadOlder, renewVideo },
  otherName,
  hasUnread,
  onSee,
}: MessageListProps): ReactElement {
  const styles = useThemedStyles(listStyles);
  const { list, isAway, showNewest, keepUp, noteScroll } =
    useFollowNewest<TimelineRow>();

  // FlashList's own idea of what is visible is wrong until its first scroll,
  // and a thread that fits the screen never scrolls.
  const newestSeq = held?.messages.at(-1)?.seq ?? 0;
  useEffect(() => {
    if (!isAway) onSee(newestSeq);
  }, [isAway, newestSeq, onSee]);

  // Sending brings the user to what they sent, from wherever they were reading.
  const last = rows.at(-1);
  const newestSendId = last?.type === 'bubble' ? last.item?.id : undefined;
  useEffect(() => {
    if (newestSendId) showNewest();
  }, [newestSendId, showNewest]);

  const renderRow: ListRenderItem<TimelineRow> = useCallback(
    ({ item: row }) =>
      row.type === 'day' ? (
        <AppText
          variant='caption'
          color='secondary'
          centered
          level={2}
          style={styles.day}
        >
          {formatDay(row.at, new Date())}
        </AppText>
      ) : (
        <MessageBubble
          message={row.message}
          item={row.item}
          isOwn={row.isOwn}
          isLatestSent={row.isLatestSent}
          otherName={otherName}
          renewVideo={renewVideo}
        />
      ),
    [otherName, renewVideo, styles]
  );

  return (
    <View style={styles.fill} onLayout={keepUp}>
      <FlashList
        ref={list}
        testID='messages'
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={cellTypeOf}
        maintainVisibleContentPosition={STAY_IN_PLACE}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={noteScroll}
        onContentSizeChange={keepUp}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps='handled'
        ListHeaderComponent={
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
  content: { paddingBottom: space.xs },
  // Always the same height, or the messages under it would shift.
  top: { height: size.target, alignItems: 'center', justifyContent: 'center' },
  day: { paddingVertical: space.sm, fontWeight: '600' },
  jump: { position: 'absolute', right: space.md, bottom: space.md },
}));
