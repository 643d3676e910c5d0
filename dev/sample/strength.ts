import type { Odds } from '@fmp/contract/odds';
import type { Side } from '@fmp/contract/primitives';
import { poisson } from '@fmp/model/scores/distribution';
import type { Fixture } from './calendar.ts';
import type { Club } from './leagues.ts';
import { Random } from './random.ts';

const HOME_ADVANTAGE = 0.12;
const MARGIN = 1.05;

/** On a log scale. It is the truth that the model has to find, and the feed never tells it. */
function strength(club: Club, season: number, part: 'attack' | 'defence'): number {
  const stature = new Random('stature', club.key).between(-0.28, 0.28);
  const style = new Random('style', club.key, part).between(-0.12, 0.12);
  const form = new Random('form', club.key, part, season).between(-0.08, 0.08);
  return stature + style + form;
}

export function expectedGoals({ league, season, home, away }: Fixture): Record<Side, number> {
  const rate = (club: Club, opponent: Club, venue: number): number =>
    league.goals *
    Math.exp(venue + strength(club, season, 'attack') - strength(opponent, season, 'defence'));
  return { home: rate(home, away, HOME_ADVANTAGE), away: rate(away, home, -HOME_ADVANTAGE) };
}

/** From a bookmaker who knows the strengths almost exactly. */
export function oddsOf(fixture: Fixture): Odds {
  const random = new Random('odds', fixture.key);
  const rates = expectedGoals(fixture);
  const home = poisson(rates.home * random.between(0.93, 1.07));
  const away = poisson(rates.away * random.between(0.93, 1.07));

  function price(wins: (home: number, away: number) => boolean): number {
    let chance = 0;
    for (const [h, ofHome] of home.entries()) {
      for (const [a, ofAway] of away.entries()) if (wins(h, a)) chance += ofHome * ofAway;
    }
    return Math.round(100 / (chance * MARGIN)) / 100;
  }

  return {
    result: [price((h, a) => h > a), price((h, a) => h === a), price((h, a) => h < a)],
    total: [price((h, a) => h + a > 2.5), price((h, a) => h + a < 2.5)],
  };
}
