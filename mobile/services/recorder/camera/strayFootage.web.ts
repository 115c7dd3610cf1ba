// A browser's footage is stored as it is filmed, so none goes astray.

export function releaseCameraFolder(): void {}

export async function findStrayFootage(): Promise<null> {
  return null;
}

export function abandonedDraftId(): null {
  return null;
}
