import { DeviceEventEmitter } from 'react-native';
import { mockNativeModule } from '../../test/native-module';

const nativeModule = mockNativeModule(/^RN(App|GoogleMobileAds)/);
const ads = require('./admob').adMob('ca-app-pub-1/2');

const viewer = { userId: 'user', ticketId: 'ticket' };
const LOADED = { type: 'rewarded_loaded' };
const EARNED = { type: 'rewarded_earned_reward' };
const CLOSED = { type: 'closed' };
const FAILED = { type: 'error', error: { code: 'no-fill', message: 'No ad' } };

const emitting =
  (...bodies) =>
  async (requestId, adUnitId) => {
    for (const body of bodies) {
      DeviceEventEmitter.emit('rnapp_google_mobile_ads_rewarded_event', {
        requestId,
        adUnitId,
        body,
      });
    }
  };
const show = () => ads.show(viewer, () => true);

beforeEach(() => {
  for (const method of Object.values(nativeModule)) method.mockReset();
  nativeModule.loadAndShowConsentFormIfRequired.mockResolvedValue({ canRequestAds: true });
  nativeModule.rewardedLoad.mockImplementation(emitting(LOADED));
  nativeModule.rewardedShow.mockImplementation(emitting(EARNED, CLOSED));
});
afterEach(() => jest.useRealTimers());

test("a watched video carries the user and ticket for AdMob's callback, and is then released", async () => {
  expect(await show()).toBe('watched');

  const [, adUnitId, options] = nativeModule.rewardedLoad.mock.lastCall;
  expect(adUnitId).toBe('ca-app-pub-1/2');
  expect(options.serverSideVerificationOptions).toEqual({ userId: 'user', customData: 'ticket' });
  expect(nativeModule.rewardedDestroy).toHaveBeenCalledTimes(1);
});

test.each([
  ['is closed early', 'skipped', 'rewardedShow', emitting(CLOSED)],
  ['fails to load', 'noVideo', 'rewardedLoad', emitting(FAILED)],
  ['fails while playing', 'noVideo', 'rewardedShow', emitting(FAILED)],
  ['cannot be shown', 'noVideo', 'rewardedShow', () => Promise.reject(new Error('No activity'))],
])('a video that %s ends as %s', async (_, outcome, step, behaviour) => {
  nativeModule[step].mockImplementation(behaviour);

  expect(await show()).toBe(outcome);
});

test('a video that never loads is given up', async () => {
  jest.useFakeTimers();
  nativeModule.rewardedLoad.mockImplementation(emitting());

  const outcome = show();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toBe('noVideo');
});

test('a video that loads after the user has moved on is not played', async () => {
  expect(await ads.show(viewer, () => false)).toBe('skipped');
  expect(nativeModule.rewardedShow).not.toHaveBeenCalled();
});

test('without consent, the ads library is not even started', async () => {
  nativeModule.loadAndShowConsentFormIfRequired.mockResolvedValue({ canRequestAds: false });

  expect(await show()).toBe('noConsent');
  expect(nativeModule.initialize).not.toHaveBeenCalled();
});

test('earlier consent counts when the form cannot be fetched', async () => {
  nativeModule.requestInfoUpdate.mockRejectedValue(new Error('No network'));
  nativeModule.getConsentInfo.mockResolvedValue({ canRequestAds: true });

  expect(await show()).toBe('watched');
});

test.each([
  ['REQUIRED', true],
  ['NOT_REQUIRED', false],
])(
  'privacy choices that are %s show in Settings: %s',
  async (privacyOptionsRequirementStatus, shown) => {
    nativeModule.requestInfoUpdate.mockResolvedValue({ privacyOptionsRequirementStatus });

    expect(await ads.hasPrivacyChoices()).toBe(shown);
    expect(nativeModule.initialize).not.toHaveBeenCalled();
  },
);
