import type { Clock } from '@fmp/server/ports/clock';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  type JSONWebKeySet,
  type JWTPayload,
  SignJWT,
} from 'jose';

export const CLIENT_ID = 'stand-in.apps.example';

/** Plays Google as an issuer: it really signs tokens, with a key that lasts as long as the process. */
export interface GoogleStandIn {
  publicKeys: JSONWebKeySet;
  /** In PEM. It doubles as a service account's key, since RSA keys are slow to make. */
  privateKey: string;
  /** An ID token for our client, good for an hour, unless the claims say otherwise. */
  sign(claims: JWTPayload): Promise<string>;
}

export async function createGoogleStandIn(
  clock: Clock,
  keyId: string = 'stand-in',
): Promise<GoogleStandIn> {
  const { publicKey, privateKey } = await generateKeyPair('RS256', { extractable: true });
  const header = { alg: 'RS256', kid: keyId };
  return {
    publicKeys: { keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }] },
    privateKey: await exportPKCS8(privateKey),
    sign(claims) {
      const iat = Math.floor(clock.now().getTime() / 1000);
      return new SignJWT({
        iss: 'https://accounts.google.com',
        aud: CLIENT_ID,
        iat,
        exp: iat + 3600,
        ...claims,
      })
        .setProtectedHeader(header)
        .sign(privateKey);
    },
  };
}
