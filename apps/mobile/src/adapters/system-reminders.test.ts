import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { mockNativeModule } from '../../test/native-module';

const reminder = {
  id: '7',
  fireAt: Date.parse('2027-01-09T18:45Z'),
  title: 'Göztepe v Nîmes',
  body: 'Kick-off at 19:00',
  channelName: 'Kick-off reminders',
  url: 'matchprobability://match/7',
};

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const nativeModule = mockNativeModule('AlarmsAndroid');
  const { systemReminders } = require('./system-reminders.ts');
  const getApiLevel = jest.spyOn(Platform, 'Version', 'get');
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  test.each([
    { apiLevel: 32, requestCount: 0 },
    { apiLevel: 33, requestCount: 1 },
  ])(
    'makes $requestCount runtime permission requests on API $apiLevel',
    async ({ apiLevel, requestCount }) => {
      getApiLevel.mockReturnValue(apiLevel);

      await systemReminders.requestPermission();

      expect(requestPermission).toHaveBeenCalledTimes(requestCount);
    },
  );

  test.each([true, false])('returns whether notifications are enabled (%s)', async (isEnabled) => {
    nativeModule.areNotificationsEnabled.mockResolvedValue(isEnabled);

    await expect(systemReminders.requestPermission()).resolves.toBe(isEnabled);
  });

  test.each([
    { isExact: true, expected: 'exact' },
    { isExact: false, expected: 'inexact' },
  ])('schedules an $expected alarm', async ({ isExact, expected }) => {
    nativeModule.schedule.mockResolvedValue(isExact);

    await expect(systemReminders.schedule(reminder)).resolves.toBe(expected);
    expect(nativeModule.schedule).toHaveBeenCalledWith(reminder);
  });

  test('rejects when the native module cannot schedule', async () => {
    nativeModule.schedule.mockRejectedValue(new Error('Too many alarms'));

    await expect(systemReminders.schedule(reminder)).rejects.toThrow('Too many alarms');
  });

  test('cancels an alarm by id', async () => {
    await systemReminders.cancel('7');

    expect(nativeModule.cancel).toHaveBeenCalledWith('7');
  });

  test('opens the exact alarm settings for exactAlarms', async () => {
    await systemReminders.openSettings('exactAlarms');

    expect(nativeModule.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test("opens the app's settings for notifications", async () => {
    await systemReminders.openSettings('notifications');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const nativeModule = {
    requestPermissions: jest.fn(),
    addNotificationRequest: jest.fn(),
    removePendingNotificationRequests: jest.fn(),
    removeDeliveredNotifications: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.RNCPushNotificationIOS = nativeModule;
  const { systemReminders } = require('./system-reminders.ios.ts');

  test.each([
    { name: 'denied', authorizationStatus: 1, expected: false },
    { name: 'authorized', authorizationStatus: 2, expected: true },
    { name: 'provisional', authorizationStatus: 3, expected: true },
  ])('maps the $name status to $expected', async ({ authorizationStatus, expected }) => {
    nativeModule.requestPermissions.mockResolvedValue({ alert: false, authorizationStatus });

    await expect(systemReminders.requestPermission()).resolves.toBe(expected);
  });

  test('rejects when the permission request fails', async () => {
    nativeModule.requestPermissions.mockRejectedValue(new Error('Request failed'));

    await expect(systemReminders.requestPermission()).rejects.toThrow('Request failed');
  });

  test('schedules a notification with the deep link in userInfo', async () => {
    const { id, title, body, url } = reminder;

    await expect(systemReminders.schedule(reminder)).resolves.toBe('exact');
    expect(nativeModule.addNotificationRequest).toHaveBeenCalledWith(
      expect.objectContaining({
        id,
        title,
        body,
        fireDate: '2027-01-09T18:45:00.000Z',
        userInfo: { url },
      }),
    );
  });

  test('cancels a notification by id', async () => {
    await systemReminders.cancel('7');

    expect(nativeModule.removePendingNotificationRequests).toHaveBeenCalledWith(['7']);
  });

  test('dismisses a delivered notification on cancellation', async () => {
    await systemReminders.cancel('7');

    expect(nativeModule.removeDeliveredNotifications).toHaveBeenCalledWith(['7']);
  });
});
