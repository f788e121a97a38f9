const mockApi = jest.fn(async () => {});
const mockSignOut = [];
const mockExpo = {
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  AndroidImportance: {},
  getExpoPushTokenAsync: async () => ({ data: 'ExpoPushToken[a]' }),
  getDevicePushTokenAsync: async () => ({ data: 'fcm' }),
  unregisterForNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { link: '/flight/1' } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};
const mockMoEngage = Object.fromEntries(
  [
    'initialize',
    'enableSdk',
    'identifyUser',
    'registerForPush',
    'pushPermissionResponseAndroid',
    'passFcmPushToken',
    'logout',
    'disableSdk',
  ].map((name) => [name, jest.fn()]),
);

const mockFiles = new Set();
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_, name) => ({
    exists: mockFiles.has(name),
    create: () => mockFiles.add(name),
    delete: () => mockFiles.delete(name),
  })),
}));
jest.mock('expo-notifications', () => mockExpo);
jest.mock('react-native-moengage', () => ({ __esModule: true, default: mockMoEngage }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project' } } } }));
jest.mock('../server/api', () => ({ api: mockApi }));
jest.mock('../session/session', () => ({
  onSignOut: (step) => mockSignOut.push(step),
  useSession: { getState: () => ({ userId: 'lena' }) },
}));

function start(workspace = '') {
  jest.resetModules();
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MOENGAGE_WORKSPACE_ID = workspace;
  return jest.requireActual('./index');
}

test('an Expo token is registered once the member agrees, and withdrawn at sign-out', async () => {
  const push = start();
  await push.turnPushOn();
  expect(mockApi).toHaveBeenLastCalledWith('POST /push/devices', {
    body: {
      kind: 'expo',
      address: 'ExpoPushToken[a]',
      platform: jest.requireActual('react-native').Platform.OS,
    },
  });
  expect(await push.pushState()).toBe('on');

  await mockSignOut.at(-1).beforeSignOut();
  await mockSignOut.at(-1).cleanUp();
  expect(mockApi).toHaveBeenLastCalledWith('POST /push/devices/forget', {
    body: { address: 'ExpoPushToken[a]' },
  });
  expect(await push.pushState()).toBe('off');
});

test('a refusal registers nothing', async () => {
  const push = start();
  mockExpo.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await push.turnPushOn();
  expect(mockApi).not.toHaveBeenCalled();
});

test('the push that started the app is opened', () => {
  const open = jest.fn();
  start().devicePush.onOpen(open);
  expect(open).toHaveBeenCalledWith('/flight/1');
});

test("MoEngage starts on the member's yes, not on the system's permission", async () => {
  const push = start('workspace');
  await push.renewPush();
  expect(mockMoEngage.initialize).not.toHaveBeenCalled();

  await push.turnPushOn();
  expect(mockMoEngage.identifyUser).toHaveBeenCalledWith('lena');
  expect(mockApi).toHaveBeenLastCalledWith('POST /push/devices', { body: { kind: 'moengage' } });
  expect([...mockFiles]).toEqual(['moengage-consent']);
  await push.turnPushOff();
  expect(mockMoEngage.logout).toHaveBeenCalled();
  expect([mockMoEngage.disableSdk.mock.calls.length, mockFiles.size]).toEqual([1, 0]);
});
