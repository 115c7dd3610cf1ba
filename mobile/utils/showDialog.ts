import { Alert, type AlertButton } from 'react-native';

export interface Dialog {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onAnswer: (accepted: boolean) => void;
}

export function showDialog(dialog: Dialog): void {
  const decline = (): void => dialog.onAnswer(false);
  const accept: AlertButton = {
    text: dialog.confirmLabel,
    style: dialog.destructive ? 'destructive' : 'default',
    onPress: () => dialog.onAnswer(true),
  };
  Alert.alert(
    dialog.title,
    dialog.message,
    dialog.cancelLabel
      ? [
          { text: dialog.cancelLabel, style: 'cancel', onPress: decline },
          accept,
        ]
      : [accept],
    { cancelable: true, onDismiss: decline }
  );
}
