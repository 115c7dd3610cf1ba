import { confirm } from '../../../utils/confirm';

export function confirmDiscard(confirmLabel = 'Discard'): Promise<boolean> {
  return confirm({
    title: 'Discard this video?',
    message: 'It hasn’t been sent, and you can’t get it back.',
    confirmLabel,
    cancelLabel: 'Keep it',
    destructive: true,
  });
}
