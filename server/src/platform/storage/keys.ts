// No segment starts with a dot, so no key leaves its folder, and none needs escaping.
const KEY = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

export function isKey(text: string): boolean {
  return KEY.test(text);
}

export function checkedKey(key: string): string {
  if (!isKey(key)) throw new Error(`Not a storage key: ${key}`);
  return key;
}

/** Ends in a slash, so that `videos/1` never matches `videos/10`. */
export function checkedPrefix(prefix: string): string {
  return prefix === '' ? '' : `${checkedKey(prefix.replace(/\/$/, ''))}/`;
}
