import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  useConversations,
  type Conversation,
} from '../../hooks/threads/useConversations';
import { useThemedStyles } from '../../hooks/common/useLook';
import { useSession } from '../../hooks/account/useSession';
import { useStack } from '../../hooks/common/useStack';
import { useInboxSummary } from '../../hooks/threads/useUnreadCounts';
import { useChangeThread } from '../../hooks/threads/useUpdateThread';
import { conversationsScreenStyles } from '../../styles/ConversationsScreenStyles';
import { describeFailure } from '../../utils/failures';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { Spinner } from '../components/common/Spinner';
import { PendingView } from '../components/common/StateViews';
import { PlanWarning } from '../components/plan/PlanWarning';
import { ConversationRow } from '../components/threads/ConversationRow';
import {
  InboxFilters,
  type InboxFilter,
} from '../components/threads/InboxFilters';
import { NoConversations } from '../components/threads/NoConversations';
import { ThreadOptionsSheet } from '../components/threads/ThreadOptionsSheet';

// FlashList would otherwise hold the first row still, and hide new ones above it.
const SHOW_NEW_ROWS = { disabled: true };

/** A caller's Conversations tab, and a holder's Inbox. */
export default function ConversationsScreen(): ReactElement {
  const styles = useThemedStyles(conversationsScreenStyles);
  const navigation = useStack();
  const { role } = useSession().user;
  const [filter, setFilter] = useState<InboxFilter>({});
  const { rows, isLoaded, hasMore, loadMore, query } = useConversations({
    role,
    ...filter,
  });
  const categories = useInboxSummary().data?.categories ?? [];
  const [optionsId, setOptionsId] = useState('');
  const changeThread = useChangeThread(optionsId);
  const chosen = rows.find(row => row.threadId === optionsId);
  const [isRefreshing, setRefreshing] = useState(false);
  const list = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(list);

  const open = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation]
  );
  const renderRow: ListRenderItem<Conversation> = useCallback(
    ({ item }) => (
      <ConversationRow row={item} onOpen={open} onShowOptions={setOptionsId} />
    ),
    [open]
  );

  function refresh(): void {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  const isHolder = role === 'holder';
  const isFiltered = Boolean(filter.status ?? filter.category);
  const warning = isHolder && <PlanWarning style={styles.notice} />;
  return (
    <ScreenFrame title={isHolder ? 'Inbox' : 'Conversations'}>
      {isHolder && (rows.length > 0 || isFiltered) && (
        <InboxFilters
          filter={filter}
          categories={categories}
          onChange={setFilter}
        />
      )}
      {rows.length > 0 ? (
        <FlashList
          key={JSON.stringify(filter)}
          ref={list}
          testID='conversations'
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.threadId}
          maintainVisibleContentPosition={SHOW_NEW_ROWS}
          onEndReached={loadMore}
          refreshing={isRefreshing && query.isFetching}
          onRefresh={refresh}
          ListHeaderComponent={<>{warning}</>}
          ListFooterComponent={
            query.error && !query.isFetching ? (
              <Notice
                tone='warning'
                message={describeFailure(query.error)}
                style={styles.notice}
              >
                <Button
                  compact
                  label='Try again'
                  onPress={hasMore ? loadMore : refresh}
                />
              </Notice>
            ) : (
              <View style={styles.more}>
                {hasMore && query.isFetching && (
                  <Spinner label='Loading more conversations' />
                )}
              </View>
            )
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          {warning}
          {isLoaded ? (
            <NoConversations
              role={role}
              filter={filter}
              onClearFilter={() => setFilter({})}
            />
          ) : (
            <PendingView query={query} />
          )}
        </ScrollView>
      )}
      {chosen?.thread && (
        <ThreadOptionsSheet
          canMarkRead
          title={chosen.name}
          thread={chosen.thread}
          onChange={body => void changeThread(body)}
          onClose={() => setOptionsId('')}
        />
      )}
    </ScreenFrame>
  );
}
