import type { ReactElement, Ref } from 'react';
import type { TimelineRow } from '../../../hooks/threads/useThread';

export interface ScrollerHandle {
  scrollToEnd(): void;
}

/** `below` is how much of the content lies under the view. */
export interface ScrollerEvents {
  onMove(y: number, below: number): void;
  /** The content or the view changed size: a message, a keyboard, a status. */
  onResize(below: number): void;
}

/** A list that starts at its end, and holds still when rows come above the view. */
export interface MessageScrollerProps extends ScrollerEvents {
  ref: Ref<ScrollerHandle>;
  rows: TimelineRow[];
  renderRow(row: TimelineRow): ReactElement;
  header: ReactElement;
  footer: ReactElement;
  onNearStart(): void;
}
