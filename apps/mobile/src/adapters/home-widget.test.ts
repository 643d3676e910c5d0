import { mockNativeModule } from '../../test/native-module';

const nativeModule = mockNativeModule('HomeWidget');
const { homeWidget } = require('./home-widget');

test('passes the snapshot to the native module as JSON', () => {
  const snapshot = {
    palettes: { light: {}, dark: {} },
    timeline: [{ startsAt: 0, title: 'Takip' }],
  };

  homeWidget.show(snapshot);

  const [snapshotJson] = nativeModule.show.mock.lastCall;
  expect(JSON.parse(snapshotJson)).toEqual(snapshot);
});

test('clears the native snapshot', () => {
  homeWidget.clear();

  expect(nativeModule.clear).toHaveBeenCalledTimes(1);
});
