import { refreshSession, signInWithGoogle, signOut } from '@fmp/contract/auth';
import { ApiError } from '../../http/api-error.ts';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { endSession, rotateSession } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { type Claims, createTokenSigner } from './tokens.ts';

export function authRoutes(
  services: Pick<Services, 'db' | 'changes' | 'clock' | 'identity' | 'tokenSecret'>,
): Route[] {
  const signer = createTokenSigner(services);

  async function verifyRefreshToken(refreshToken: string): Promise<Claims> {
    const claims = await signer.verify(refreshToken, 'refresh');
    if (!claims) throw new ApiError('session_ended');
    return claims;
  }

  return [
    route(signInWithGoogle, async ({ body }) => {
      const googleSub = await services.identity.subjectOf(body.idToken, services.clock.now());
      if (!googleSub) throw new ApiError('sign_in_rejected');
      return signer.issue(await signIn(services, { ...body, googleSub }));
    }),
    route(refreshSession, async ({ body, deadline }) => {
      const claims = await verifyRefreshToken(body.refreshToken);
      return signer.issue(await rotateSession(services, claims, deadline));
    }),
    route(signOut, async ({ body }) =>
      endSession(services, await verifyRefreshToken(body.refreshToken)),
    ),
  ];
}
