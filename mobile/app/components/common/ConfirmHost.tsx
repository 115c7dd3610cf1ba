/** Phones ask with the system's own dialog, so there is nothing to draw. */
export function ConfirmHost(): null {
  return null;
}
