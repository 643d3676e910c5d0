import { TurboModuleRegistry } from 'react-native';

/**
 * Replaces the TurboModules whose names match `namePattern` with one object, whose every method is a
 * `jest.fn()`. The library's JavaScript still runs. Call this before requiring the library.
 */
export function mockNativeModule(namePattern) {
  const nativeModule = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name.match(namePattern) ? nativeModule : getEnforcing(name)));
  return nativeModule;
}
