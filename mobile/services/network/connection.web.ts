export function watchConnection(report: (online: boolean) => void): void {
  const check = (): void => report(navigator.onLine);
  window.addEventListener('online', check);
  window.addEventListener('offline', check);
  check();
}
