import { throwawayDatabase } from '@fmp/dev/testing/throwaway-database';
import { webConfig } from '@fmp/dev/web-config';
import { build } from 'vite';

/** Builds the page once, and makes the databases that each test copies. */
export default async function setup() {
  const [empty] = await Promise.all([throwawayDatabase(), build(webConfig('production'))]);
  const samples = await throwawayDatabase(empty.url);
  process.env.TEMPLATES = JSON.stringify({ empty: empty.url, samples: samples.url });
  return () => Promise.all([empty.drop(), samples.drop()]);
}
