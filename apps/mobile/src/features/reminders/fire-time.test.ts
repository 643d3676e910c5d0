import { firstFireTime, nextFireTime } from './fire-time';

const at = (time) => Date.parse(`2027-01-09T${time}Z`);
const match = (time, more) => ({
  status: 'scheduled',
  kickoffAt: new Date(at(time)).toISOString(),
  ...more,
});

test('a new reminder needs its whole lead time', () => {
  expect(firstFireTime(match('19:00'), 15, at('18:44'))).toBe(at('18:45'));
  expect(firstFireTime(match('19:00'), 15, at('18:45'))).toBeNull();
});

describe('at 18:20, a reminder set for 18:45', () => {
  test.each([
    ['follows a later kick-off', match('21:00'), 15, at('20:45')],
    ['follows a new lead time', match('19:00'), 30, at('18:30')],
    ['stays when the new lead time no longer fits', match('19:00'), 60, at('18:45')],
    ['fires at once when kick-off is suddenly near', match('18:30'), 15, at('18:20:05')],
    ['goes when kick-off has passed', match('18:00'), 15, null],
    ['goes when the match is postponed', match('19:00', { status: 'postponed' }), 15, null],
    ['goes when the time is withdrawn', match('19:00', { timeUnknown: true }), 15, null],
  ])('%s', (_, current, leadMinutes, fireAt) => {
    expect(nextFireTime(current, leadMinutes, at('18:20'), at('18:45'))).toBe(fireAt);
  });
});
