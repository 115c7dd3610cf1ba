import type { Role } from '@voicemail/contract';
import { useContext, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSession } from '../../hooks/account/useSession';
import { useThemedStyles } from '../../hooks/common/useLook';
import { useOnline } from '../../hooks/common/useOnline';
import { useConversations } from '../../hooks/threads/useConversations';
import { useTypedSearch } from '../../hooks/threads/useTypedSearch';
import { conversationsScreenStyles } from '../../styles/ConversationsScreenStyles';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, PendingView } from '../components/common/StateViews';
import { PlanWarning } from '../components/plan/PlanWarning';
import { ConversationList } from '../components/threads/ConversationList';
import {
  InboxFilters,
  type InboxFilter,
} from '../components/threads/InboxFilters';
import { NoConversations } from '../components/threads/NoConversations';
import { LIST_PANE_WIDTH, PanesContext } from '../components/threads/panes';

/** A caller's Conversations tab, and a holder's Inbox. */
export default function ConversationsScreen(): ReactElement {
  const styles = useThemedStyles(conversationsScreenStyles);
  const { role } = useSession().user;
  const { isSplit, openThreadId } = useContext(PanesContext);
  return (
    <View style={styles.panes}>
      <View
        style={
          isSplit ? [styles.listPane, { width: LIST_PANE_WIDTH }] : styles.fill
        }
      >
        <ListPane role={role} />
      </View>
      {isSplit && !openThreadId && (
        <View style={styles.threadPane}>
          <EmptyView
            icon='comments-o'
            title='No conversation is open'
            hint='Choose one from the list, and it opens here.'
          />
        </View>
      )}
    </View>
  );
}

function ListPane({ role }: { role: Role }): ReactElement {
  const styles = useThemedStyles(conversationsScreenStyles);
  const isOnline = useOnline();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<InboxFilter>({});
  const filter = { ...chosen, q: useTypedSearch(typed) };
  const conversations = useConversations({ role, ...filter });
  const { rows, isLoaded, query } = conversations;

  const isHolder = role === 'holder';
  const isNarrowed = typed !== '' || Object.values(filter).some(Boolean);
  const warning = isHolder && <PlanWarning style={styles.notice} />;
  const isFromDevice = !isLoaded && (!isOnline || query.error !== null);
  const deviceNote = isFromDevice && (
    <Notice
      tone='warning'
      message='Showing only what is saved on this device. There may be more.'
      style={styles.notice}
    >
      {isOnline && (
        <Button
          compact
          label='Try again'
          onPress={() => void query.refetch()}
        />
      )}
    </Notice>
  );

  return (
    <ScreenFrame title={isHolder ? 'Inbox' : 'Conversations'}>
      {(rows.length > 0 || isNarrowed) && (
        <InboxFilters
          search={typed}
          onSearch={setTyped}
          isHolder={isHolder}
          filter={chosen}
          onChange={setChosen}
        />
      )}
      {rows.length > 0 ? (
        <ConversationList
          // Each filter and search starts at the top.
          key={JSON.stringify(filter)}
          conversations={conversations}
          header={deviceNote || warning}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps='handled'
          contentContainerStyle={styles.empty}
        >
          {warning}
          {isLoaded ? (
            <NoConversations
              role={role}
              filter={filter}
              onClearFilter={() => {
                setChosen({});
                setTyped('');
              }}
            />
          ) : isFromDevice && isNarrowed ? (
            deviceNote
          ) : (
            <PendingView query={query} />
          )}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
