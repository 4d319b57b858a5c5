import * as BackgroundTask from 'expo-background-task';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { backgroundCheck } from './backgroundCheck';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

beforeEach(jest.clearAllMocks);

it.each([
  ['resolves', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['rejects', () => Promise.reject(new Error('offline')), BackgroundTaskResult.Failed],
])('reports the result of a check that %s', async (_name, check, expectedResult) => {
  backgroundCheck.define(check);

  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await runTask()).toBe(expectedResult);
});

it('registers the defined task', async () => {
  jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
  backgroundCheck.define(async () => {});

  await backgroundCheck.schedule();

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('registers nothing where background tasks are restricted', async () => {
  jest.mocked(BackgroundTask.getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await backgroundCheck.schedule();

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

it('unregisters a registered task', async () => {
  jest.mocked(isTaskRegisteredAsync).mockResolvedValue(true);

  await backgroundCheck.cancel();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
});
