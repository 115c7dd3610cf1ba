export async function freeDiskBytes(): Promise<number> {
  // An insecure origin has no storage manager.
  const estimate = await navigator.storage?.estimate();
  return (estimate?.quota ?? Infinity) - (estimate?.usage ?? 0);
}

// A browser's clip is stored as it is filmed, so none goes astray.

export function releaseCameraFolder(): void {}

export async function findStrayClip(): Promise<null> {
  return null;
}

export function abandonedDraftId(): null {
  return null;
}
