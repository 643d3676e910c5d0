import { readFileSync } from 'node:fs';
import type { Pair } from '@fmp/contract/primitives';
import type { LiveState } from '@fmp/model/live/live-chances';
import Papa from 'papaparse';
import * as v from 'valibot';
import { ExplainedError } from '../../explained-error.ts';
import { BadInput, refusalOf } from '../ingest/bad-input.ts';
import { readDay } from '../ingest/files/calendar.ts';
import type { ReadOptions } from '../ingest/files/match-file.ts';
import type { MatchRecord } from '../ingest/match-record.ts';

type MinutesBySide = [home: number[], away: number[]];

export interface Timeline {
  xg?: Pair;
  goals: MinutesBySide;
  redCards: MinutesBySide;
}

/** Added time counts as the minute that it was added to. */
const Minutes = v.pipe(
  v.string(),
  v.regex(/^(\d{1,3}(\+\d{1,2})?( |$))*$/, 'is not a list of minutes such as 12 45+2'),
  v.transform((text) => text.match(/\S+/g)?.map((minute) => Number.parseInt(minute, 10)) ?? []),
);
const Xg = v.pipe(v.string(), v.regex(/^(\d{1,2}(\.\d+)?)?$/, 'is not a number such as 1.25'));
const Row = v.object(
  {
    Date: v.string(),
    HomeTeam: v.string(),
    AwayTeam: v.string(),
    HomeXG: Xg,
    AwayXG: Xg,
    HomeGoalMinutes: Minutes,
    AwayGoalMinutes: Minutes,
    HomeRedMinutes: Minutes,
    AwayRedMinutes: Minutes,
  },
  'is missing',
);

function readRows(path: string): unknown[] {
  try {
    const config = { header: true, skipEmptyLines: true, transform: (cell: string) => cell.trim() };
    return Papa.parse(readFileSync(path, 'utf8'), config).data;
  } catch (error) {
    throw new ExplainedError(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** Reads a file of timelines, and gives a way to find a match's by its date and names. */
export function readTimelines(
  path: string,
  { dateOrder }: ReadOptions,
): (match: MatchRecord) => Timeline | undefined {
  const timelines = new Map<string, Timeline>();
  readRows(path).forEach((cells, index) => {
    try {
      const { success, output: row, issues } = v.safeParse(Row, cells);
      if (!success) throw new BadInput(`${v.getDotPath(issues[0])} ${issues[0].message}.`);
      timelines.set([readDay(row.Date, dateOrder).date, row.HomeTeam, row.AwayTeam].join('\n'), {
        xg: row.HomeXG && row.AwayXG ? [Number(row.HomeXG), Number(row.AwayXG)] : undefined,
        goals: [row.HomeGoalMinutes, row.AwayGoalMinutes],
        redCards: [row.HomeRedMinutes, row.AwayRedMinutes],
      });
    } catch (error) {
      throw new ExplainedError(refusalOf(`${path}, row ${index + 2}`, error));
    }
  });
  return ({ date, home, away }) => timelines.get([date, home.name, away.name].join('\n'));
}

/** The state of play at the end of each of these minutes. Minute 45 is half-time. */
export function momentsOf({ goals, redCards }: Timeline, minutes: number[]): LiveState[] {
  return minutes.map((minute) => {
    const soFar = (events: number[]) => events.filter((at) => at <= minute).length;
    return {
      minute,
      halfTime: minute === 45,
      score: [soFar(goals[0]), soFar(goals[1])],
      redCards: [soFar(redCards[0]), soFar(redCards[1])],
    };
  });
}
