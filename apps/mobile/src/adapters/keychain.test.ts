import { mockNativeModule } from '../../test/native-module';

const nativeModule = mockNativeModule('RNKeychainManager');
const { keychain } = require('./keychain');

const entries = new Map();
nativeModule.setGenericPasswordForOptions.mockImplementation(
  async (options, username, password) => {
    entries.set(options.service, { ...options, username, password });
    return { service: options.service, storage: 'keychain' };
  },
);
nativeModule.getGenericPasswordForOptions.mockImplementation(
  async ({ service }) => entries.get(service) ?? false,
);
nativeModule.resetGenericPasswordForOptions.mockImplementation(async ({ service }) =>
  entries.delete(service),
);

beforeEach(() => entries.clear());

test('reads the secret that was written', async () => {
  await keychain.write('secret');

  await expect(keychain.read()).resolves.toBe('secret');
});

test('reads null after clear', async () => {
  await keychain.write('secret');
  await keychain.clear();

  await expect(keychain.read()).resolves.toBeNull();
});

test('restricts the entry to this device', async () => {
  await keychain.write('secret');

  expect(entries.get('session').accessible).toMatch(/ThisDeviceOnly$/);
});

test('rejects when the native write returns false', async () => {
  nativeModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(keychain.write('secret')).rejects.toThrow('setGenericPassword');
});

test('rejects when the native read fails', async () => {
  nativeModule.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Locked'));

  await expect(keychain.read()).rejects.toThrow('Locked');
});
