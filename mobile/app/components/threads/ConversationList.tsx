import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useStack } from '../../../hooks/common/useStack';
import type {
  Conversation,
  Conversations,
} from '../../../hooks/threads/useConversations';
import { useSteadyRows } from '../../../hooks/threads/useSteadyRows';
import { useThreadActions } from '../../../hooks/threads/useThreadActions';
import { conversationsScreenStyles } from '../../../styles/ConversationsScreenStyles';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { ConversationRow } from './ConversationRow';
import { PanesContext } from './panes';
import { ThreadOptionsSheet } from './ThreadOptionsSheet';

// FlashList would hold the first row still, and hide new ones above it.
// Further down, `useSteadyRows` keeps the place.
const SHOW_NEW_ROWS = { disabled: true };
const NEAR_TOP = 8;

interface ConversationListProps {
  conversations: Conversations;
  header: ReactNode;
}

export function ConversationList({
  conversations: { rows: latest, hasMore, loadMore, query },
  header,
}: ConversationListProps): ReactElement {
  const styles = useThemedStyles(conversationsScreenStyles);
  const navigation = useStack();
  const { openThreadId } = useContext(PanesContext);
  const { rows, hasNews, setAtTop } = useSteadyRows(latest);
  const [optionsId, setOptionsId] = useState('');
  const actions = useThreadActions(optionsId);
  const chosen = rows.find(row => row.threadId === optionsId);
  const [isRefreshing, setRefreshing] = useState(false);
  const list = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(list);

  const open = useCallback(
    (threadId: string) => navigation.navigate('Thread', { threadId }),
    [navigation]
  );
  const renderRow: ListRenderItem<Conversation> = useCallback(
    ({ item: row }) => (
      <ConversationRow
        row={row}
        isSelected={row.threadId === openThreadId}
        onOpen={open}
        onShowOptions={setOptionsId}
      />
    ),
    [open, openThreadId]
  );

  function refresh(): void {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        testID='conversations'
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.threadId}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        onScroll={({ nativeEvent }) =>
          setAtTop(nativeEvent.contentOffset.y < NEAR_TOP)
        }
        onEndReached={loadMore}
        refreshing={isRefreshing && query.isFetching}
        onRefresh={refresh}
        ListHeaderComponent={<>{header}</>}
        ListFooterComponent={
          <View style={styles.more}>
            {hasMore && query.isFetching && (
              <Spinner label='Loading more conversations' />
            )}
            {hasMore && !query.isFetching && query.error && (
              <Button
                compact
                variant='plain'
                icon='refresh'
                label='Load more conversations'
                onPress={loadMore}
              />
            )}
          </View>
        }
      />
      {hasNews && (
        <View style={styles.news}>
          <Button
            compact
            icon='arrow-up'
            label='New messages'
            onPress={() => list.current?.scrollToTop()}
          />
        </View>
      )}
      {chosen?.thread && (
        <ThreadOptionsSheet
          canMarkRead
          name={chosen.name}
          thread={chosen.thread}
          onChange={body => void actions.change(body)}
          onReport={actions.report}
          onClose={() => setOptionsId('')}
        />
      )}
    </View>
  );
}
