import { LIMITS, REFUSALS, type UpdateThreadBody } from '@voicemail/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Conversation } from '../../../hooks/threads/useConversations';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useStack } from '../../../hooks/common/useStack';
import { usePlan } from '../../../hooks/plan/usePlan';
import { themed } from '../../../styles/themed';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Composer } from './Composer';

interface ReplyAreaProps {
  conversation: Conversation;
  repliesLeft: number | null;
  onChange(change: UpdateThreadBody): void;
}

function formatRepliesLeft(count: number): string {
  return `${count} ${count === 1 ? 'reply' : 'replies'} left`;
}

/** The thread doesn't say why it takes no reply, but the plan tells part of it. */
function WhyHolderCannotReply({
  seePlans,
}: {
  seePlans: ReactNode;
}): ReactElement {
  const status = usePlan().data?.status;
  return status === 'lapsed' || status === 'canceled' ? (
    <Notice
      tone='warning'
      title='Your plan has ended'
      message='Subscribe again to reply here.'
    >
      {seePlans}
    </Notice>
  ) : (
    <Notice
      tone='neutral'
      title='This conversation is not accepting messages'
      message='You can still read it and play its videos.'
    />
  );
}

/** The composer, or in its place the reason that there is none. */
export function ReplyArea({
  conversation: { threadId, thread, name, isOtherPartyDeleted },
  repliesLeft,
  onChange,
}: ReplyAreaProps): ReactElement {
  const styles = useThemedStyles(areaStyles);
  const navigation = useStack();
  const isHolder = thread?.side === 'holder';

  const seePlans = (
    <Button
      compact
      label='See plans'
      onPress={() => navigation.navigate('Plan')}
    />
  );

  function blocker(): ReactNode {
    if (isOtherPartyDeleted) {
      return (
        <Notice
          tone='neutral'
          message="This account was deleted. You can still read your own messages, but you can't reply."
        />
      );
    }
    if (thread?.blocked) {
      return (
        <Notice
          tone='neutral'
          icon='ban'
          title={`You blocked ${name}`}
          message="They can't write to you."
        >
          <Button
            compact
            variant='secondary'
            label='Unblock'
            onPress={() => onChange({ blocked: false })}
          />
        </Notice>
      );
    }
    if (thread?.accepting === false) {
      return isHolder ? (
        <WhyHolderCannotReply seePlans={seePlans} />
      ) : (
        <Notice
          tone='neutral'
          title={REFUSALS.not_accepting.message}
          message='You can still read this conversation and play its videos.'
        />
      );
    }
    if (thread?.atOpenLimit && !isHolder) {
      return (
        <Notice
          tone='neutral'
          title='This conversation is closed'
          message={`It can't be reopened while you have ${LIMITS.openThreadsPerCompany} others open with ${name}. Write in one of those instead.`}
        >
          <Button
            compact
            label='See open conversations'
            onPress={() =>
              navigation.navigate('CompanyPage', {
                slug: thread.company.slug ?? '',
              })
            }
          />
        </Notice>
      );
    }
    return (
      repliesLeft === 0 && (
        <Notice
          tone='warning'
          title={formatRepliesLeft(0)}
          message={`Single Box allows ${LIMITS.singleBoxReplies} in each conversation. You can still call or text this customer.`}
        >
          {seePlans}
        </Notice>
      )
    );
  }

  const notice = blocker();
  const reply = { purpose: 'reply', threadId } as const;
  return (
    <>
      {thread?.status === 'closed' && (isHolder || !notice) && (
        <View style={styles.closed}>
          <AppText variant='detail' color='secondary' style={styles.grow}>
            {isHolder
              ? 'This conversation is closed.'
              : 'This conversation is closed. A new message reopens it.'}
          </AppText>
          {isHolder && (
            <Button
              compact
              variant='plain'
              label='Reopen'
              onPress={() => onChange({ status: 'open' })}
            />
          )}
        </View>
      )}
      {notice ? (
        <View style={styles.notice}>{notice}</View>
      ) : (
        <Composer
          threadId={threadId}
          note={
            repliesLeft !== null && (
              <AppText variant='label' color='secondary' aria-live='polite'>
                {formatRepliesLeft(repliesLeft)}
              </AppText>
            )
          }
          onRecord={() => navigation.navigate('Recorder', reply)}
          onPickVideo={
            isHolder
              ? () =>
                  navigation.navigate('Recorder', {
                    ...reply,
                    source: 'gallery',
                  })
              : undefined
          }
        />
      )}
    </>
  );
}

const areaStyles = themed(({ colors, size, space }) => ({
  closed: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.card,
  },
  grow: { flex: 1, paddingVertical: space.sm },
  notice: { padding: space.sm },
}));
