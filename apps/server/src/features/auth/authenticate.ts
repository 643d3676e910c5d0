import type { Endpoint } from '@fmp/contract/endpoint';
import { notifyFromApple, notifyFromGoogle } from '@fmp/contract/entitlements';
import { getHealth, getReadiness } from '@fmp/contract/health';
import { verifyReward } from '@fmp/contract/rewards';
import type { Request } from 'express';
import { ApiError } from '../../http/api-error.ts';
import { createRateLimiter, type RateLimits } from '../../http/rate-limit.ts';
import type { Authenticate, Caller } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { createCallerResolver } from './callers.ts';
import { createTokenSigner } from './tokens.ts';

/**
 * A rejected probe would take the process out of service, and a rejected callback could lose a
 * reward or a renewal. A forged callback costs one signature check and no query.
 */
const RATE_LIMIT_EXEMPT = new Set<Endpoint>([
  getHealth,
  getReadiness,
  verifyReward,
  notifyFromGoogle,
  notifyFromApple,
]);

/** Signed-in users never count against their IP address, so its other users cannot lock them out. */
export function createAuthenticator(
  services: Pick<Services, 'db' | 'changes' | 'clock' | 'tokenSecret'>,
  { perUser, perAddress }: RateLimits,
): Authenticate {
  const signer = createTokenSigner(services);
  const resolveCaller = createCallerResolver(services, signer);
  const userLimiter = createRateLimiter(perUser);
  const addressLimiter = createRateLimiter(perAddress);

  async function authenticateUser(request: Request): Promise<Caller> {
    const caller = await resolveCaller(request.headers.authorization);
    if (!caller) throw new ApiError('unauthorized');
    await userLimiter.consume(caller.userId);
    return caller;
  }

  async function limitPublicRequest(request: Request): Promise<void> {
    const token: unknown = request.body?.refreshToken;
    const claims = typeof token === 'string' ? await signer.verify(token, 'refresh') : null;
    // Keyed by session, so that a revoked session's token cannot exhaust its user's limit.
    if (claims) await userLimiter.consume(claims.sessionId);
    else await addressLimiter.consume(request.ip ?? '');
  }

  return async (endpoint, request) => {
    if (endpoint.access === 'user') return authenticateUser(request);
    if (!RATE_LIMIT_EXEMPT.has(endpoint)) await limitPublicRequest(request);
    return undefined;
  };
}
