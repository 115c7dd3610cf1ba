import type { UpdateThreadBody } from '@voicemail/contract';
import { useEffect, useState, type ReactElement } from 'react';
import type { StackScreenProps } from '../../constants/routes';
import { useReadMarker } from '../../hooks/threads/useReadMarker';
import { useThread } from '../../hooks/threads/useThread';
import { useChangeThread } from '../../hooks/threads/useUpdateThread';
import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { RoundButton } from '../components/common/RoundButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, PendingView } from '../components/common/StateViews';
import { ContactBar } from '../components/threads/ContactBar';
import { MessageList } from '../components/threads/MessageList';
import { ReplyArea } from '../components/threads/ReplyArea';
import { ThreadOptionsSheet } from '../components/threads/ThreadOptionsSheet';

type ThreadScreenProps = StackScreenProps<'Thread'>;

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
  const { conversation, rows, history, repliesLeft, absence, loading } =
    useThread(threadId);
  const [isShowingOptions, setShowingOptions] = useState(false);
  const [isLeavingUnread, setLeavingUnread] = useState(false);
  const noteSeen = useReadMarker(conversation?.thread, isLeavingUnread);
  const changeThread = useChangeThread(threadId);

  useEffect(() => {
    if (absence === 'withdrawn' && navigation.isFocused()) navigation.goBack();
  }, [absence, navigation]);

  async function change(body: UpdateThreadBody): Promise<void> {
    const isMarkingUnread = body.read === false;
    setLeavingUnread(isMarkingUnread);
    if (!(await changeThread(body))) setLeavingUnread(false);
    else if (isMarkingUnread && navigation.isFocused()) navigation.goBack();
  }

  if (!conversation) {
    return (
      <ScreenFrame title='Conversation' onBack={navigation.goBack}>
        {absence ? (
          <EmptyView
            icon='question'
            title='Conversation not found'
            hint='It may belong to another account. Sign in with the one that you used before.'
          >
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
      {thread?.side === 'holder' && <ContactBar thread={thread} />}
      {rows ? (
        <MessageList
          rows={rows}
          history={history}
          otherName={name}
          hasUnread={thread?.unread ?? false}
          onSee={noteSeen}
        />
      ) : (
        <PendingView query={loading} />
      )}
      <ReplyArea
        conversation={conversation}
        repliesLeft={repliesLeft}
        onReopen={() => void change({ status: 'open' })}
      />
      {thread && isShowingOptions && (
        <ThreadOptionsSheet
          title={name}
          thread={thread}
          onChange={body => void change(body)}
          onClose={() => setShowingOptions(false)}
        />
      )}
    </ScreenFrame>
  );
}
