import { getHealth, getReadiness } from '@fmp/contract/health';
import { ApiError } from '../../http/api-error.ts';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';

const OK = { status: 'ok' } as const;

export function healthRoutes(
  { changes }: Pick<Services, 'changes'>,
  shutdownSignal?: AbortSignal,
): Route[] {
  return [
    route(getHealth, () => OK),
    route(getReadiness, async () => {
      if (shutdownSignal?.aborted) throw new ApiError('unavailable', { detail: 'Shutting down' });
      // Uses the LISTEN connection, so an exhausted pool does not take the process out of service.
      await changes.caughtUp();
      return OK;
    }),
  ];
}
