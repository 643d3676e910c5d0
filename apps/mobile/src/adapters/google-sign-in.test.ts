import { Platform } from 'react-native';
import { mockNativeModule } from '../../test/native-module';

const CANCELLED_CODE = '12501';
const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };

const nativeModule = mockNativeModule('RNGoogleSignin');
nativeModule.getConstants.mockReturnValue({ SIGN_IN_CANCELLED: CANCELLED_CODE });
const signIn = require('./google-sign-in').googleSignIn(CLIENT_IDS);

const createNativeError = (code) => Object.assign(new Error(code), { code });

test('configures the library with the client ids', () => {
  expect(nativeModule.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test('returns the ID token of the selected account', async () => {
  nativeModule.signIn.mockResolvedValueOnce({ idToken: 'token' });

  await expect(signIn.requestIdToken()).resolves.toBe('token');
});

test('signs out of Google first, so that the account chooser appears', async () => {
  const calls = [];
  nativeModule.signOut.mockImplementationOnce(async () => calls.push('signOut'));
  nativeModule.signIn.mockImplementationOnce(async () => {
    calls.push('signIn');
    return { idToken: 'token' };
  });

  await signIn.requestIdToken();

  expect(calls).toEqual(['signOut', 'signIn']);
});

test('returns null when the user cancels', async () => {
  nativeModule.signIn.mockRejectedValueOnce(createNativeError(CANCELLED_CODE));

  await expect(signIn.requestIdToken()).resolves.toBeNull();
});

test('rejects when the native sign-in fails', async () => {
  nativeModule.signIn.mockRejectedValueOnce(createNativeError('DEVELOPER_ERROR'));

  await expect(signIn.requestIdToken()).rejects.toThrow('DEVELOPER_ERROR');
});

test('rejects when the response has no ID token', async () => {
  nativeModule.signIn.mockResolvedValueOnce({ idToken: null });

  await expect(signIn.requestIdToken()).rejects.toThrow('webClientId');
});

test('rejects on Android without Play services', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  nativeModule.playServicesAvailable.mockRejectedValueOnce(
    createNativeError('PLAY_SERVICES_NOT_AVAILABLE'),
  );

  await expect(signIn.requestIdToken()).rejects.toThrow('PLAY_SERVICES_NOT_AVAILABLE');
  platform.restore();
});
