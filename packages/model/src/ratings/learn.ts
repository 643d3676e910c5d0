import type { Pair } from '@fmp/contract/primitives';
import { type Evidence, type Reading, weighEvidence } from './evidence.ts';
import type { MatchResult } from './fixture.ts';
import { type Meeting, standingIn } from './meeting.ts';
import { isNewcomer, type Morning } from './morning.ts';
import { meanOf, observe, type Rating, varianceOf } from './rating.ts';
import { enterResult, runsLikeLeague } from './season.ts';
import { CHANCE_COUNTS, type RatingState, type Tally, type Team } from './state.ts';

/** A rating, and whether it is added to a sum or taken from it. */
interface Term {
  rating: Rating;
  sign: 1 | -1;
}

interface Lesson {
  rating: Rating;
  reading: number;
  noise: number;
}

/** A league's usual shots and expected goals are those of about this long. */
const TALLY_DAYS = 300;

/** Stores the morning's copies. A team that plays twice in a day has only one from here on. */
function store({ state, day }: Morning, meeting: Meeting): void {
  const { fixture, competition } = meeting;
  const idle = day - (state.competitions[fixture.league]?.lastDay ?? day);
  if (idle > 0) {
    const kept = Math.exp(-idle / TALLY_DAYS);
    for (const tally of Object.values(competition.chances)) {
      tally.home *= kept;
      tally.away *= kept;
      tally.matches *= kept;
    }
  }
  state.competitions[fixture.league] = competition;
  meeting.home = storeTeam(state, fixture.home, meeting.home);
  meeting.away = storeTeam(state, fixture.away, meeting.away);
}

function storeTeam({ teams }: RatingState, id: string, team: Team): Team {
  const stored = teams[id];
  return stored?.lastDay === team.lastDay ? stored : (teams[id] = team);
}

/** The ratings that add up to the home side's lead. One that both sides share cancels out. */
function leadTerms({ competitions }: RatingState, meeting: Meeting): Term[] {
  const { fixture, competition, home, away } = meeting;
  const terms: Term[] = fixture.neutral ? [] : [{ rating: competition.homeEdge, sign: 1 }];
  for (const sign of [1, -1] as const) {
    const team = sign > 0 ? home : away;
    const other = sign > 0 ? away : home;
    const own = competitions[team.ratedIn] ?? competition;
    const apart = team.ratedIn !== other.ratedIn;
    terms.push({ rating: team.strength, sign });
    if (apart) terms.push({ rating: own.strength, sign });
    if (isNewcomer(team) && (apart || !isNewcomer(other))) {
      terms.push({ rating: own.newcomerStrength, sign });
    }
  }
  return terms;
}

function paceTerms({ competition, home, away }: Meeting): Term[] {
  return [competition.level, home.tempo, away.tempo].map((rating) => ({ rating, sign: 1 }));
}

/** To each rating in a sum, the doubt about the others is more noise. */
function addLessons(lessons: Lesson[], terms: Term[], { miss, noise }: Reading): void {
  const total = terms.reduce((sum, { rating }) => sum + varianceOf(rating), noise);
  for (const { rating, sign } of terms) {
    lessons.push({
      rating,
      reading: meanOf(rating) + sign * miss,
      noise: total - varianceOf(rating),
    });
  }
}

function count(tally: Tally, [home, away]: Pair): void {
  tally.home += home;
  tally.away += away;
  tally.matches++;
}

function keepBooks(
  state: RatingState,
  { fixture, competition }: Meeting,
  result: MatchResult,
): void {
  const margin = result.goals[0] - result.goals[1];
  enterResult(competition.season, fixture.home, margin);
  enterResult(competition.season, fixture.away, -margin);
  count(state.goals, result.goals);
  for (const kind of CHANCE_COUNTS) {
    const counted = result[kind];
    if (counted && counted[0] + counted[1] > 0) count(competition.chances[kind], counted);
  }
}

/**
 * Odds are so precise that the filter would all but ignore the match itself. But they were set
 * before it, and the next odds will move with it, so the ratings move likewise.
 */
function takeNews(team: Team, sign: 1 | -1, evidence: Evidence, { constants }: Morning): void {
  team.strength.lasting += sign * constants.newsToStrength * evidence.lead.news;
  team.strength.form += sign * constants.newsToForm * evidence.lead.news;
  team.tempo.form += constants.newsToTempo * evidence.pace.news;
  team.shootingHabit += sign * constants.shootingHabitGain * evidence.extraChances;
}

/** Once a team has settled, its strength is restated in its own league, and is worth the same. */
function settle(state: RatingState, team: Team): void {
  const league = team.settling === 1 && state.competitions[team.league];
  if (league) {
    team.strength.lasting += standingIn(state, league, team);
    team.ratedIn = team.league;
  }
  team.settling = Math.max(0, team.settling - 1);
  team.matches++;
}

/** Learns from one date. Every lesson is drawn before any is applied, so order does not matter. */
export function learn(morning: Morning, meetings: Meeting[]): void {
  const { state, constants } = morning;
  const played: { meeting: Meeting; result: MatchResult; evidence: Evidence }[] = [];
  for (const meeting of meetings) {
    const { result } = meeting.fixture;
    if (!result) continue;
    store(morning, meeting);
    played.push({ meeting, result, evidence: weighEvidence(meeting, result, constants) });
  }

  const lessons: Lesson[] = [];
  for (const { meeting, evidence } of played) {
    addLessons(lessons, leadTerms(state, meeting), evidence.lead);
    addLessons(lessons, paceTerms(meeting), evidence.pace);
  }
  for (const { rating, reading, noise } of lessons) observe(rating, reading, noise);

  for (const { meeting, result, evidence } of played) {
    keepBooks(state, meeting, result);
    takeNews(meeting.home, 1, evidence, morning);
    takeNews(meeting.away, -1, evidence, morning);
    settle(state, meeting.home);
    settle(state, meeting.away);
  }
  for (const { meeting } of played) {
    meeting.competition.isLeague ||= runsLikeLeague(meeting.competition.season);
  }
}
