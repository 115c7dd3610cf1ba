/** Whether icons can be drawn. On a phone, their font is installed with the app. */
export function useIconFont(): boolean {
  return true;
}
