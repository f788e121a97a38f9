import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { cacheStorage } from '../data/cache-storage';
import { queryClient } from '../data/query-client';
import { onSignOut, resumeSession, sessionSettled, signOut, startSession, useSession } from './session';

const mockKeychain = new Map();
const mockAuth = { onAuthStateChange: jest.fn(), signOut: jest.fn(async () => ({})) };

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('../server/supabase', () => ({
  getSupabase: async () => ({ auth: mockAuth }),
}));
jest.mock('../data/cache-storage', () => ({
  cacheStorage: { read: async () => undefined, write: async () => {}, remove: jest.fn(async () => {}) },
}));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: async () => true } }));

const sessionOf = (id) => ({ user: { id, email: `${id}@members.example` } });
const cleanUp = jest.fn();
onSignOut({ cleanUp });

async function authReports(event, session = null) {
  mockAuth.onAuthStateChange.mock.lastCall[0](event, session);
  await sessionSettled();
}

beforeEach(async () => {
  await SecureStore.setItemAsync('session', JSON.stringify(sessionOf('lena')));
  startSession();
  await sessionSettled();
  queryClient.setQueryData(['GET /me'], { id: 'lena' });
  cleanUp.mockClear();
  jest.mocked(cacheStorage.remove).mockClear();
});

afterEach(signOut);

test('the session in the keychain counts, also when it cannot be refreshed', async () => {
  await authReports('INITIAL_SESSION');
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', userId: 'lena' });
});

test('a session that the server ends clears the cache, and keeps unsent work for the same member', async () => {
  await authReports('SIGNED_OUT');
  expect(useSession.getState().status).toBe('signedOut');
  expect(queryClient.getQueryData(['GET /me'])).toBeUndefined();

  await authReports('SIGNED_IN', sessionOf('lena'));
  expect(cleanUp).not.toHaveBeenCalled();
});

test("another member never inherits the last one's data", async () => {
  await authReports('SIGNED_IN', sessionOf('jonas'));
  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryData(['GET /me'])).toBeUndefined();
  expect(useSession.getState().userId).toBe('jonas');
});

test("nor when they signed in from another of the browser's tabs", async () => {
  await AsyncStorage.setItem('device-owner', 'jonas');
  await authReports('SIGNED_IN', sessionOf('jonas'));
  expect(queryClient.getQueryData(['GET /me'])).toBeUndefined();
  expect(cleanUp).not.toHaveBeenCalled();
});

test("an early start opens the owner's session, and leaves another member's to the full start", async () => {
  useSession.setState({ status: 'loading' }, true);
  await resumeSession();
  expect(useSession.getState().userId).toBe('lena');

  useSession.setState({ status: 'loading' }, true);
  await SecureStore.setItemAsync('session', JSON.stringify(sessionOf('jonas')));
  await resumeSession();
  expect(useSession.getState().status).toBe('loading');
  expect(cleanUp).not.toHaveBeenCalled();

  startSession();
  await sessionSettled();
  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(useSession.getState().userId).toBe('jonas');
});

test.each(['{"user":', '{}'])('the damaged session %s leads to the sign-in', async (stored) => {
  useSession.setState({ status: 'loading' }, true);
  await SecureStore.setItemAsync('session', stored);
  startSession();
  await sessionSettled();
  expect(useSession.getState().status).toBe('signedOut');
});

test('signing out empties keychain and cache, also when the server does not answer', async () => {
  mockAuth.signOut.mockResolvedValueOnce({ error: new Error('Network request failed') });
  await signOut();
  expect(mockKeychain.size).toBe(0);
  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(cacheStorage.remove).toHaveBeenCalled();
});
