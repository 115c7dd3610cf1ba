import { type ReactElement, useEffect, useState } from 'react';
import { Modal, View } from 'react-native';
import { useBrowserBack } from '../../../hooks/common/useBrowserBack';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { type Dialog, dialogs } from '../../../utils/showDialog.web';
import { AppText } from './AppText';
import { Button } from './Button';

/** Draws what `confirm` and `tell` ask for, one at a time. */
export function ConfirmHost(): ReactElement | null {
  const styles = useThemedStyles(dialogStyles);
  const [queue, setQueue] = useState<Dialog[]>([]);
  useEffect(
    () => dialogs.subscribe(next => setQueue(waiting => [...waiting, next])),
    []
  );

  const [dialog] = queue;
  const answer = (accepted: boolean): void => {
    setQueue(waiting => waiting.filter(other => other !== dialog));
    dialog?.onAnswer(accepted);
  };
  useBrowserBack(dialog && (() => answer(false)));
  if (!dialog) return null;
  return (
    <Modal
      transparent
      aria-label={dialog.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <AppText variant='heading' level={2}>
            {dialog.title}
          </AppText>
          {!!dialog.message && (
            <AppText color='secondary'>{dialog.message}</AppText>
          )}
          {/* Cancel comes first, so that it is the one with the focus. */}
          <View style={styles.actions}>
            {!!dialog.cancelLabel && (
              <Button
                variant='secondary'
                label={dialog.cancelLabel}
                onPress={() => answer(false)}
                style={styles.action}
              />
            )}
            <Button
              variant={dialog.destructive ? 'danger' : 'primary'}
              label={dialog.confirmLabel}
              onPress={() => answer(true)}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const dialogStyles = themed(({ colors, radius, space }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.xl,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.sm,
    marginTop: space.md,
  },
  action: { flexGrow: 1 },
}));
