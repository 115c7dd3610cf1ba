import { formatClock } from '@voicemail/contract';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Conversation } from '../../../hooks/threads/useConversations';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  clipThumbnailUri,
  needsAttention,
} from '../../../hooks/outbox/useOutbox';
import { useSendHeadline } from '../../../hooks/outbox/useOutboxStatus';
import { useToday } from '../../../hooks/threads/useToday';
import type { Tone } from '../../../styles/look';
import { themed } from '../../../styles/themed';
import { formatMoment } from '../../../utils/threadTimes';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ClipPoster } from '../player/ClipPoster';

interface ConversationRowProps {
  row: Conversation;
  /** Its thread is open beside the list. */
  isSelected?: boolean;
  onOpen(threadId: string): void;
  /** A long press, or the screen reader's action of the same name. */
  onShowOptions?(threadId: string): void;
}

const OPTIONS_ACTION = [{ name: 'longpress', label: 'Conversation options' }];

function useBadges({
  thread,
  unsent,
}: Conversation): { label: string; tone: Tone }[] {
  const stuck = unsent.find(needsAttention);
  const sending = useSendHeadline(stuck ?? unsent[0]);
  const badges: { label: string; tone: Tone }[] = [];
  if (sending)
    badges.push({ label: sending, tone: stuck ? 'danger' : 'warning' });
  if (thread?.blocked) badges.push({ label: 'Blocked', tone: 'danger' });
  if (thread?.status === 'open') {
    badges.push({ label: 'Open', tone: 'success' });
  } else if (thread) {
    badges.push({ label: 'Closed', tone: 'neutral' });
  }
  return badges;
}

export const ConversationRow = memo(function ConversationRow({
  row,
  isSelected,
  onOpen,
  onShowOptions,
}: ConversationRowProps): ReactElement {
  const styles = useThemedStyles(rowStyles);
  const { threadId, thread, name, categoryName, preview, unsent } = row;
  const isUnread = thread?.unread ?? false;
  const time = formatMoment(row.at, useToday());
  const badges = useBadges(row);
  const unsentClip = unsent[0]?.clip ?? null;
  const seconds = thread ? thread.videoDurationSec : unsentClip?.durationSec;
  const showOptions =
    thread && onShowOptions ? () => onShowOptions(threadId) : undefined;
  const spoken = [
    name,
    isUnread && 'Unread',
    categoryName,
    ...badges.map(({ label }) => label),
    preview,
    seconds && `length ${formatClock(seconds)}`,
    time,
  ];

  return (
    <Pressable
      role='button'
      testID='conversation-row'
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-current={isSelected}
      onPress={() => onOpen(threadId)}
      onLongPress={showOptions}
      accessibilityActions={showOptions && OPTIONS_ACTION}
      onAccessibilityAction={showOptions}
      style={({ pressed }) => [
        styles.row,
        isUnread && styles.unread,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <ClipPoster
        url={thread?.posterUrl ?? clipThumbnailUri(unsentClip)}
        durationSec={seconds}
        style={styles.poster}
      />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant='strong' numberOfLines={1} style={styles.grow}>
            {name}
          </AppText>
          <AppText variant='caption' color={isUnread ? 'accent' : 'secondary'}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'label' : 'detail'}
            color={isUnread ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview}
          </AppText>
          {isUnread && <View testID='unread-dot' style={styles.dot} />}
        </View>
        <View style={[styles.line, styles.tags]}>
          <AppText
            variant='caption'
            color='secondary'
            numberOfLines={1}
            style={[styles.grow, styles.category]}
          >
            {categoryName}
          </AppText>
          {badges.map(badge => (
            <View key={badge.label}>
              <Badge {...badge} />
            </View>
          ))}
        </View>
      </View>
    </Pressable>
  );
});

const rowStyles = themed(({ colors, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    outlineOffset: -2,
  },
  unread: { backgroundColor: colors.accentTint },
  selected: {
    backgroundColor: colors.fill,
    boxShadow: `inset 3px 0 0 ${colors.accent}`,
  },
  pressed: { backgroundColor: colors.pressed },
  poster: { width: 56, height: 64 },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  tags: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 2 },
  category: { fontWeight: '600' },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
