import * as v from 'valibot';
import { endpoint } from './endpoint.ts';

export const getHealth = endpoint({
  method: 'get',
  path: '/healthz',
  summary: 'Whether the process is alive',
  access: 'public',
  response: v.object({ status: v.literal('ok') }),
});

export const getReadiness = endpoint({
  ...getHealth,
  path: '/readyz',
  summary:
    'Whether the process should be sent requests: it reaches its database and is not stopping',
});
