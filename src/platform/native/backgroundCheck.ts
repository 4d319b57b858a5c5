import * as BackgroundTask from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import type { BackgroundCheck } from '../backgroundCheck';

const TASK_NAME = 'check-notifications';
// The shortest interval that Android allows. iOS treats it as a hint.
const INTERVAL_MINUTES = 15;

export const backgroundCheck: BackgroundCheck = {
  define(check) {
    defineTask(TASK_NAME, () =>
      check().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  async schedule() {
    const status = await BackgroundTask.getStatusAsync();
    if (status === BackgroundTask.BackgroundTaskStatus.Available) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
    }
  },

  async cancel() {
    if (await isTaskRegisteredAsync(TASK_NAME)) {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  },
};
