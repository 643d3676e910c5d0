// The entry of a debug phone build, when Metro is started by `npm run dev:phone`.
import '@fmp/mobile/src/i18n/plural-rules';
import { name } from '@fmp/mobile/app.json';
import { homeWidget } from '@fmp/mobile/src/adapters/home-widget';
import { systemLinks } from '@fmp/mobile/src/adapters/system-links';
import { systemReminders } from '@fmp/mobile/src/adapters/system-reminders';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { DevApp } from './DevApp';

/** The iOS simulator shares the computer's loopback. Android reaches it through `adb reverse`. */
const ORIGIN = 'http://localhost:5173';

/** Reminders and the widget need nobody's account, so they are the real ones. */
function PhoneDevApp(): ReactElement {
  const real = { links: systemLinks(), reminders: systemReminders, widget: homeWidget };
  return <DevApp origin={ORIGIN} real={real} />;
}

AppRegistry.registerComponent(name, () => PhoneDevApp);
