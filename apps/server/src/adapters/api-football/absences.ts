import type { Absence, AbsenceReason } from '@fmp/contract/match-facts';
import * as v from 'valibot';
import type { WithTeamKey } from '../../ports/feed.ts';
import { codeOf, maybe, Team, Text } from './values.ts';

/** The particular comes before the general. */
const REASONS: [RegExp, AbsenceReason][] = [
  [/red card/i, 'redCard'],
  [/yellow card/i, 'yellowCards'],
  [/suspen|\bban/i, 'suspended'],
  [/national/i, 'internationalDuty'],
  [/personal|family/i, 'personal'],
  [/ankle/i, 'ankle'],
  [/\bback\b|lumba/i, 'back'],
  [/calf/i, 'calf'],
  [/foot|heel|\btoe|metatars/i, 'foot'],
  [/groin|adductor/i, 'groin'],
  [/hamstring/i, 'hamstring'],
  [/\bhead\b|concussion/i, 'head'],
  [/\bhip/i, 'hip'],
  [/knee|cruciate|menisc/i, 'knee'],
  [/shoulder/i, 'shoulder'],
  [/thigh/i, 'thigh'],
  [/musc/i, 'muscle'],
  [/\bill|\bflu\b|virus|fever|stomach|heart|health/i, 'illness'],
  [/fitness|unfit/i, 'fitness'],
  [/injur|knock|broken|fracture|surgery|wound|contusion|bruise|inflam|sprain|strain/i, 'injury'],
];

/** The provider files suspensions and other absences under injuries too. */
export const Injury = v.pipe(
  v.object({
    player: v.object({ name: Text, type: maybe(Text), reason: maybe(Text) }),
    team: Team,
  }),
  v.transform(
    ({ player, team }): WithTeamKey<Absence> => ({
      team,
      player: player.name,
      doubtful: player.type?.toLowerCase() === 'questionable',
      reason: codeOf(player.reason, REASONS) ?? 'other',
    }),
  ),
);
