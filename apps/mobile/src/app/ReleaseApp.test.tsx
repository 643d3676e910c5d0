import { getMatch } from '@fmp/contract/match-detail';
import { listTracked } from '@fmp/contract/tracking';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, NativeModules } from 'react-native';
import * as iap from 'react-native-iap';
import { removeBuiltInsMissingInHermes } from '../../test/hermes-built-ins';
import { mockNativeModule } from '../../test/native-module';
import { createTransport } from '../api/transport';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');
jest.mock('../api/transport');
jest.useFakeTimers();

const keychainModule = mockNativeModule('RNKeychainManager');
const widgetModule = mockNativeModule('HomeWidget');
mockNativeModule(/^RN(App|Google)/).getConstants.mockReturnValue({});
NativeModules.RNCPushNotificationIOS = { addListener() {}, removeListeners() {} };

removeBuiltInsMissingInHermes();
require('../i18n/plural-rules');
const { ReleaseApp } = require('./ReleaseApp');

const MATCH_URL = 'matchprobability://match/m_7';
const TOKENS = {
  userId: '4f0c1c9e-6f0a-4a53-9d55-0d6a3f1f7b11',
  accessToken: 'access',
  refreshToken: 'refresh',
};
const sendRequest = jest.fn();

function emitEvent(emitter, eventName, event) {
  const subscriptions = emitter.addEventListener.mock.calls.filter(([name]) => name === eventName);
  return act(async () => {
    for (const [, listener] of subscriptions) listener(event);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  createTransport.mockReturnValue(sendRequest);
  sendRequest.mockRejectedValue(new Error('Server unavailable'));
  iap.initConnection.mockRejectedValue(new Error('Store unavailable'));
  iap.purchaseUpdatedListener.mockReturnValue({ remove() {} });
  keychainModule.getGenericPasswordForOptions.mockResolvedValue({
    password: JSON.stringify(TOKENS),
  });
  Linking.getInitialURL.mockResolvedValue(null);
});

test('shows the sign-in screen when the keychain is empty', async () => {
  keychainModule.getGenericPasswordForOptions.mockResolvedValue(false);

  await render(<ReleaseApp />);

  expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
});

test('opens the match of the launch URL on a cold start', async () => {
  Linking.getInitialURL.mockResolvedValue(MATCH_URL);

  await render(<ReleaseApp />);

  await screen.findByRole('button', { name: 'Back' });
  expect(sendRequest).toHaveBeenCalledWith(getMatch, { params: { id: 'm_7' } }, 'access');
});

test('opens the match of a URL received while running', async () => {
  await render(<ReleaseApp />);
  await screen.findByRole('button', { name: 'Settings' });

  await emitEvent(Linking, 'url', { url: MATCH_URL });

  await screen.findByRole('button', { name: 'Back' });
  expect(sendRequest).toHaveBeenCalledWith(getMatch, { params: { id: 'm_7' } }, 'access');
});

test('refetches on return to the foreground', async () => {
  await render(<ReleaseApp />);
  await screen.findByRole('button', { name: 'Settings' });
  await emitEvent(AppState, 'change', 'background');
  sendRequest.mockClear();

  await emitEvent(AppState, 'change', 'active');

  expect(sendRequest).toHaveBeenCalledWith(listTracked, {}, 'access');
});

test('clears the widget on sign-out', async () => {
  await render(<ReleaseApp />);
  await fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
  await fireEvent.press(await screen.findByText('Sign out'));

  const confirmButton = screen.getAllByText('Sign out').at(-1);
  await fireEvent.press(confirmButton);

  expect(widgetModule.clear).toHaveBeenCalledTimes(1);
});
