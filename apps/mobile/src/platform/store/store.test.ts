let mockLoginSucceeds = true;
const mockHandlers = {};
const mockRegister = (name) => (handler) => {
  mockHandlers[name] = handler;
  return () => delete mockHandlers[name];
};
const mockNami = {
  Nami: { sdkConfigured: async () => false, configure: async () => true },
  NamiCustomerManager: {
    loggedInId: jest.fn(),
    logout: jest.fn(() => mockHandlers.account('logout', true)),
    registerAccountStateHandler: mockRegister('account'),
    login: jest.fn(() => mockHandlers.account('login', mockLoginSucceeds)),
  },
  NamiCampaignManager: {
    launch: jest.fn((_label, _url, _context, onResult, onAction) => {
      onResult(true);
      ['SHOW_PAYWALL', 'PURCHASE_SUCCESS'].forEach((action) => onAction({ action }));
    }),
  },
  NamiPurchaseManager: {
    registerRestorePurchasesHandler: mockRegister('restore'),
    restorePurchases: () => ['started', 'finished'].forEach((state) => mockHandlers.restore(state)),
  },
  NamiEntitlementManager: { isEntitlementActive: async (name) => name === 'premium' },
};
jest.mock('react-native-nami-sdk', () => mockNami);
jest.mock('../session/session', () => ({ onSignOut() {} }));

process.env.EXPO_PUBLIC_NAMI_IOS_APP_ID = process.env.EXPO_PUBLIC_NAMI_ANDROID_APP_ID = 'app';
const { store } = jest.requireActual('./index');

beforeEach(() => {
  jest.clearAllMocks();
  mockLoginSucceeds = true;
});

test("a purchase is made under the member's id", async () => {
  const onPurchase = jest.fn();
  await store.showPaywall('lena', onPurchase);
  expect(mockNami.NamiCustomerManager.login).toHaveBeenCalledWith('lena');
  expect(onPurchase).toHaveBeenCalledTimes(1);
});

test('another member who is still logged in is logged out first', async () => {
  const { loggedInId, logout, login } = mockNami.NamiCustomerManager;
  loggedInId.mockResolvedValueOnce('jonas');
  await store.showPaywall('lena', jest.fn());
  expect(logout.mock.invocationCallOrder[0]).toBeLessThan(login.mock.invocationCallOrder[0]);
});

test('nothing is sold to a member whom Nami could not log in', async () => {
  mockLoginSucceeds = false;
  await expect(store.showPaywall('lena', jest.fn())).rejects.toThrow();
  expect(mockNami.NamiCampaignManager.launch).not.toHaveBeenCalled();
});

test('a restore finds a running subscription', async () => {
  expect(await store.restore('lena')).toBe(true);
});
