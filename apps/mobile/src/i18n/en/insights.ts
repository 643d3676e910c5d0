export const insights = {
  title: 'Insights',
  standouts: 'What stands out',
  order: 'Most unusual first',
  background: 'Form and past meetings',
  basis:
    'Counted from the matches we have from before kick-off: a year of form, and ten years of meetings.',
  empty: {
    title: 'Too few earlier matches',
    hint: 'Notes appear once these clubs have played a few times.',
  },
  colours: {
    title: 'Coloured commentary with VIP',
    detail: 'See wins, draws and defeats at a glance',
  },
  sample: {
    all: 'their last {{total}} matches',
    home: 'their last {{total}} home matches',
    away: 'their last {{total}} away matches',
    meetings: 'their last {{total}} meetings with {{opponent}}',
  },
  trend: {
    won: {
      every: '{{team}} have <win>won</win> {{sample}}.',
      some: '{{team}} have <win>won</win> {{hits}} of {{sample}}.',
    },
    drawn: {
      every: '{{team}} have <drawn>drawn</drawn> {{sample}}.',
      some: '{{team}} have <drawn>drawn</drawn> {{hits}} of {{sample}}.',
    },
    lost: {
      every: '{{team}} have <loss>lost</loss> {{sample}}.',
      some: '{{team}} have <loss>lost</loss> {{hits}} of {{sample}}.',
    },
    unbeaten: {
      every: '{{team}} are <win>unbeaten</win> in {{sample}}.',
      some_one: '{{team}} have <loss>lost</loss> only one of {{sample}}.',
      some_other: '{{team}} have <loss>lost</loss> only {{count}} of {{sample}}.',
    },
    winless: {
      every: '{{team}} are <loss>without a win</loss> in {{sample}}.',
      some_one: '{{team}} have <win>won</win> only one of {{sample}}.',
      some_other: '{{team}} have <win>won</win> only {{count}} of {{sample}}.',
    },
    scored: {
      every: '{{team}} have <win>scored</win> in each of {{sample}}.',
      some: '{{team}} have <win>scored</win> in {{hits}} of {{sample}}.',
    },
    scoredTwice: {
      every: '{{team}} have <win>scored at least twice</win> in each of {{sample}}.',
      some: '{{team}} have <win>scored at least twice</win> in {{hits}} of {{sample}}.',
    },
    failedToScore: {
      every: '{{team}} have <loss>not scored</loss> in {{sample}}.',
      some: '{{team}} have <loss>failed to score</loss> in {{hits}} of {{sample}}.',
    },
    conceded: {
      every: '{{team}} have <loss>conceded</loss> in each of {{sample}}.',
      some: '{{team}} have <loss>conceded</loss> in {{hits}} of {{sample}}.',
    },
    concededTwice: {
      every: '{{team}} have <loss>conceded at least twice</loss> in each of {{sample}}.',
      some: '{{team}} have <loss>conceded at least twice</loss> in {{hits}} of {{sample}}.',
    },
    cleanSheet: {
      every: '{{team}} have <win>kept a clean sheet</win> in each of {{sample}}.',
      some: '{{team}} have <win>kept a clean sheet</win> in {{hits}} of {{sample}}.',
    },
    bothScored: {
      every:
        '{{team}} have both <win>scored</win> and <loss>conceded</loss> in each of {{sample}}.',
      some: '{{team}} have both <win>scored</win> and <loss>conceded</loss> in {{hits}} of {{sample}}.',
    },
    highScoring: {
      every: '{{team}} have seen three goals or more in each of {{sample}}.',
      some: '{{team}} have seen three goals or more in {{hits}} of {{sample}}.',
    },
    lowScoring: {
      every: '{{team}} have seen no more than two goals in any of {{sample}}.',
      some: '{{team}} have seen no more than two goals in {{hits}} of {{sample}}.',
    },
  },
  period: {
    early: 'in the first 15 minutes',
    late: 'after the 75th minute',
    beforeBreak: 'before half-time',
    afterBreak: 'after half-time',
  },
  timing: {
    scored: {
      every: '{{team}} have <win>scored</win> all of their last {{total}} goals {{period}}.',
      some: '{{team}} have <win>scored</win> {{hits}} of their last {{total}} goals {{period}}.',
    },
    conceded: {
      every: 'The last {{total}} goals {{team}} have <loss>conceded</loss> all came {{period}}.',
      some: 'Of the last {{total}} goals {{team}} have <loss>conceded</loss>, {{hits}} came {{period}}.',
    },
  },
  record: {
    sentence: '{{team}} have {{results}} from {{sample}}, with {{scored}} and {{conceded}}.',
    and: '{{first}} and {{last}}',
    won_one: '<win>1 win</win>',
    won_other: '<win>{{count}} wins</win>',
    drawn_one: '<drawn>1 draw</drawn>',
    drawn_other: '<drawn>{{count}} draws</drawn>',
    lost_one: '<loss>1 defeat</loss>',
    lost_other: '<loss>{{count}} defeats</loss>',
    scored_zero: 'no goals scored',
    scored_one: '<win>1 goal scored</win>',
    scored_other: '<win>{{count}} goals scored</win>',
    conceded_zero: 'none conceded',
    conceded_one: '<loss>1 conceded</loss>',
    conceded_other: '<loss>{{count}} conceded</loss>',
  },
  lastMeeting: {
    won: '{{team}} <win>won {{score}}</win> when the sides last met, in {{month}}.',
    drawn: 'The sides <drawn>drew {{score}}</drawn> when they last met, in {{month}}.',
  },
} as const;
