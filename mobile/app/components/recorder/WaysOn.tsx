import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHandoff } from '../../../hooks/common/useHandoff';
import { useThemedStyles } from '../../../hooks/common/useLook';
import {
  type Destination,
  greetingDestination,
  replyDestination,
  type WayOn,
} from '../../../hooks/recorder/useSendBlock';
import { useSession } from '../../../hooks/account/useSession';
import { useStack } from '../../../hooks/common/useStack';
import { reviewStyles } from '../../../styles/RecorderScreenStyles';
import { Button } from '../common/Button';
import { ConversationRow } from '../threads/ConversationRow';

interface WaysOnProps {
  ways: WayOn[];
  /** Where the video was meant to go, if that is known. */
  destination: Destination | null;
  onRedirect: (destination: Destination) => void;
}

export function WaysOn({ ways, ...rest }: WaysOnProps): ReactElement {
  const styles = useThemedStyles(reviewStyles);
  return (
    <View style={styles.ways}>
      {ways.map(way => (
        <Way key={way.kind} way={way} {...rest} />
      ))}
    </View>
  );
}

function Way({
  way,
  destination,
  onRedirect,
}: Omit<WaysOnProps, 'ways'> & { way: WayOn }): ReactElement | null {
  const navigation = useStack();
  const { user } = useSession();
  const { dial, sms } = useHandoff();

  switch (way.kind) {
    case 'addTo':
      return (
        <View role='group' aria-label='Add to an open conversation'>
          {way.conversations.map(row => (
            <ConversationRow
              key={row.threadId}
              row={row}
              onOpen={() => onRedirect(replyDestination(row))}
            />
          ))}
        </View>
      );
    case 'contact':
      return (
        <>
          <Button
            icon='phone'
            label='Call customer'
            onPress={() => dial(way.phone)}
          />
          <Button
            variant='secondary'
            icon='comment'
            label='Text customer'
            onPress={() => sms(way.phone)}
          />
        </>
      );
    case 'plans':
      return (
        <Button
          variant='secondary'
          label='See plans'
          onPress={() => navigation.navigate('Plan')}
        />
      );
    case 'find':
      return user.role === 'caller' ? (
        <Button
          variant='secondary'
          icon='search'
          label='Find another business'
          onPress={() => navigation.popTo('Home', { screen: 'Find' })}
        />
      ) : null;
    case 'newGreeting':
      return (
        destination && (
          <Button
            variant='secondary'
            label='Make it a new greeting'
            onPress={() =>
              onRedirect(
                greetingDestination({
                  purpose: 'greeting',
                  categoryName: destination.categoryName ?? undefined,
                  prompt: destination.prompt ?? undefined,
                })
              )
            }
          />
        )
      );
  }
}
