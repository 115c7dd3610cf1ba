import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './types';

const TASK_NAME = 'check-unread';
// The least that the library documents. The system may wait far longer.
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
  isSupported: true,
  define: check =>
    defineTask(TASK_NAME, () =>
      check().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed
      )
    ),
  start: () =>
    registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK_NAME),
};
