import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { askForLocation, useLocation } from '.';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const [[, onAppStateChange]] = AppState.addEventListener.mock.calls;
const remove = jest.fn();

function deviceSays(status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status });
}

async function moveApp(state) {
  AppState.currentState = state;
  await act(async () => onAppStateChange(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Location.watchPositionAsync.mockImplementation(async (_, report) => {
    report({ coords: { latitude: 50, longitude: 8, accuracy: 12 } });
    return { remove };
  });
});

test('it asks only when told to, and a refusal starts no receiver', async () => {
  deviceSays('undetermined');
  const { result } = await renderHook(() => useLocation());
  await waitFor(() => expect(result.current.permission).toBe('undetermined'));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  deviceSays('denied');
  await act(askForLocation);
  expect(result.current).toEqual({ permission: 'denied', fix: null });
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('one receiver serves all screens, and stops in the background and when they are gone', async () => {
  deviceSays('granted');
  const { result, unmount } = await renderHook(() => [useLocation(), useLocation()][0]);
  await waitFor(() => expect(result.current.fix).toEqual({ lat: 50, lng: 8, accuracy: 12 }));
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);

  await moveApp('background');
  expect([result.current.fix, remove.mock.calls.length]).toEqual([null, 1]);
  await moveApp('active');
  expect(result.current.fix).not.toBeNull();
  await unmount();
  await waitFor(() => expect(remove).toHaveBeenCalledTimes(2));
});
