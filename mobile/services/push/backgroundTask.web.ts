import type { BackgroundTask } from './types';

// Nothing wakes a closed page without a push vendor.
export const backgroundTask: BackgroundTask = {
  isSupported: false,
  define: () => {},
  start: async () => {},
  stop: async () => {},
};
