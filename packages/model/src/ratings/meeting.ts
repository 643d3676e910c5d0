import type { Fixture } from './fixture.ts';
import { isNewcomer, type Morning, teamOn } from './morning.ts';
import type { PreMatch } from './pre-match.ts';
import { meanOf } from './rating.ts';
import { indifference, runInRounds } from './season.ts';
import type { Competition, RatingState, Team } from './state.ts';

/** A fixture with its competition and teams as they stood that morning. */
export interface Meeting {
  fixture: Fixture;
  competition: Competition;
  home: Team;
  away: Team;
  preMatch: PreMatch;
}

/** What to add to a team's strength to count it from this competition's average. */
export function standingIn(state: RatingState, competition: Competition, team: Team): number {
  const own = state.competitions[team.ratedIn] ?? competition;
  const asNewcomer = isNewcomer(team) ? meanOf(own.newcomerStrength) : 0;
  return asNewcomer + meanOf(own.strength) - meanOf(competition.strength);
}

function rateSide(
  { state, constants }: Morning,
  competition: Competition,
  team: Team,
  id: string,
): { attack: number; leak: number } {
  let strength = meanOf(team.strength) + standingIn(state, competition, team);
  let tempo = meanOf(team.tempo) + constants.tempoPerStrength * strength;
  const rounds = runInRounds(competition.season, id);
  if (rounds) {
    strength -=
      constants.nothingAtStake *
      Math.exp((1 - rounds) / constants.nothingAtStakeRounds) *
      indifference(competition.season, id, rounds, constants);
    tempo += constants.finalRoundTempo * Math.exp((1 - rounds) / constants.finalRoundTempoRounds);
  }
  return { attack: tempo + strength, leak: tempo - strength };
}

export function meet(morning: Morning, competition: Competition, fixture: Fixture): Meeting {
  const home = teamOn(morning, fixture.home, fixture.league, fixture.away);
  const away = teamOn(morning, fixture.away, fixture.league, fixture.home);
  const homeSide = rateSide(morning, competition, home, fixture.home);
  const awaySide = rateSide(morning, competition, away, fixture.away);
  const preMatch: PreMatch = {
    level: meanOf(competition.level),
    homeEdge: fixture.neutral ? 0 : meanOf(competition.homeEdge),
    homeAttack: homeSide.attack,
    homeLeak: homeSide.leak,
    awayAttack: awaySide.attack,
    awayLeak: awaySide.leak,
    homeMatches: home.matches,
    awayMatches: away.matches,
  };
  return { fixture, competition, home, away, preMatch };
}
