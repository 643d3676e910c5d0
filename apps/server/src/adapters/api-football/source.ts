import type { Source } from '../../features/ingest/match-record.ts';

/** Saved replies and the running feed share their keys. */
export const API_FOOTBALL: Source = { name: 'api-football', kind: 'feed', sample: false };
