import { TurboModuleRegistry } from 'react-native';

const mocks = [];
const { getEnforcing } = TurboModuleRegistry;

jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation((name) => {
  const mock = mocks.find(({ namePattern }) => name.match(namePattern));
  return mock ? mock.nativeModule : getEnforcing(name);
});

/**
 * Replaces the TurboModules whose names match `namePattern` with one object, whose every method is a
 * `jest.fn()`. The library's JavaScript still runs. Call this before requiring the library.
 */
export function mockNativeModule(namePattern) {
  const nativeModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  mocks.push({ namePattern, nativeModule });
  return nativeModule;
}
