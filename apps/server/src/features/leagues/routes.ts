import type { ResponseOf } from '@fmp/contract/endpoint';
import { getLeague, listLeagues, listStars, starLeague } from '@fmp/contract/leagues';
import { createCache } from '../../db/cache.ts';
import { found } from '../../http/api-error.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import { type Route, route } from '../../http/route.ts';
import type { Services } from '../../services.ts';
import { toLeague } from '../matches/match-view.ts';
import { readSeason } from './season.ts';

export function leagueRoutes({ db, changes }: Pick<Services, 'db' | 'changes'>): Route[] {
  const { League, FavouriteLeague } = db.orm.public;
  const cached = createCache<PreparedReply<ResponseOf<typeof listLeagues>>>(changes, {
    max: 1,
    clearedBy: ['league'],
  });

  return [
    route(listLeagues, () =>
      cached('all', async () => {
        const leagues = await League.orderBy((league) => league.id.asc()).all();
        return new PreparedReply({ leagues: leagues.map(toLeague) });
      }),
    ),
    route(getLeague, async ({ params }) => {
      const { season, ...league } = found(await League.first(params));
      return { league, ...(await readSeason(db, { leagueId: league.id, season })) };
    }),
    route(listStars, async ({ caller: { userId } }) => {
      const stars = await FavouriteLeague.where({ userId })
        .orderBy((star) => star.leagueId.asc())
        .all();
      return { leagueIds: stars.map(({ leagueId }) => leagueId) };
    }),
    route(starLeague, async ({ caller: { userId }, params, body }) => {
      const star = { userId, leagueId: found(await League.first(params)).id };
      if (body.starred) await FavouriteLeague.createAndCount([star], { onConflict: 'skip' });
      else await FavouriteLeague.where(star).deleteAndCount();
    }),
  ];
}
