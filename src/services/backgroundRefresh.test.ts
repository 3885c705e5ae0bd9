import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));

async function runDefinedTask(): Promise<unknown> {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => jest.clearAllMocks());

it('defines the task synchronously, before the system can start it', () => {
  void registerBackgroundRefresh(async () => {});

  expect(defineTask).toHaveBeenCalledWith('fairmile.refresh', expect.any(Function));
});

it('registers the task with a minimum interval of 60 minutes', async () => {
  await registerBackgroundRefresh(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith('fairmile.refresh', { minimumInterval: 60 });
});

it('refreshes once for each run and reports success', async () => {
  const refresh = jest.fn(async () => {});
  await registerBackgroundRefresh(refresh);

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
  expect(refresh).toHaveBeenCalledTimes(1);
});

it('reports failure when the refresh rejects', async () => {
  await registerBackgroundRefresh(() => Promise.reject(new Error('database is locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});

it('resolves when the system refuses the registration', async () => {
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(new Error('restricted'));

  await expect(registerBackgroundRefresh(async () => {})).resolves.toBeUndefined();
});
