import type { Clock } from '@fmp/server/ports/clock';
import { Duration, type DurationLike } from 'luxon';

/** A Saturday afternoon. */
export const TEST_NOW = '2027-01-09T15:10:00Z';

/** A clock that stands still until it is moved. */
export interface TestClock extends Clock {
  set(moment: Date | string): void;
  advance(duration: DurationLike): void;
}

export function testClock(start: Date | string = TEST_NOW): TestClock {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set(moment) {
      time = new Date(moment).getTime();
    },
    advance(duration) {
      time += Duration.fromDurationLike(duration).toMillis();
    },
  };
}
