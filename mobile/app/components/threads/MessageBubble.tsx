import type { Message } from '@voicemail/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  clipThumbnailUri,
  useLocalClipUri,
} from '../../../hooks/outbox/useOutbox';
import type { BubbleRow } from '../../../hooks/threads/useThread';
import { themed } from '../../../styles/themed';
import { formatTimeOfDay } from '../../../utils/threadTimes';
import { AppText } from '../common/AppText';
import { SendStatus } from '../outbox/SendStatus';
import { ClipPlayer } from '../player/ClipPlayer';
import type { PlayableClip } from '../player/playableClip';

type MessageBubbleProps = Pick<
  BubbleRow,
  'message' | 'item' | 'isOwn' | 'isLatestSent'
> & {
  otherName: string;
  renewVideo(message: Message): Promise<PlayableClip | null | undefined>;
};

/** Draws a send and then its message, so that delivery interrupts nothing. */
export const MessageBubble = memo(function MessageBubble({
  message,
  item,
  isOwn,
  isLatestSent,
  otherName,
  renewVideo,
}: MessageBubbleProps): ReactElement {
  const styles = useThemedStyles(bubbleStyles);
  const localUri = useLocalClipUri(item?.clip ?? null);
  const text = (message ?? item)?.text;
  const clip: PlayableClip | null | undefined = message
    ? message.video && { ...message.video, id: message.id }
    : item?.clip && {
        id: item.id,
        playbackUrl: localUri ?? null,
        posterUrl: clipThumbnailUri(item.clip),
        durationSec: item.clip.durationSec,
      };
  const sender = isOwn ? 'You' : otherName;

  return (
    <View testID='message' style={[styles.row, isOwn && styles.ownRow]}>
      <View
        style={[styles.bubble, isOwn && styles.own, clip && styles.withVideo]}
      >
        {clip && (
          <ClipPlayer
            cropPoster
            clip={clip}
            label={isOwn ? 'your video' : `video from ${otherName}`}
            renew={message && (() => renewVideo(message))}
            style={styles.player}
          />
        )}
        {!!text && (
          <AppText
            selectable
            color={isOwn ? 'onAccent' : 'text'}
            accessibilityLabel={`${sender}: ${text}`}
            style={styles.text}
          >
            {text}
          </AppText>
        )}
      </View>
      {message && (
        <AppText variant='caption' color='secondary' style={styles.time}>
          {formatTimeOfDay(message.createdAt)}
          {isLatestSent && ' · Sent'}
        </AppText>
      )}
      {item && (
        <View style={styles.status}>
          <SendStatus key={item.id} item={item} />
        </View>
      )}
    </View>
  );
});

const VIDEO_WIDTH = 260;

const bubbleStyles = themed(({ colors, radius, space }) => ({
  row: {
    alignItems: 'flex-start',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.fill,
  },
  own: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accent,
  },
  withVideo: { width: VIDEO_WIDTH },
  player: { borderRadius: 0 },
  text: { paddingHorizontal: space.md, paddingVertical: space.sm },
  time: { paddingHorizontal: space.xs },
  status: { width: VIDEO_WIDTH, maxWidth: '100%' },
}));
