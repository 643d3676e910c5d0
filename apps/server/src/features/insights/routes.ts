import { type Insights, openInsights } from '@fmp/contract/insights';
import type { Queries } from '../../db/database.ts';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { countOpening } from '../info/quota.ts';
import { readFixture, readLastYear, readMeetings } from './history.ts';
import { notesFrom } from './notes.ts';
import { readTimedGoals } from './timing.ts';

async function readInsights(q: Queries, matchId: string): Promise<Insights> {
  const match = await readFixture(q, matchId);
  const [lastYear, meetings] = await Promise.all([readLastYear(q, match), readMeetings(q, match)]);
  const timedGoals = await readTimedGoals(q, [lastYear.home, lastYear.away]);
  const { home, away, neutral } = match;
  return { home, away, ...notesFrom({ neutral, lastYear, meetings, timedGoals }) };
}

export function insightRoutes(services: Pick<Services, 'db' | 'clock'>): Route[] {
  return [
    route(openInsights, async (request) => {
      const insights = await readInsights(services.db, request.params.id);
      await countOpening(services, request);
      return insights;
    }),
  ];
}
