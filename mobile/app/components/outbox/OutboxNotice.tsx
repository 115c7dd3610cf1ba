import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import {
  needsAttention,
  needsOpenPage,
  useHasOutbox,
  useOutboxActions,
  useOutboxValue,
} from '../../../hooks/outbox/useOutbox';
import { runCommand, SENT_ANYWAY } from '../../../hooks/outbox/useOutboxStatus';
import { TONES, type Tone } from '../../../styles/look';
import { themed } from '../../../styles/themed';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { UnsentSheet } from './UnsentSheet';

interface StripProps {
  tone: Tone;
  icon: IconName;
  words: string;
  children?: ReactNode;
}

function Strip({ tone, icon, words, children }: StripProps): ReactElement {
  const { colors } = useLook();
  const styles = useThemedStyles(stripStyles);
  const { ink, ground } = TONES[tone];
  return (
    <View
      role='status'
      aria-live='polite'
      style={[styles.strip, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} size={14} color={ink} />
      <AppText variant='label' color={ink} style={styles.words}>
        {words}
      </AppText>
      {children}
    </View>
  );
}

function Strips(): ReactElement | null {
  const { dismiss } = useOutboxActions();
  const { sends, problem } = useOutboxValue(snapshot => snapshot);
  const [isReviewing, setIsReviewing] = useState(false);
  const isFocused = useIsFocused();
  if (isReviewing && !isFocused) setIsReviewing(false);
  if (!isFocused) return null;

  const stuck = sends.filter(needsAttention).length;
  const late = sends.find(({ state }) => state.status === 'sentAnyway');
  return (
    <>
      {problem !== null && (
        <Strip tone='danger' icon='exclamation-circle' words={problem} />
      )}
      {late && (
        <Strip tone='warning' icon='paper-plane' words={SENT_ANYWAY}>
          <Button
            compact
            variant='plain'
            label='OK'
            onPress={() => runCommand(dismiss(late.id))}
          />
        </Strip>
      )}
      {stuck > 0 && (
        <Strip
          tone='danger'
          icon='exclamation-circle'
          words={`${stuck} ${stuck === 1 ? 'item' : 'items'} couldn't be sent`}
        >
          <Button
            compact
            variant='plainDanger'
            label='Review'
            onPress={() => setIsReviewing(true)}
          />
        </Strip>
      )}
      {sends.some(needsOpenPage) && (
        <Strip
          tone='accent'
          icon='cloud-upload'
          words='Not sent yet. Keep this page open'
        />
      )}
      {isReviewing && <UnsentSheet onClose={() => setIsReviewing(false)} />}
    </>
  );
}

/** What the user must know of the outbox on any screen. Usually it draws nothing. */
export function OutboxNotice(): ReactElement | null {
  return useHasOutbox() ? <Strips /> : null;
}

const stripStyles = themed(({ space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
  },
  words: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
}));
