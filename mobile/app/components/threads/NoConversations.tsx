import type { Role } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { useStack } from '../../../hooks/common/useStack';
import { Button } from '../common/Button';
import { EmptyView } from '../common/StateViews';
import { NextStepView } from '../company/NextStepView';
import type { InboxFilter } from './InboxFilters';

interface NoConversationsProps {
  role: Role;
  filter: InboxFilter & { q?: string };
  onClearFilter(): void;
}

export function NoConversations({
  role,
  filter: { status, needsReply, category, q },
  onClearFilter,
}: NoConversationsProps): ReactElement {
  const navigation = useStack();
  if (status || needsReply || category || q) {
    const which = [status, 'conversations'].filter(Boolean).join(' ');
    const none = needsReply ? 'Nobody is waiting for a reply' : `No ${which}`;
    return (
      <EmptyView
        icon={q ? 'search' : 'filter'}
        title={q ? 'No matches' : none}
        hint={
          q
            ? `Nothing here matches “${q}”. Check the spelling, or try fewer words.`
            : category && `There are none in ${category}.`
        }
      >
        <Button
          compact
          variant='tinted'
          label='Show all'
          onPress={onClearFilter}
        />
      </EmptyView>
    );
  }
  if (role === 'holder') return <NextStepView />;
  return (
    <EmptyView
      icon='comments-o'
      title='No conversations yet'
      hint='Send a business a video of what you need. Its reply shows up here.'
    >
      <Button
        icon='search'
        label='Find a business'
        onPress={() => navigation.popTo('Home', { screen: 'Find' })}
      />
    </EmptyView>
  );
}
