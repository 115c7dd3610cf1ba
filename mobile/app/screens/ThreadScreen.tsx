import type { UpdateThreadBody } from '@voicemail/contract';
import { useEffect, useState, type ReactElement } from 'react';
import type { StackScreenProps } from '../../constants/routes';
import { useThread } from '../../hooks/threads/useThread';
import { useThreadActions } from '../../hooks/threads/useThreadActions';
import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { RoundButton } from '../components/common/RoundButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, PendingView } from '../components/common/StateViews';
import {
  BusinessContactBar,
  CustomerContactBar,
} from '../components/threads/ContactBar';
import { MessageList } from '../components/threads/MessageList';
import { ReplyArea } from '../components/threads/ReplyArea';
import { ThreadNote } from '../components/threads/ThreadNote';
import { ThreadOptionsSheet } from '../components/threads/ThreadOptionsSheet';

type ThreadScreenProps = StackScreenProps<'Thread'>;

const NOT_FOUND = {
  icon: 'question',
  title: 'Conversation not found',
  hint: 'It was deleted, or it belongs to another account. If you have another, sign in with that one.',
} as const;

const ERASED = {
  icon: 'user-times',
  title: 'This account was deleted',
  hint: 'The other person deleted their account, and their messages went with it.',
} as const;

/** A notification can swap the thread under an open screen, which starts afresh. */
export default function ThreadScreen({
  route,
  navigation,
}: ThreadScreenProps): ReactElement {
  const threadId = route.params.threadId.toLowerCase();
  return (
    <OneThread key={threadId} threadId={threadId} navigation={navigation} />
  );
}

function OneThread({
  threadId,
  navigation,
}: { threadId: string } & Pick<ThreadScreenProps, 'navigation'>): ReactElement {
  const view = useThread(threadId);
  const { conversation, rows, history, repliesLeft, absence, loading } = view;
  const [isShowingOptions, setShowingOptions] = useState(false);
  const actions = useThreadActions(threadId);

  useEffect(() => {
    if (absence === 'withdrawn' && navigation.isFocused()) navigation.goBack();
  }, [absence, navigation]);

  async function change(body: UpdateThreadBody): Promise<void> {
    const isDone = await actions.change(body);
    if (isDone && body.read === false && navigation.isFocused())
      navigation.goBack();
  }

  if (!conversation) {
    return (
      <ScreenFrame title='Conversation' onBack={navigation.goBack}>
        {absence ? (
          <EmptyView {...(absence === 'erased' ? ERASED : NOT_FOUND)}>
            <Button label='Go back' onPress={navigation.goBack} />
          </EmptyView>
        ) : (
          <PendingView query={loading} />
        )}
      </ScreenFrame>
    );
  }

  const { thread, name, logoUrl, categoryName, companySlug } = conversation;
  return (
    <ScreenFrame
      title={name}
      subtitle={categoryName ?? undefined}
      onBack={navigation.goBack}
      leading={<Avatar name={name} imageUrl={logoUrl} size={36} />}
      actions={
        <>
          {companySlug !== null && (
            <RoundButton
              icon='building-o'
              label='Business page'
              onPress={() =>
                navigation.navigate('CompanyPage', { slug: companySlug })
              }
            />
          )}
          {thread && (
            <RoundButton
              icon='ellipsis-v'
              label='Conversation options'
              onPress={() => setShowingOptions(true)}
            />
          )}
        </>
      }
    >
      {thread?.side === 'holder' && <CustomerContactBar thread={thread} />}
      {companySlug !== null && <BusinessContactBar slug={companySlug} />}
      {rows ? (
        <MessageList
          rows={rows}
          history={history}
          ownName={
            (thread?.side === 'holder'
              ? thread.company.name
              : thread?.caller.displayName) ?? ''
          }
          otherName={name}
          hasUnread={thread?.unread ?? false}
          note={<ThreadNote view={view} />}
        />
      ) : (
        <PendingView query={loading} />
      )}
      <ReplyArea
        conversation={conversation}
        repliesLeft={repliesLeft}
        onChange={body => void change(body)}
      />
      {thread && isShowingOptions && (
        <ThreadOptionsSheet
          name={name}
          thread={thread}
          onChange={body => void change(body)}
          onReport={actions.report}
          onClose={() => setShowingOptions(false)}
        />
      )}
    </ScreenFrame>
  );
}
