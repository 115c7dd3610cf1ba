import { createContext } from 'react';

export const TAB_RAIL_WIDTH = 116;
export const LIST_PANE_WIDTH = 380;

export interface Panes {
  /** The tabs are a rail, and a thread opens beside the list. */
  isSplit: boolean;
  /** The thread that is open beside the list. */
  openThreadId: string | null;
}

/** Only the web's stack splits the window. */
export const PanesContext = createContext<Panes>({
  isSplit: false,
  openThreadId: null,
});
