export const AFTER_FIRST_UNLOCK = 'afterFirstUnlock';

export const phoneKeychain = {
  items: new Map<string, { value: string; level?: string }>(),
  /** A locked keychain throws. */
  isLocked: false,
  reset() {
    this.items.clear();
    this.isLocked = false;
  },
};

function itemsFor(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  if (phoneKeychain.isLocked) throw new Error('User interaction not allowed');
  return phoneKeychain.items;
}

export async function getItemAsync(key: string) {
  return itemsFor(key).get(key)?.value ?? null;
}

export async function setItemAsync(
  key: string,
  value: string,
  options?: { keychainAccessible?: string }
) {
  // An overwrite keeps the level of the first write.
  const old = itemsFor(key).get(key);
  itemsFor(key).set(key, {
    value,
    level: old ? old.level : options?.keychainAccessible,
  });
}

export async function deleteItemAsync(key: string) {
  itemsFor(key).delete(key);
}
