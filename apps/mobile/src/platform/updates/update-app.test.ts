import { fetchUpdateAsync, reloadAsync } from 'expo-updates';
import { Linking } from 'react-native';
import { updateApp } from './update-app';

jest.mock('expo-updates', () => ({ isEnabled: true, fetchUpdateAsync: jest.fn(), reloadAsync: jest.fn() }));

test.each([
  ['there is one over the air', async () => ({ isNew: true }), [1, 0]],
  ['there is none', async () => ({ isNew: false }), [0, 1]],
  ['the service fails', () => Promise.reject(new Error('No answer')), [0, 1]],
])('an update restarts the app or opens the store when %s', async (_, answer, outcome) => {
  const openStore = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.clearAllMocks();
  fetchUpdateAsync.mockImplementation(answer);
  await updateApp();
  expect([reloadAsync.mock.calls.length, openStore.mock.calls.length]).toEqual(outcome);
});
