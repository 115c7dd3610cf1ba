/** The screen stays on while this holds a tag. */
export const wakeTags = new Set<string>();

export async function activateKeepAwakeAsync(tag: string) {
  wakeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  wakeTags.delete(tag);
}
