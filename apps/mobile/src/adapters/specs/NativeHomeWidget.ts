import { type TurboModule, TurboModuleRegistry } from 'react-native';

interface Spec extends TurboModule {
  show(snapshotJson: string): void;
  clear(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HomeWidget');
