import { verify } from 'node:crypto';
import { parse, unescape as percentDecode } from 'node:querystring';
import { Uuid } from '@fmp/contract/primitives';
import * as v from 'valibot';
import { ApiError } from '../http/api-error.ts';
import type { AdNetwork } from '../ports/ad-network.ts';
import { adMobKeys } from './admob-keys.ts';
import type { Outside } from './outside.ts';

const CALLBACK = /^(.+)&signature=([\w-]+)&key_id=(\d+)$/;

// A repeated name parses as a list and fails here, so custom data cannot pose as another field.
const Fields = v.object({
  ad_unit: v.string(),
  transaction_id: v.string(),
  user_id: Uuid,
  custom_data: Uuid,
});

/** `adUnitIds` are as the console shows them: `ca-app-pub-…/1234567890`. */
export function adMob(adUnitIds: string[], outside: Outside): AdNetwork {
  const keyOf = adMobKeys(outside);
  const ourUnits = new Set(adUnitIds.map((id) => id.split('/').at(-1)));

  return {
    async confirmedBy(query) {
      const [, content, signature, keyId] = CALLBACK.exec(query) ?? [];
      if (!content || !signature || !keyId)
        throw new ApiError('invalid_signature', { field: 'query.signature' });

      // Google signs the decoded text, so the fields are read from that too.
      const signed = percentDecode(content.replaceAll('+', ' '));
      const key = await keyOf(keyId);
      if (
        !key ||
        !verify('sha256', Buffer.from(signed), key, Buffer.from(signature, 'base64url'))
      ) {
        throw new ApiError('invalid_signature', { field: 'query.signature' });
      }

      const fields = parse(signed, '&', '=', { decodeURIComponent: (text) => text, maxKeys: 0 });
      // One key signs for every publisher, so a good signature does not make the ad ours.
      if (!v.is(Fields, fields) || !ourUnits.has(fields.ad_unit)) return null;
      return {
        transactionId: fields.transaction_id,
        userId: fields.user_id,
        ticketId: fields.custom_data,
      };
    },
  };
}
