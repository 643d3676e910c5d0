import { LOCALES } from '@fmp/contract/account';
import { GOAL_ENDS, PERIODS, SCOPES, TRAITS } from '@fmp/contract/insights';
import { formatFor } from '../../i18n/format';
import { createTranslator } from '../../i18n/translator';
import { sentenceOf } from './sentence';

const translator = createTranslator('en');

function phrasesOf(note, locale = 'en', [home, away] = ['Gölbaşı', 'Marés']) {
  const clubs = { home: { name: home }, away: { name: away } };
  const t = translator.getFixedT(locale, 'insights');
  return sentenceOf({ side: 'home', ...note }, clubs, t, formatFor(locale));
}
const say = (...given) =>
  phrasesOf(...given)
    .map(({ text }) => text)
    .join('');

const trend = (trait, count, scope = 'home') => ({ kind: 'trend', trait, scope, count, total: 8 });
const record = (won, drawn, lost, scored, conceded) => ({
  kind: 'record',
  scope: 'all',
  played: won + drawn + lost,
  won,
  drawn,
  lost,
  scored,
  conceded,
});

const EVERY_NOTE = [
  ...[6, 7, 8].flatMap((count) => [
    ...TRAITS.flatMap((trait) => SCOPES.map((scope) => trend(trait, count, scope))),
    ...GOAL_ENDS.flatMap((goals) =>
      PERIODS.map((period) => ({ kind: 'timing', goals, period, count, total: 8 })),
    ),
  ]),
  record(0, 2, 0, 0, 0),
  record(1, 1, 1, 1, 1),
  record(3, 0, 2, 9, 4),
  ...[1, 2].map((scored) => ({ kind: 'lastMeeting', date: '2026-04-04', scored, conceded: 1 })),
];

test.each(LOCALES)('every note is a whole sentence of its own in %s', (locale) => {
  const sentences = EVERY_NOTE.map((note) => say(note, locale));

  expect(sentences.filter((sentence) => !/^\p{Lu}[^<>{}/]+\.$/u.test(sentence))).toEqual([]);
  expect(new Set(sentences).size).toBe(sentences.length);
});

test.each([
  ['en', trend('won', 7), 'Gölbaşı have won 7 of their last 8 home matches.'],
  [
    'en',
    trend('unbeaten', 6, 'meetings'),
    'Gölbaşı have lost only 2 of their last 8 meetings with Marés.',
  ],
  ['tr', trend('won', 7), 'Gölbaşı, sahasında oynadığı son 8 maçta 7 galibiyet aldı.'],
  ['es', trend('winless', 7), 'Gölbaşı solo ha ganado uno de sus últimos 8 partidos en casa.'],
  ['it', trend('winless', 7), 'Gölbaşı ha vinto solo una delle ultime 8 partite in casa.'],
  [
    'fr',
    record(0, 1, 2, 0, 3),
    'Gölbaşı compte 1 nul et 2 défaites sur ses 3 derniers matchs, pour zéro but marqué et 3 encaissés.',
  ],
  [
    'pt',
    record(1, 3, 1, 2, 1),
    'Gölbaşı soma 1 vitória, 3 empates e 1 derrota nos últimos 5 jogos, com 2 gols marcados e 1 sofrido.',
  ],
])('numbers and nouns agree in %s', (locale, note, sentence) => {
  expect(say(note, locale)).toBe(sentence);
});

test('wins and goals scored are green, draws orange, and defeats and goals conceded red', () => {
  expect(phrasesOf(record(3, 1, 1, 9, 4)).filter(({ tone }) => tone)).toEqual([
    { text: '3 wins', tone: 'win' },
    { text: '1 draw', tone: 'drawn' },
    { text: '1 defeat', tone: 'loss' },
    { text: '9 goals scored', tone: 'win' },
    { text: '4 conceded', tone: 'loss' },
  ]);
});

test.each(['<loss>Lost</loss> & Won', '{{opponent}} $t(title) $&', '<club>away</club>', 'A < B'])(
  'the name "%s" stays plain text',
  (name) => {
    const given = [trend('won', 8, 'meetings'), 'en', [name, name]];

    expect(say(...given)).toBe(`${name} have won their last 8 meetings with ${name}.`);
    expect(phrasesOf(...given).filter(({ tone }) => tone)).toEqual([{ text: 'won', tone: 'win' }]);
  },
);
