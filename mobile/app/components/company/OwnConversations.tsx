import { type ReactElement, useState } from 'react';
import { useCompanyThreads } from '../../../hooks/company/useCompanyThreads';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useStack } from '../../../hooks/common/useStack';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConversationRow } from '../threads/ConversationRow';

// More than this would push the greetings off a small screen.
const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 10;

/** Leads a returning customer from the company's link back to their threads. */
export function OwnConversations({
  companyId,
}: {
  companyId: string;
}): ReactElement | null {
  const styles = useThemedStyles(companyPageStyles);
  const navigation = useStack();
  const { rows, hasMore, loadMore } = useCompanyThreads(companyId);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (rows.length === 0) return null;

  function showMore(): void {
    setShown(shown + SHOWN_PER_TAP);
    if (rows.length < shown + SHOWN_PER_TAP) loadMore();
  }

  return (
    <>
      <AppText variant='heading' level={2} style={styles.heading}>
        Your conversations
      </AppText>
      <Card flush style={styles.conversations}>
        {rows.slice(0, shown).map(row => (
          <ConversationRow
            key={row.threadId}
            row={row}
            onOpen={threadId => navigation.navigate('Thread', { threadId })}
          />
        ))}
        {(rows.length > shown || hasMore) && (
          <Button variant='plain' label='Show more' onPress={showMore} />
        )}
      </Card>
    </>
  );
}
