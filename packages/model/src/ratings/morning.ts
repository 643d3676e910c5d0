import type { RatingConstants } from './constants.ts';
import { aged, newRating, varianceOf } from './rating.ts';
import { newSeason } from './season.ts';
import { type Competition, emptyTally, type RatingState, type Team } from './state.ts';

/** The ratings as they stand before a date's matches. What is read from them here is a copy. */
export interface Morning {
  state: RatingState;
  day: number;
  constants: RatingConstants;
}

const BREAK_DAYS = 55;
const MAX_DRIFT_DAYS = 30;
const ABSENCE_DAYS = 300;
const SETTLING_MATCHES = 15;

const formKept = (days: number, formDays: number) =>
  days > BREAK_DAYS ? 0 : Math.exp(-Math.min(days, MAX_DRIFT_DAYS) / formDays);

function newCompetition({ day, constants }: Morning): Competition {
  return {
    level: newRating(0.26, 0.01, constants.levelForm),
    homeEdge: newRating(0.13, 0.002),
    strength: newRating(0, constants.leagueVariance),
    newcomerStrength: newRating(-constants.newcomerGap, constants.newcomerGapVariance),
    isLeague: false,
    season: newSeason(),
    chances: { shots: emptyTally(), shotsOnTarget: emptyTally(), xg: emptyTally() },
    lastDay: day,
  };
}

export function competitionOn(morning: Morning, id: string): Competition {
  const { state, day, constants } = morning;
  const known = state.competitions[id];
  if (!known) return newCompetition(morning);

  const idle = day - known.lastDay;
  const days = Math.min(idle, MAX_DRIFT_DAYS);
  const { levelDrift, levelFormDays, levelForm, homeEdgeDrift, leagueDrift } = constants;
  return {
    level: aged(known.level, levelDrift * days, formKept(idle, levelFormDays), levelForm),
    homeEdge: aged(known.homeEdge, homeEdgeDrift * days),
    strength: aged(known.strength, leagueDrift * idle),
    newcomerStrength: aged(known.newcomerStrength, leagueDrift * idle),
    isLeague: known.isLeague,
    season: idle > BREAK_DAYS ? newSeason() : known.season,
    chances: known.chances,
    lastDay: day,
  };
}

function newTeam({ state, day, constants }: Morning, league: string): Team {
  const joins = state.competitions[league]?.isLeague;
  const variance = joins ? constants.newcomerVariance : constants.founderVariance;
  return {
    strength: newRating(0, variance, constants.strengthForm),
    tempo: newRating(0, constants.newTempoVariance, constants.tempoForm),
    shootingHabit: 0,
    league,
    ratedIn: league,
    settling: joins ? SETTLING_MATCHES : 0,
    matches: 0,
    lastDay: day,
  };
}

function agedTeam(known: Team, { day, constants }: Morning): Team {
  const idle = day - known.lastDay;
  const days = Math.min(idle, MAX_DRIFT_DAYS);
  const breaks = Number(idle > BREAK_DAYS);
  const strength = aged(
    known.strength,
    constants.strengthDrift * days + constants.strengthBreak * breaks,
    formKept(idle, constants.strengthFormDays),
    constants.strengthForm,
  );
  const tempo = aged(
    known.tempo,
    constants.tempoDrift * days,
    formKept(idle, constants.tempoFormDays),
    constants.tempoForm,
  );
  if (breaks) tempo.lasting *= constants.tempoKeptOverBreak;
  const { shootingHabit, league, ratedIn, settling, matches } = known;
  return { strength, tempo, shootingHabit, league, ratedIn, settling, matches, lastDay: day };
}

/**
 * A team goes up or down after an unusually good or bad season, so it keeps only part of its
 * strength. While nothing tells how far apart the two leagues are, that season also shows which way
 * it went: one of the best has joined better teams. The guess fades as the gap is learned.
 */
function changeDivision(team: Team, from: Competition, to: Competition, morning: Morning): void {
  const { keptOnMove, reversedOnBlindMove, leagueVariance } = morning.constants;
  const doubt = varianceOf(from.strength) + varianceOf(to.strength);
  const blind = doubt < 2 * leagueVariance ? doubt / (2 * leagueVariance) : 1;
  team.strength.lasting *= keptOnMove;
  team.strength.form -= blind * reversedOnBlindMove * team.strength.lasting;
}

export function teamOn(morning: Morning, id: string, league: string, opponent: string): Team {
  const { state, day } = morning;
  const known = state.teams[id];
  if (!known) return newTeam(morning, league);

  const team = agedTeam(known, morning);
  const [from, to] = [state.competitions[known.league], state.competitions[league]];
  if (!from || !to?.isLeague) return team;

  if (from !== to) {
    const hasLeft = day - from.lastDay > BREAK_DAYS || !from.season.table[id];
    // A whole league that carries on under another id has not changed division.
    const movedAlone = state.teams[opponent]?.league !== known.league;
    if (from.isLeague && hasLeft && movedAlone) changeDivision(team, from, to, morning);
    team.league = league;
    team.settling = team.ratedIn === league ? 0 : SETTLING_MATCHES;
  } else if (day - known.lastDay > ABSENCE_DAYS) {
    // It has been in a division outside the data, and its old ratings say next to nothing.
    return newTeam(morning, league);
  }
  return team;
}

/** It has come from outside the data, and has not yet settled. */
export function isNewcomer(team: Team): boolean {
  return team.settling > 0 && team.ratedIn === team.league;
}
