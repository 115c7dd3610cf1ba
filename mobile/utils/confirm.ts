import { type Dialog, showDialog } from './showDialog';

/** Resolves to true if the user agrees. Name the action in `confirmLabel`. */
export function confirm(question: Omit<Dialog, 'onAnswer'>): Promise<boolean> {
  return new Promise(onAnswer =>
    showDialog({ cancelLabel: 'Cancel', ...question, onAnswer })
  );
}

/** For a failure that has no place of its own on the screen. */
export function tell(news: Pick<Dialog, 'title' | 'message'>): Promise<void> {
  return new Promise(resolve =>
    showDialog({ ...news, confirmLabel: 'OK', onAnswer: () => resolve() })
  );
}
