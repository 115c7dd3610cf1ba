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
import { useIsWide } from '../common/AppColumn';
import { AppText } from '../common/AppText';
import { SendStatus } from '../outbox/SendStatus';
import { ClipPlayer } from '../player/ClipPlayer';
import { frameShape, type PlayableClip } from '../player/playableClip';
import { MessageText } from './MessageText';

const VIDEO_WIDTH = { phone: 260, portrait: 320, landscape: 640 };

type MessageBubbleProps = Pick<
  BubbleRow,
  'message' | 'send' | 'isOwn' | 'receipt'
> & {
  /** The send's, which its message keeps. */
  id: string;
  senderName: string;
  onPlayingChange(id: string, isPlaying: boolean): void;
  renewVideo(message: Message): Promise<PlayableClip | null | undefined>;
};

/** Draws a send and then its message, so that delivery interrupts nothing. */
export const MessageBubble = memo(function MessageBubble({
  id,
  message,
  send,
  isOwn,
  receipt,
  senderName,
  renewVideo,
  onPlayingChange,
}: MessageBubbleProps): ReactElement {
  const styles = useThemedStyles(bubbleStyles);
  const localUri = useLocalClipUri(send?.clip ?? null);
  const text = (message ?? send)?.text;
  const clip: PlayableClip | null | undefined = message
    ? message.video && { ...message.video, id }
    : send?.clip && {
        id,
        playbackUrl: localUri ?? null,
        posterUrl: clipThumbnailUri(send.clip),
        durationSec: send.clip.durationSec,
      };
  const sender = isOwn ? 'You' : senderName;
  const isLandscape = !!message?.video && frameShape(message.video) > 1;
  const wideWidth = isLandscape ? VIDEO_WIDTH.landscape : VIDEO_WIDTH.portrait;
  const width = useIsWide() ? wideWidth : VIDEO_WIDTH.phone;

  return (
    <View
      testID='message'
      role='article'
      aria-label={sender}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.bubble, isOwn && styles.own, clip && { width }]}>
        {clip && (
          <ClipPlayer
            cropPoster
            clip={clip}
            label={isOwn ? 'your video' : `video from ${senderName}`}
            renew={message && (() => renewVideo(message))}
            saveAs={message && { who: senderName, when: message.createdAt }}
            onPlayingChange={isPlaying => onPlayingChange(id, isPlaying)}
            style={styles.player}
          />
        )}
        {!!text && (
          <MessageText
            text={text}
            sender={sender}
            color={isOwn ? 'onAccent' : 'text'}
            style={styles.text}
          />
        )}
      </View>
      {message && (
        <AppText variant='caption' color='secondary' style={styles.time}>
          {formatTimeOfDay(message.createdAt)}
          {receipt && ` · ${receipt}`}
        </AppText>
      )}
      {send && (
        <View style={styles.status}>
          <SendStatus key={send.id} send={send} />
        </View>
      )}
    </View>
  );
});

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
  player: { borderRadius: 0 },
  text: {
    maxWidth: VIDEO_WIDTH.landscape,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  time: { paddingHorizontal: space.xs },
  status: { width: VIDEO_WIDTH.phone, maxWidth: '100%' },
}));
