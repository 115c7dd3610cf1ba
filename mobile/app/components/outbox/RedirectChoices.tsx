import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOutboxActions } from '../../../hooks/outbox/useOutbox';
import { useRedirectChoices } from '../../../hooks/outbox/useOutboxRedirect';
import { runCommand } from '../../../hooks/outbox/useOutboxStatus';
import { themed } from '../../../styles/themed';
import { formatMoment } from '../../../utils/threadTimes';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { PendingView } from '../common/StateViews';
import { ClipPoster } from '../player/ClipPoster';

interface RedirectChoicesProps {
  sendId: string;
  company: { id: string; name: string };
  onDone: () => void;
}

/** The way on for a video that would have started one conversation too many. */
export function RedirectChoices({
  sendId,
  company,
  onDone,
}: RedirectChoicesProps): ReactElement {
  const styles = useThemedStyles(redirectStyles);
  const { retry } = useOutboxActions();
  const { threads, choose } = useRedirectChoices(sendId, company.id);
  return (
    <>
      <View style={styles.lead}>
        <AppText color='secondary'>
          {`Choose one of your open conversations with ${company.name}.`}
        </AppText>
      </View>
      {threads.data?.map(thread => (
        <ListRow
          key={thread.id}
          chevron
          divider
          title={thread.categoryName ?? 'Conversation'}
          subtitle={`Last message: ${formatMoment(thread.lastMessageAt, new Date())}`}
          leading={<ClipPoster url={thread.posterUrl} style={styles.poster} />}
          onPress={() => runCommand(choose(thread.id).then(onDone))}
        />
      )) ?? <PendingView query={threads} />}
      <Button
        variant='secondary'
        label='Retry as a new conversation'
        onPress={() => runCommand(retry(sendId).then(onDone))}
        style={styles.retry}
      />
    </>
  );
}

const redirectStyles = themed(({ space }) => ({
  poster: { width: 48, height: 48 },
  retry: { margin: space.lg, marginBottom: space.sm },
  lead: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
