import type { ComponentProps } from 'react';
import type { Send } from '../../../hooks/outbox/useOutbox';
import type { Sheet } from '../common/Sheet';
import { RedirectChoices } from './RedirectChoices';
import { RenameSendForm } from './RenameSendForm';

/** What a sheet shows to mend a refused new thread or greeting. */
export function remedySheetOf(
  { id, target }: Send,
  onClose: () => void
): ComponentProps<typeof Sheet> | null {
  const sheet = { visible: true, onClose };
  const form = { sendId: id, onDone: onClose };
  if (target.kind === 'thread') {
    return {
      ...sheet,
      flush: true,
      title: 'Add to a conversation',
      children: <RedirectChoices {...form} company={target.company} />,
    };
  }
  if (target.kind !== 'greeting') return null;
  return {
    ...sheet,
    title: 'Rename this greeting',
    children: (
      <RenameSendForm {...form} refusedName={target.categoryName ?? ''} />
    ),
  };
}
