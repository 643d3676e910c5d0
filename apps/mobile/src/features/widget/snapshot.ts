import { isInPlay, type Match } from '@fmp/contract/matches';
import { PLANS, type PlanId } from '@fmp/contract/plans';
import type { TFunction } from 'i18next';
import { matchLink, PLANS_LINK } from '../../app/deep-links';
import type { Format } from '../../i18n/format';
import type { WidgetFace, WidgetRow, WidgetSnapshot, WidgetTone } from '../../ports/widget';
import { darkTheme, lightTheme, type Palette } from '../../ui/theme';
import type { MatchWords } from '../matches/use-match-words';

const FRESH_MS = 5 * 60_000;

interface Facts {
  plan: PlanId;
  planEndsAt: string | null;
  matches: Match[];
  /** When the scores were last known to be right. */
  asOf: number;
}

interface Wording {
  t: TFunction<'widget'>;
  format: Format;
  words: MatchWords;
}

function tonesOf(palette: Palette): Record<WidgetTone, string> {
  const { surface, text, muted, primary, live, drawn } = palette;
  return { surface, text, muted, primary, live, drawn };
}

const colours = { light: tonesOf(lightTheme.colors), dark: tonesOf(darkTheme.colors) };

const isUpcoming = (match: Match): boolean => match.status === 'scheduled';
const canChange = (match: Match): boolean => isInPlay(match) || isUpcoming(match);

/** A small widget has room for only the first few. */
function liveFirst(matches: Match[]): Match[] {
  const rest = matches.filter((match) => !canChange(match));
  return [...matches.filter(isInPlay), ...matches.filter(isUpcoming), ...rest];
}

/** When a score may first differ from the one shown. It is Infinity if none can. */
function staleAt({ matches, asOf }: Facts): number {
  const kickoffs = matches.filter(canChange).map((match) => Date.parse(match.kickoffAt));
  return Math.max(asOf + FRESH_MS, Math.min(...kickoffs));
}

function rowOf(match: Match, inPlayTone: WidgetTone, { format, words }: Wording): WidgetRow {
  const row: WidgetRow = {
    clock: words.clock(match),
    home: match.home.name,
    score: match.score.now ? format.score(match.score.now) : '–',
    away: match.away.name,
    tone: isInPlay(match) ? inPlayTone : 'text',
    spoken: words.spoken(match),
    url: matchLink(match.id),
  };
  const { shootOut } = match.score;
  if (shootOut) return { ...row, score: `${row.score} (${format.score(shootOut)})` };
  if (!isUpcoming(match)) return row;
  return {
    ...row,
    clock: format.date(match.kickoffAt, { day: '2-digit', month: '2-digit' }),
    score: row.clock,
    spoken: `${row.spoken}, ${format.date(match.kickoffAt)}`,
  };
}

/** Days are given as dates, never as "today": the widget may show them long after. */
export function snapshotOf(facts: Facts, wording: Wording): WidgetSnapshot {
  const { plan, planEndsAt, asOf } = facts;
  const { t, format } = wording;
  const empty: WidgetFace = {
    from: 0,
    title: t('title'),
    note: '',
    noteTone: 'muted',
    rows: [],
    message: t('empty'),
  };
  if (!PLANS[plan].widget) {
    return { colours, faces: [{ ...empty, message: t('locked'), url: PLANS_LINK }] };
  }

  const matches = liveFirst(facts.matches).slice(0, PLANS[plan].trackedMatches);
  const time = `${format.date(asOf, { day: 'numeric', month: 'short' })}, ${format.time(asOf)}`;
  const fresh: WidgetFace = {
    ...empty,
    note: matches.length > 0 ? t('asOf', { time }) : '',
    rows: matches.map((match) => rowOf(match, 'live', wording)),
  };
  const stale: WidgetFace = {
    ...empty,
    from: staleAt(facts),
    note: t('stale', { time }),
    noteTone: 'drawn',
    rows: matches.map((match) => rowOf(match, 'muted', wording)),
  };

  const endsAt = planEndsAt ? Date.parse(planEndsAt) : Infinity;
  const faces = [fresh, stale].filter(({ from }) => from < endsAt);
  // The store may have renewed the plan by then, so this face does not try to sell one.
  if (planEndsAt) faces.push({ ...empty, from: endsAt, message: t('ended') });
  return { colours, faces };
}
