import type { Tokens } from '@fmp/contract/auth';
import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import type { Row } from '../../db/database.ts';
import type { Services } from '../../services.ts';

const ACCESS_LIFETIME_MS = 15 * 60_000;
const HS256 = { name: 'HMAC', hash: 'SHA-256' };

type Use = 'access' | 'refresh';

export interface Claims {
  userId: string;
  sessionId: string;
  generation: number;
  expiresAt: number;
}

export interface TokenSigner {
  issue(session: Row<'Session'>): Promise<Tokens>;
  /** Null if `token` is forged, expired or issued for another `use`. */
  verify(token: string, use: Use): Promise<Claims | null>;
}

/** Checks nothing, so `verifiedToken` must have passed `TokenSigner.verify`. */
export function decodeClaims(verifiedToken: string): Claims {
  const { sub, sid, gen, exp } = decodeJwt<{ sub: string; sid: string; gen: number; exp: number }>(
    verifiedToken,
  );
  return { userId: sub, sessionId: sid, generation: gen, expiresAt: exp * 1000 };
}

export function createTokenSigner({
  tokenSecret,
  clock,
}: Pick<Services, 'tokenSecret' | 'clock'>): TokenSigner {
  const key = crypto.subtle.importKey('raw', Buffer.from(tokenSecret), HS256, false, [
    'sign',
    'verify',
  ]);

  async function sign(session: Row<'Session'>, use: Use, expiresAt: Date): Promise<string> {
    return new SignJWT({ sid: session.id, gen: session.generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(session.userId)
      .setAudience(use)
      .setExpirationTime(expiresAt)
      .sign(await key);
  }

  return {
    async issue(session) {
      const accessEndsAt = new Date(clock.now().getTime() + ACCESS_LIFETIME_MS);
      return {
        userId: session.userId,
        accessToken: await sign(session, 'access', accessEndsAt),
        refreshToken: await sign(session, 'refresh', session.expiresAt),
      };
    },
    async verify(token, use) {
      try {
        await jwtVerify(token, await key, {
          algorithms: ['HS256'],
          audience: use,
          currentDate: clock.now(),
        });
        return decodeClaims(token);
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
