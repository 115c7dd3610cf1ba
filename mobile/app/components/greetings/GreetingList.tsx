import {
  type Company,
  greetingLimit,
  isPlanRunning,
  PLAN_NAMES,
  type Subscription,
} from '@voicemail/contract';
import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { GreetingBoard } from '../../../hooks/greetings/useGreetingSlots';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useRevealNewest } from '../../../hooks/greetings/useRevealNewest';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { useStack } from '../../../hooks/common/useStack';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { greetingTitle } from '../../../utils/greetingWords';
import { formatLongDate } from '../../../utils/longDate';
import { describeComingChange, erasureDate } from '../../../utils/planWords';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { EmptyView } from '../common/StateViews';
import { PlanWarning } from '../plan/PlanWarning';
import { GreetingRow, QueuedGreetingRow } from './GreetingRows';
import { ReorderList } from './ReorderList';

interface GreetingListProps {
  company: Company;
  subscription: Subscription;
  board: GreetingBoard;
  onOpen: (id: string) => void;
}

export function GreetingList(props: GreetingListProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const { board, onOpen } = props;
  const scroller = useRef<ScrollView>(null);
  useRevealNewest(scroller, board.used);
  const above = <AboveGreetings {...props} />;
  const below = <BelowGreetings {...props} />;
  if (board.live.length > 1) {
    return <ReorderList {...{ board, onOpen, above, below }} />;
  }
  return (
    <ScrollView
      ref={scroller}
      // Otherwise it takes the first tap meant for a row's Rename sheet.
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    >
      {above}
      {board.live.map(slot => (
        <GreetingRow key={slot.greeting.id} slot={slot} onOpen={onOpen} />
      ))}
      {below}
    </ScrollView>
  );
}

function AboveGreetings({
  subscription,
  board: { live, queued, used },
}: GreetingListProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const { plan, pendingPlan, currentPeriodEnd } = subscription;
  const limit = greetingLimit(plan);
  const [first, second] = live;
  const comingChange = describeComingChange(subscription);
  return (
    <>
      <PlanWarning />
      {comingChange &&
        (pendingPlan === 'single' && first && second ? (
          <Notice
            tone='warning'
            icon='clock-o'
            title={comingChange}
            message={`Only "${greetingTitle(first.greeting)}" will remain. Move another to the top to keep it instead. The rest are hidden, and erased on ${erasureDate(subscription, currentPeriodEnd)}.`}
          />
        ) : (
          <Notice
            icon='clock-o'
            title={`Your plan: ${PLAN_NAMES[plan]}`}
            message={comingChange}
          />
        ))}
      <View style={styles.usage}>
        <View style={styles.usageWords}>
          <AppText variant='label'>
            {used} of {limit} used
          </AppText>
          {second && (
            <AppText variant='caption' color='secondary'>
              Tap to edit, drag to reorder
            </AppText>
          )}
        </View>
        <View aria-hidden style={styles.pips}>
          {Array.from({ length: limit }, (_, index) => (
            <View
              key={index}
              style={[styles.pip, index < used && styles.usedPip]}
            />
          ))}
        </View>
      </View>
      {!first && queued.length === 0 && (
        <EmptyView
          icon='video-camera'
          title='No greetings yet'
          hint={
            plan === 'tree'
              ? 'Add one for each kind of job. Say who you are and what customers should film.'
              : 'Say who you are and what customers should film.'
          }
        />
      )}
    </>
  );
}

function BelowGreetings({
  company,
  subscription,
  board: { live, queued, hidden },
  onOpen,
}: GreetingListProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const navigation = useStack();
  const { shareCompany } = useShareLinks();
  return (
    <>
      {queued.map(send => (
        <QueuedGreetingRow key={send.id} send={send} />
      ))}
      {live.length > 0 && isPlanRunning(subscription.status) && (
        <Card flush style={styles.apart}>
          <ListRow
            divider
            icon='share-alt'
            title='Share your link'
            onPress={() => void shareCompany(company)}
          />
          <ListRow
            chevron
            icon='eye'
            title='See it as a customer'
            onPress={() =>
              navigation.navigate('CompanyPage', { slug: company.slug })
            }
          />
        </Card>
      )}
      {hidden.length > 0 && (
        <View style={styles.apart}>
          <Section title='Hidden from customers'>
            <AppText variant='detail' color='secondary'>
              {subscription.pendingPlan === 'tree'
                ? `These come back with Tree Box on ${formatLongDate(subscription.currentPeriodEnd)}.`
                : 'Change to Tree Box before they are erased, and they come back.'}
            </AppText>
            {hidden.map(slot => (
              <GreetingRow key={slot.greeting.id} slot={slot} onOpen={onOpen} />
            ))}
          </Section>
        </View>
      )}
    </>
  );
}
