import type { Fixture } from './fixture.ts';
import { expectedGoals, type PreMatch } from './pre-match.ts';
import type { Estimate, League, RatingState, Team } from './state.ts';

const DAY_MS = 86_400_000;

const newLeague = (): League => ({
  level: { mean: 0.27, variance: 0.01 },
  homeEdge: { mean: 0.13, variance: 0.002 },
});

const newTeam = (lastDay: number): Team => ({
  strength: { mean: 0, variance: 0.05 },
  tempo: { mean: 0, variance: 0.01 },
  matches: 0,
  lastDay,
});

function rate(state: RatingState, fixture: Fixture): PreMatch {
  const league = state.leagues[fixture.league] ?? newLeague();
  const home = state.teams[fixture.home] ?? newTeam(0);
  const away = state.teams[fixture.away] ?? newTeam(0);
  return {
    level: league.level.mean,
    homeEdge: fixture.neutral ? 0 : league.homeEdge.mean,
    homeAttack: home.tempo.mean + home.strength.mean,
    homeLeak: home.tempo.mean - home.strength.mean,
    awayAttack: away.tempo.mean + away.strength.mean,
    awayLeak: away.tempo.mean - away.strength.mean,
    homeMatches: home.matches,
    awayMatches: away.matches,
  };
}

function learn(state: RatingState, rated: [Fixture, PreMatch][]): void {
  const lessons: { estimate: Estimate; value: number; noise: number }[] = [];
  for (const [fixture, preMatch] of rated) {
    if (!fixture.result) continue;
    const day = Date.parse(fixture.date) / DAY_MS;
    const { goals } = fixture.result;
    const [homeRate, awayRate] = expectedGoals(preMatch);
    const noise = 1 / (homeRate + awayRate);
    const lead = (goals[0] - homeRate - goals[1] + awayRate) * noise;
    const pace = (goals[0] - homeRate + goals[1] - awayRate) * noise;
    const teach = (estimate: Estimate, miss: number) =>
      lessons.push({ estimate, value: estimate.mean + miss, noise });
    const league = (state.leagues[fixture.league] ??= newLeague());
    teach(league.level, pace);
    if (!fixture.neutral) teach(league.homeEdge, lead);
    for (const id of [fixture.home, fixture.away]) {
      const team = (state.teams[id] ??= newTeam(day));
      team.strength.variance += 3e-5 * Math.min(200, day - team.lastDay);
      team.lastDay = day;
      team.matches++;
      teach(team.strength, id === fixture.home ? lead : -lead);
      teach(team.tempo, pace);
    }
    state.matches++;
    state.goals = [state.goals[0] + goals[0], state.goals[1] + goals[1]];
  }
  for (const { estimate, value, noise } of lessons) {
    const gain = estimate.variance / (estimate.variance + noise);
    estimate.mean += gain * (value - estimate.mean);
    estimate.variance *= 1 - gain;
  }
}

/**
 * Yields each fixture with what was known before its date, and teaches `state`, in place, each
 * date's results. Fixtures come in date order, and one call must hold the whole of a date.
 */
export function* walkForward<F extends Fixture>(
  state: RatingState,
  fixtures: Iterable<F>,
): Generator<[F, PreMatch]> {
  let today: [F, PreMatch][] = [];
  for (const fixture of fixtures) {
    if (fixture.date !== today[0]?.[0].date) {
      learn(state, today);
      today = [];
    }
    const rated: [F, PreMatch] = [fixture, rate(state, fixture)];
    today.push(rated);
    yield rated;
  }
  learn(state, today);
}
