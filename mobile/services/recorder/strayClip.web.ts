/** A browser's clip is stored as it is filmed, so none goes astray. */
export async function adoptStrayClip(): Promise<void> {}
