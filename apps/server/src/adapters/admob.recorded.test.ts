import { readFileSync } from 'node:fs';
import { hasSharedData, sharedData } from '@fmp/dev/testing/shared-data';
import { testClock } from '@fmp/dev/testing/test-clock';
import { describe, expect, test } from 'vitest';
import { adMob } from './admob.ts';

describe.skipIf(!hasSharedData)('callbacks that Google really signed', () => {
  test("pass as genuine, pay nothing as the console's tests, and fail once altered", async () => {
    const recording = readFileSync(sharedData('../notes/stores-ads-signin.md'), 'utf8');
    const callbacks = recording.match(/ad_network=\d\S+/g);
    const pem = `-----BEGIN PUBLIC KEY-----\n${/MFkw\S+/.exec(recording)[0]}\n-----END PUBLIC KEY-----`;
    const keyId = Number(new URLSearchParams(callbacks[0]).get('key_id'));
    const { confirmedBy } = adMob(['ca-app-pub-1/2'], {
      fetch: async () => Response.json({ keys: [{ keyId, pem }] }),
      clock: testClock(),
    });

    expect(callbacks).toHaveLength(3);
    for (const query of callbacks) {
      expect(await confirmedBy(query)).toBeNull();
      await expect(confirmedBy(query.replace('transaction_id=', '$&0'))).rejects.toThrow(
        'invalid_signature',
      );
    }
  });
});
