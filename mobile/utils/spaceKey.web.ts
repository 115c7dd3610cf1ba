function pressChoice(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!target.matches('[role=radio], [role=switch], [role=tab]')) return;
  event.preventDefault();
  if (!repeat) target.click();
}

/** React Native for Web lets Space press buttons only. */
export function watchSpaceKey(): () => void {
  document.addEventListener('keydown', pressChoice);
  return () => document.removeEventListener('keydown', pressChoice);
}
