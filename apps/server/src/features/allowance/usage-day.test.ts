import fc from 'fast-check';
import { expect, test } from 'vitest';
import { usageDay } from './usage-day.ts';

const HOUR = 3_600_000;
const dayAt = (timeZone, now, latest) => usageDay({ id: 'user', timeZone }, latest, new Date(now));

test.each([
  ['a 23-hour day', 'Europe/London', '2026-03-29T00:00Z', '2026-03-29T23:00Z'],
  ['a 25-hour day', 'Europe/London', '2026-10-24T23:00Z', '2026-10-26T00:00Z'],
  [
    'the day before one with no 00:00',
    'America/Santiago',
    '2026-09-05T12:00Z',
    '2026-09-06T04:00Z',
  ],
  ['a day with no 00:00', 'America/Santiago', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
])('%s ends as the next local date begins', (_, zone, now, end) => {
  expect(dayAt(zone, now).endsAt).toEqual(new Date(end));
});

test('a change of zone does not reopen or move the day under way', () => {
  const used = { ...dayAt('UTC', '2027-01-09T15:00Z'), analysesUsed: 50 };

  expect(dayAt('Pacific/Kiritimati', '2027-01-09T16:00Z', used)).toBe(used);
});

test('however a user hops between zones, resets stay 24 hours apart and dates rise', () => {
  const zone = fc.constantFrom(
    'Etc/GMT+12',
    'America/Sao_Paulo',
    'UTC',
    'Asia/Kolkata',
    'Pacific/Kiritimati',
  );
  const hops = fc.array(fc.tuple(zone, fc.integer({ min: 0, max: 30 })), {
    minLength: 10,
    maxLength: 40,
  });

  fc.assert(
    fc.property(hops, (steps) => {
      let now = Date.parse('2027-01-09T15:00Z');
      let day = dayAt('UTC', now);
      for (const [timeZone, hours] of steps) {
        now += hours * HOUR;
        const next = dayAt(timeZone, now, day);
        expect(+next.endsAt).toBeGreaterThan(now);
        if (next !== day) {
          expect(next.endsAt - day.endsAt).toBeGreaterThanOrEqual(24 * HOUR);
          expect(next.date > day.date).toBe(true);
        }
        day = next;
      }
    }),
    { seed: 1 },
  );
});
