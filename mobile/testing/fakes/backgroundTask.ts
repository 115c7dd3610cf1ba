// Stands in for both expo-background-task and expo-task-manager.
const defined = new Map<string, () => Promise<number>>();
const registered = new Set<string>();

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

/** Runs what the app has registered, as the system would, and gives the results. */
export function wakePhone() {
  return Promise.all([...registered].map(name => defined.get(name)!()));
}

export function defineTask(name: string, task: () => Promise<number>) {
  defined.set(name, task);
}

export async function registerTaskAsync(name: string) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  registered.add(name);
}

export async function unregisterTaskAsync(name: string) {
  registered.delete(name);
}
