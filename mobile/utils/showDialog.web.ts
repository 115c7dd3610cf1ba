import type { Dialog } from './showDialog';
import { createSignal } from './signal';

export type { Dialog };

/** `Alert` does nothing on the web, so `ConfirmHost` draws these. */
export const dialogs = createSignal<Dialog>();

export const showDialog = dialogs.emit;
