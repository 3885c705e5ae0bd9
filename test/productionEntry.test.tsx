import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';
import { createWidget } from 'expo-widgets';

import '../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { backendUrl: 'http://localhost:8080' } },
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: () => jest.requireActual('./sqlite').openTestConnection(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: async () => {},
}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('publishes a widget timeline from the background task, without any screen', async () => {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;

  await executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });

  expect(jest.mocked(createWidget).mock.results[0].value.updateTimeline).toHaveBeenCalled();
});

it('starts on the empty Trip List', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;

  render(<RootComponent />);

  expect(await screen.findByText('No trips yet', {}, { timeout: 30_000 })).toBeVisible();
});
