import { Linking } from 'react-native';
import { systemLinks } from './system-links';

const url = 'matchprobability://match/7';

beforeEach(() => Linking.getInitialURL.mockResolvedValue(url));

test('returns the launch URL only once', async () => {
  const links = systemLinks();

  await expect(links.initial()).resolves.toBe(url);
  await expect(links.initial()).resolves.toBeNull();
});

test('returns the launch URL again from a new instance', async () => {
  await systemLinks().initial();

  await expect(systemLinks().initial()).resolves.toBe(url);
});

test('passes URL events to the listener', () => {
  const listener = jest.fn();
  systemLinks().subscribe(listener);

  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url });

  expect(listener).toHaveBeenCalledWith(url);
});

test('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = systemLinks().subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
