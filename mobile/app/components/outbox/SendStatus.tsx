import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/useLook';
import { needsAttention, type OutboxItem } from '../../../hooks/useOutbox';
import { useOutboxStatus } from '../../../hooks/useOutboxStatus';
import { themed } from '../../../styles/themed';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Meter } from '../common/Meter';
import { RedirectSheet } from './RedirectSheet';
import { RenameSendSheet } from './RenameSendSheet';

const REMEDY_LABELS = {
  retry: 'Retry',
  redirect: 'Add to a conversation',
  rename: 'Rename',
};

/** How one unsent item stands, with the actions on it. It fills its parent's width. */
export function SendStatus({ item }: { item: OutboxItem }): ReactElement {
  const styles = useThemedStyles(statusStyles);
  const { headline, detail, fraction, remedy, dropLabel, retry, drop } =
    useOutboxStatus(item);
  // An id rather than a flag, since a list may hand this cell another item.
  const [sheetFor, setSheetFor] = useState<string | null>(null);
  const closeSheet = (): void => setSheetFor(null);
  const isStuck = needsAttention(item);
  const { target } = item;

  return (
    <View style={styles.status} testID='send-status'>
      {fraction !== null && (
        <Meter
          fraction={fraction}
          label='Upload progress'
          color={isStuck ? 'danger' : 'accent'}
        />
      )}
      <View style={remedy ? styles.stacked : styles.line}>
        <View
          style={!remedy && styles.words}
          role={isStuck ? 'alert' : undefined}
        >
          <AppText variant='label' color={isStuck ? 'danger' : 'secondary'}>
            {headline}
          </AppText>
          {!!detail && <AppText variant='detail'>{detail}</AppText>}
        </View>
        <View style={styles.actions}>
          {remedy && (
            <Button
              compact
              variant={isStuck ? 'primary' : 'secondary'}
              label={REMEDY_LABELS[remedy]}
              onPress={remedy === 'retry' ? retry : () => setSheetFor(item.id)}
            />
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
      {sheetFor === item.id && target.kind === 'thread' && (
        <RedirectSheet
          itemId={item.id}
          company={target.company}
          onClose={closeSheet}
        />
      )}
      {sheetFor === item.id && target.kind === 'greeting' && (
        <RenameSendSheet
          itemId={item.id}
          refusedName={target.categoryName ?? ''}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const statusStyles = themed(({ space }) => ({
  status: { alignSelf: 'stretch', gap: space.xs, paddingTop: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  stacked: { gap: space.sm, paddingBottom: space.xs },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
}));
