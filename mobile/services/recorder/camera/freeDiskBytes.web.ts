export async function freeDiskBytes(): Promise<number> {
  // An insecure origin has no storage manager.
  const estimate = await navigator.storage?.estimate();
  return (estimate?.quota ?? Infinity) - (estimate?.usage ?? 0);
}
