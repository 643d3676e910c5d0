import { createRemoteJWKSet, errors, type JWTPayload, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { ApiError } from '../http/api-error.ts';
import type { Identity } from '../ports/identity.ts';

const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

/** Google's signing keys: cached, and fetched again when a token names an unknown one. */
export function googleKeys(url: string = KEYS_URL): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url), { timeoutDuration: 4000 });
  return (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      const isTokenAtFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenAtFault ? cause : new ApiError('unavailable', { cause });
    });
}

/** The claims of a token that Google signed for one of these audiences, or null. */
export async function googleClaims(
  token: string,
  { keys, audience, now }: { keys: JWTVerifyGetKey; audience: string[]; now: Date },
): Promise<JWTPayload | null> {
  try {
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience,
      requiredClaims: ['exp', 'sub'],
      currentDate: now,
      clockTolerance: 60,
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export function googleIdentity(keys: JWTVerifyGetKey, clientIds: string[]): Identity {
  return {
    async subjectOf(idToken, now) {
      const claims = await googleClaims(idToken, { keys, audience: clientIds, now });
      return claims?.sub ?? null;
    },
  };
}
