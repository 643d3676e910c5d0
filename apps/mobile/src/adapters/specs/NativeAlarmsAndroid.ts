import { type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen reads this file alone, so it cannot import the port's type.
type Reminder = {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  channelName: string;
  url: string;
};

interface Spec extends TurboModule {
  areNotificationsEnabled(): Promise<boolean>;
  /** Tells whether the alarm is exact. */
  schedule(reminder: Reminder): Promise<boolean>;
  cancel(id: string): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AlarmsAndroid');
