import { isInPlay, type Match } from '@fmp/contract/matches';
import { PLANS, type PlanId } from '@fmp/contract/plans';
import type { TFunction } from 'i18next';
import { matchLink, PLANS_LINK } from '../../app/deep-links';
import type { Format } from '../../i18n/format';
import type { WidgetEntry, WidgetPalette, WidgetRow, WidgetSnapshot } from '../../ports/widget';
import { darkTheme, lightTheme, type Palette } from '../../ui/theme';
import type { MatchWords } from '../matches/use-match-words';

const STALE_AFTER_MS = 5 * 60_000;

interface WidgetData {
  plan: PlanId;
  planEndsAt: string | null;
  matches: Match[];
  /** When `matches` was last known to be current, in milliseconds since the epoch. */
  updatedAt: number;
}

interface Localization {
  t: TFunction<'widget'>;
  format: Format;
  words: MatchWords;
}

function toWidgetPalette({ surface, text, muted, primary, live, drawn }: Palette): WidgetPalette {
  return { surface, text, muted, primary, live, warning: drawn };
}

const palettes = {
  light: toWidgetPalette(lightTheme.colors),
  dark: toWidgetPalette(darkTheme.colors),
};

const isUpcoming = (match: Match): boolean => match.status === 'scheduled';
const canScoreChange = (match: Match): boolean => isInPlay(match) || isUpcoming(match);

/** Live matches come first, then the next to start, because a small widget shows few rows. */
function sortMatches(matches: Match[]): Match[] {
  const upcomingMatches = matches
    .filter(isUpcoming)
    .sort((a, b) => Date.parse(a.kickoffAt) - Date.parse(b.kickoffAt));
  const endedMatches = matches.filter((match) => !canScoreChange(match));
  return [...matches.filter(isInPlay), ...upcomingMatches, ...endedMatches];
}

/** Returns when a displayed score may first be out of date, or Infinity if none can change. */
function getStaleTime({ matches, updatedAt }: WidgetData): number {
  const kickoffTimes = matches.filter(canScoreChange).map((match) => Date.parse(match.kickoffAt));
  return Math.max(updatedAt + STALE_AFTER_MS, Math.min(...kickoffTimes));
}

function formatScore({ score }: Match, format: Format): string {
  const goals = score.now ? format.score(score.now) : '–';
  return score.shootOut ? `${goals} (${format.score(score.shootOut)})` : goals;
}

function createRow(match: Match, { format, words }: Localization): WidgetRow {
  const sharedFields = { home: match.home.name, away: match.away.name, url: matchLink(match.id) };
  if (isUpcoming(match)) {
    return {
      ...sharedFields,
      clock: format.date(match.kickoffAt, { day: '2-digit', month: '2-digit' }),
      score: words.clock(match),
      scoreColor: 'text',
      accessibilityLabel: `${words.spoken(match)}, ${format.date(match.kickoffAt)}`,
    };
  }
  return {
    ...sharedFields,
    clock: words.clock(match),
    score: formatScore(match, format),
    scoreColor: isInPlay(match) ? 'live' : 'text',
    accessibilityLabel: words.spoken(match),
  };
}

function muteLiveScore(row: WidgetRow): WidgetRow {
  return row.scoreColor === 'live' ? { ...row, scoreColor: 'muted' } : row;
}

/** Dates are absolute, never "today", because the widget may still show them days later. */
export function createSnapshot(data: WidgetData, localization: Localization): WidgetSnapshot {
  const { plan, planEndsAt, updatedAt } = data;
  const { t, format } = localization;
  const emptyEntry: WidgetEntry = {
    startsAt: 0,
    title: t('title'),
    caption: '',
    captionColor: 'muted',
    rows: [],
    emptyMessage: t('empty'),
  };
  if (!PLANS[plan].widget) {
    return { palettes, timeline: [{ ...emptyEntry, emptyMessage: t('locked'), url: PLANS_LINK }] };
  }

  const rows = sortMatches(data.matches)
    .slice(0, PLANS[plan].trackedMatches)
    .map((match) => createRow(match, localization));
  const date = format.date(updatedAt, { day: 'numeric', month: 'short' });
  const time = `${date}, ${format.time(updatedAt)}`;
  const freshEntry: WidgetEntry = {
    ...emptyEntry,
    caption: rows.length > 0 ? t('asOf', { time }) : '',
    rows,
  };
  const staleEntry: WidgetEntry = {
    ...emptyEntry,
    startsAt: getStaleTime(data),
    caption: t('stale', { time }),
    captionColor: 'warning',
    rows: rows.map(muteLiveScore),
  };

  const planEndTime = planEndsAt ? Date.parse(planEndsAt) : Infinity;
  const timeline = [freshEntry, staleEntry].filter(({ startsAt }) => startsAt < planEndTime);
  // The store may have renewed the plan by then, so this entry does not link to the plans.
  if (planEndsAt) timeline.push({ ...emptyEntry, startsAt: planEndTime, emptyMessage: t('ended') });
  return { palettes, timeline };
}
