import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../ports/token-store';

const service = 'session';

export const keychain: TokenStore = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(secret) {
    // A session belongs to one device, so it stays out of backups.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const saved = await setGenericPassword(service, secret, { service, accessible });
    if (!saved) throw new Error(`setGenericPassword returned false for service "${service}"`);
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
