import { isDeepStrictEqual } from 'node:util';
import type { MatchEvent } from '@fmp/contract/match-facts';
import { announce } from '../../db/changes.ts';
import type { Queries } from '../../db/database.ts';
import type { FeedMatch } from '../../ports/feed.ts';
import { observePressure } from './live-readings.ts';
import { NO_STORY, type Story, storyAfter, turned } from './story.ts';

interface StoredReading {
  id: string;
  reading: FeedMatch;
  /** Its home side was stored as the away side until now. */
  swapped: boolean;
}

async function loadStories(q: Queries, ids: string[]): Promise<Map<string, Story>> {
  const { MatchFacts, MatchEvent } = q.orm.public;
  const facts = await MatchFacts.where((row) => row.matchId.in(ids)).all();
  const events = await MatchEvent.where((row) => row.matchId.in(ids))
    .orderBy((row) => row.position.asc())
    .all();
  const stories = new Map(
    facts.map(({ matchId, ...row }) => [matchId, { ...row, events: [] } as Story]),
  );
  for (const { matchId, position, ...event } of events) {
    const story = stories.get(matchId);
    if (story) story.events[position] = event as MatchEvent;
  }
  return stories;
}

async function writeStories(q: Queries, stories: (Story & { matchId: string })[]): Promise<void> {
  const ids = stories.map(({ matchId }) => matchId);
  const events = stories.flatMap(({ matchId, events }) =>
    events.map((event, position) => ({ ...event, matchId, position })),
  );
  await q.orm.public.MatchEvent.where((row) => row.matchId.in(ids)).deleteAndCount();
  await q.execute(
    q.raw.sql`
      with events as (
        insert into "MatchEvent"
        select * from json_populate_recordset(null::"MatchEvent", ${JSON.stringify(events)}::json)
      )
      insert into "MatchFacts"
      select * from json_populate_recordset(null::"MatchFacts", ${JSON.stringify(stories)}::json)
      on conflict ("matchId") do update set
        lineups = excluded.lineups, statistics = excluded.statistics,
        pressure = excluded.pressure, absences = excluded.absences`
      .affectedCount()
      .build(),
  );
  await announce(q, 'matchFacts', ids);
}

/** Stores the events, line-ups, statistics and pressure of those matches where any has changed. */
export async function storeFacts(q: Queries, now: Date, readings: StoredReading[]): Promise<void> {
  const telling = readings.filter(
    ({ swapped, reading }) => swapped || reading.events || reading.lineups || reading.statistics,
  );
  if (telling.length === 0) return;
  const stories = await loadStories(
    q,
    telling.map(({ id }) => id),
  );
  for (const { id } of telling.filter(({ swapped }) => swapped)) {
    await q.orm.public.LiveReading.where({ matchId: id }).deleteAndCount();
  }
  const pressure = await observePressure(q, now, telling);

  const changed = telling.flatMap(({ id, reading, swapped }) => {
    const before = stories.get(id) ?? NO_STORY;
    const after = storyAfter(swapped ? turned(before) : before, reading, pressure.get(id) ?? []);
    return isDeepStrictEqual(before, after) ? [] : [{ matchId: id, ...after }];
  });
  if (changed.length > 0) await writeStories(q, changed);
}
