import {
  type Company,
  type Greeting,
  isPlanRunning,
  PLAN_NAMES,
  refuseAnotherGreeting,
  type Subscription,
} from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Naming } from '../../../hooks/greetings/useGreetingForm';
import { useGreetingSlots } from '../../../hooks/greetings/useGreetingSlots';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useStack } from '../../../hooks/common/useStack';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenFrame } from '../common/ScreenFrame';
import { GreetingList } from './GreetingList';
import { GreetingSheet } from './GreetingSheet';
import { NewGreetingSheet } from './NewGreetingSheet';

type OpenSheet =
  { kind: 'new'; id?: undefined } | { kind: 'actions'; id: string };

interface GreetingManagerProps {
  company: Company;
  subscription: Subscription;
  greetings: Greeting[];
}

/** The Greetings tab of a holder who has a company and has bought a plan. */
export function GreetingManager({
  company,
  subscription,
  greetings,
}: GreetingManagerProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const navigation = useStack();
  const board = useGreetingSlots(greetings);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const close = (): void => setSheet(null);

  const isTree = subscription.plan === 'tree';
  const limitReached = refuseAnotherGreeting(subscription.plan, board.used);
  const opened = greetings.find(({ id }) => id === sheet?.id);
  const naming: Naming = {
    needsName: isTree,
    takenNames: [...board.names].flatMap(([id, name]) =>
      id === opened?.id ? [] : name
    ),
  };

  return (
    <ScreenFrame
      title='Greetings'
      actions={
        <Button
          compact
          variant='plain'
          label={PLAN_NAMES[subscription.plan]}
          accessibilityLabel={`Plan: ${PLAN_NAMES[subscription.plan]}`}
          onPress={() => navigation.navigate('Plan')}
        />
      }
      footer={
        <View style={styles.addBar}>
          {limitReached && (
            <AppText variant='detail' color='secondary' style={styles.grow}>
              {limitReached.message}
            </AppText>
          )}
          <Button
            icon='plus'
            label={limitReached ? 'Add' : 'Add greeting'}
            accessibilityLabel='Add greeting'
            disabled={!!limitReached || !isPlanRunning(subscription.status)}
            style={!limitReached && styles.grow}
            onPress={() => setSheet({ kind: 'new' })}
          />
        </View>
      }
    >
      <GreetingList
        {...{ company, subscription, board }}
        onOpen={id => setSheet({ kind: 'actions', id })}
      />
      <NewGreetingSheet
        visible={sheet?.kind === 'new'}
        naming={naming}
        serviceType={company.serviceType}
        slotsUsed={board.used}
        onClose={close}
      />
      {opened && (
        <GreetingSheet
          {...{ company, board, naming }}
          hasLink={isTree && isPlanRunning(subscription.status)}
          greeting={opened}
          onClose={close}
        />
      )}
    </ScreenFrame>
  );
}
