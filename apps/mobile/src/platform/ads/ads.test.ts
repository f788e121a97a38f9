const mockInitialize = jest.fn();
const mockConsent = {
  gatherConsent: jest.fn(),
  getUserChoices: jest.fn(),
  requestInfoUpdate: jest.fn(),
  showPrivacyOptionsForm: jest.fn(),
};
jest.mock('react-native-google-mobile-ads', () => ({
  __esModule: true,
  default: () => ({ initialize: mockInitialize }),
  AdsConsent: mockConsent,
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
}));

for (const name of ['IOS_APP_ID', 'ANDROID_APP_ID', 'IOS_UNIT_ID', 'ANDROID_UNIT_ID']) {
  process.env[`EXPO_PUBLIC_ADMOB_${name}`] = 'id';
}
const { adNetwork } = jest.requireActual('./index');

test.each([
  ['no answer', false, false, false],
  ['a refusal', true, false, false],
  ['consent', true, true, true],
])(
  'AdMob starts only after consent: %s',
  async (_, canRequestAds, storeAndAccessInformationOnDevice, starts) => {
    mockInitialize.mockClear();
    mockConsent.gatherConsent.mockResolvedValue({ canRequestAds });
    mockConsent.getUserChoices.mockResolvedValue({ storeAndAccessInformationOnDevice });
    expect((await adNetwork.start()) !== null).toBe(starts);
    expect(mockInitialize).toHaveBeenCalledTimes(starts ? 1 : 0);
  },
);

test.each([
  ['REQUIRED', true],
  ['NOT_REQUIRED', false],
])('the form to change consent is shown only where Google has one: %s', async (status, shown) => {
  mockConsent.showPrivacyOptionsForm.mockClear();
  mockConsent.requestInfoUpdate.mockResolvedValue({ privacyOptionsRequirementStatus: status });
  expect(await adNetwork.reviewConsent()).toBe(shown);
  expect(mockConsent.showPrivacyOptionsForm).toHaveBeenCalledTimes(Number(shown));
});
