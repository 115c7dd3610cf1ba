import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { needsAttention, type Send } from '../../../hooks/outbox/useOutbox';
import { useOutboxStatus } from '../../../hooks/outbox/useOutboxStatus';
import { themed } from '../../../styles/themed';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Meter } from '../common/Meter';
import { Sheet } from '../common/Sheet';
import { remedySheetOf } from './remedySheet';

const REMEDY_LABELS = {
  retry: 'Retry',
  redirect: 'Add to a conversation',
  rename: 'Rename',
};

interface SendStatusProps {
  send: Send;
  /** For a parent that is a sheet, and shows the remedy's form in its own place. */
  onOpenRemedy?: () => void;
}

/** How one unsent send stands, with the actions on it. It fills its parent's width. */
export function SendStatus({
  send,
  onOpenRemedy,
}: SendStatusProps): ReactElement {
  const styles = useThemedStyles(statusStyles);
  const { headline, detail, fraction, remedy, dropLabel, retry, save, drop } =
    useOutboxStatus(send);
  // An id rather than a flag, since a list may hand this cell another send.
  const [sheetFor, setSheetFor] = useState<string | null>(null);
  const sheet =
    sheetFor === send.id && remedySheetOf(send, () => setSheetFor(null));
  const openRemedy = onOpenRemedy ?? (() => setSheetFor(send.id));
  const isStuck = needsAttention(send);
  const isStacked = !!(remedy ?? save);

  return (
    <View style={styles.status} testID='send-status'>
      {fraction !== null && (
        <Meter
          fraction={fraction}
          label='Upload progress'
          color={isStuck ? 'danger' : 'accent'}
        />
      )}
      <View style={isStacked ? styles.stacked : styles.line}>
        <View
          style={!isStacked && styles.words}
          role={isStuck ? 'alert' : undefined}
        >
          <AppText variant='label' color={isStuck ? 'danger' : 'secondary'}>
            {headline}
          </AppText>
          {!!detail && <AppText variant='detail'>{detail}</AppText>}
        </View>
        <View style={[styles.actions, !remedy && styles.trailing]}>
          {remedy && (
            <Button
              compact
              variant={isStuck ? 'primary' : 'secondary'}
              label={REMEDY_LABELS[remedy]}
              onPress={remedy === 'retry' ? retry : openRemedy}
            />
          )}
          {save && (
            <Button compact variant='plain' label='Save video' onPress={save} />
          )}
          {dropLabel && (
            <Button
              compact
              variant={isStuck ? 'plainDanger' : 'plain'}
              label={dropLabel}
              onPress={drop}
            />
          )}
        </View>
      </View>
      {sheet && <Sheet {...sheet} />}
    </View>
  );
}

const statusStyles = themed(({ space }) => ({
  status: { alignSelf: 'stretch', gap: space.xs, paddingTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  stacked: { gap: space.sm, paddingBottom: space.xs },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  trailing: { justifyContent: 'flex-end' },
}));
