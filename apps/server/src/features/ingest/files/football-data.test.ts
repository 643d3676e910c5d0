import fc from 'fast-check';
import { DateTime } from 'luxon';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { BadInput } from '../bad-input.ts';
import { readFootballData } from './football-data.ts';

const HEADER = 'Div,Date,Time,HomeTeam,AwayTeam,FTHG,FTAG';
const ROW = 'E0,25/05/2025,16:00,Ayr,Brig,2,1';
const csv = (...lines) => `${lines.join('\n')}\n`;
const read = (...lines) => readFootballData(csv(...lines)).records;

test('a row becomes a record, with its league named and UK time turned into UTC', () => {
  expect(read(`${HEADER},HTHG,HTAG,HS,AS,HST,AST,HR,AR`, `${ROW},1,0,12,9,5,3,0,1`)).toMatchObject([
    {
      league: { name: 'Premier League', country: 'GB-ENG' },
      season: 2024,
      home: { name: 'Ayr' },
      away: { name: 'Brig' },
      kickoffAt: new Date('2025-05-25T15:00Z'),
      timeKnown: true,
      date: '2025-05-25',
      status: 'ft',
      score: { ht: [1, 0], ft: [2, 1] },
      shots: [12, 9],
      shotsOnTarget: [5, 3],
      redCards: [0, 1],
    },
  ]);
});

test('the second layout gives its own country, league and season', () => {
  const records = read(
    'Country,League,Season,Date,Time,Home,Away,HG,AG',
    'Norway,Toppen,2025,29/03/2025,15:00,Aal,Bru,1,1',
    'Austria,Liga ,2024/2025,29/03/2025,15:00,Aal,Bru,,',
  );
  expect(records).toMatchObject([
    { league: { name: 'Toppen', country: 'NO' }, season: 2025, status: 'ft' },
    { league: { name: 'Liga', country: 'AT' }, season: 2024, status: 'scheduled' },
  ]);
});

test("a club is itself in its country's other divisions and in other punctuation, and not abroad", () => {
  const key = (division, name) =>
    read(HEADER, `${division},25/05/2025,,${name},Brig,,`)[0].home.key;
  expect(key('EC', ' ST. ANN’S ')).toBe(key('E0', "St Ann's"));
  expect(key('X2', 'Ayr')).toBe(key('X1', 'Ayr'));
  expect(key('SC0', 'Ayr')).not.toBe(key('E0', 'Ayr'));
});

test('closing odds are preferred, and else the latest whole set is taken', () => {
  const header = `${HEADER},AvgH,AvgD,AvgA,PSCH,PSCD,PSCA,Avg>2.5,Avg<2.5,PC>2.5,PC<2.5`;
  const file = (cells) => readFootballData(csv(header, `${ROW},${cells}`));
  const odds = (cells) => file(cells).records[0].odds;
  expect(odds('2,3,4,2.1,3.1,4.1,1.8,2,1.9,1.95')).toEqual({
    result: [2.1, 3.1, 4.1],
    total: [1.9, 1.95],
  });
  expect(odds('2,3,4,2.1,0,4.1,1.8,2,,')).toEqual({ result: [2, 3, 4], total: [1.8, 2] });
  expect(odds('2,,4,,,,,,,')).toBeUndefined();
  expect(file('2,3,4,evens,3,4,,,,').notes).toEqual([expect.stringContaining('"evens"')]);
});

describe('dates', () => {
  test.each([
    ['E0', '30/06/2024', 2023],
    ['D2', '15/07/22', 2022],
    ['D1', '17/08/93', 1993],
    ['I1', '02/08/2020', 2019],
    ['SC0', '01/08/2020', 2020],
    ['B1', '08/08/2020', 2020],
  ])('%s on %s belongs to season %i', (division, date, season) => {
    expect(read(HEADER, `${division},${date},,Ayr,Brig,,`)[0].season).toBe(season);
  });

  test.each(['2025-05-25', '25.5.2025', '25-May-25', '"May 25, 2025"', '25/05/2025 00:00:00'])(
    '%s is read, and with no time kick-off is noon UTC',
    (date) => {
      expect(read(HEADER, `E0,${date},,Ayr,Brig,,`)).toMatchObject([
        { kickoffAt: new Date('2025-05-25T12:00Z'), timeKnown: false },
      ]);
    },
  );

  test('UK time agrees with the time zone database', () => {
    fc.assert(
      fc.property(fc.nat(40 * 365), fc.integer({ min: 2, max: 24 }), (days, hour) => {
        const moment = DateTime.fromISO('1996-01-01', { zone: 'Europe/London' })
          .plus({ days })
          .set({ hour: hour % 24, minute: 30 });
        const [{ kickoffAt }] = read(HEADER, `E0,${moment.toFormat('dd/LL/y,HH:mm')},Ayr,Brig,,`);
        expect(kickoffAt).toEqual(moment.toJSDate());
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('the order of day and month is never guessed in silence', () => {
    const on = (date, options) => readFootballData(csv(HEADER, `E0,${date},,Ayr,Brig,,`), options);
    expect(() => on('5/25/2025')).toThrow('--date-order mdy');
    expect(() => on('1/2/2025')).toThrow('--date-order dmy or mdy');
    expect(on('1/2/2025', { dateOrder: 'mdy' })).toMatchObject({
      records: [{ date: '2025-01-02' }],
      notes: [],
    });
    expect(on('01/02/2025').notes).toEqual([expect.stringContaining('as 2025-02-01')]);
  });

  const readDates = (...dates) =>
    readFootballData(csv(HEADER, ...dates.map((date) => `E0,${date},,Ayr,Brig,,`))).records;

  test("a weekend's padded month-first dates are refused without --date-order", () => {
    expect(() => readDates('01/09/2027', '01/10/2027')).toThrow('--date-order dmy or mdy');
  });

  test("a weekend's padded day-first dates need no option", () => {
    expect(readDates('09/01/2027', '10/01/2027')).toMatchObject([
      { date: '2027-01-09' },
      { date: '2027-01-10' },
    ]);
  });
});

describe('files as people save them', () => {
  test('titles, empty rows, stray cells, mixed line ends and a second header are passed over', () => {
    const text = `My results, up to date\n\n${HEADER}\r\n${ROW}\r,,,,,,\n#REF!,,,,,,\r\nDiv,Date,AwayTeam,HomeTeam\nE0,26/05/2025,Cove,Dale`;
    expect(readFootballData(text).records.map(({ home }) => home.name)).toEqual(['Ayr', 'Dale']);
  });

  test('delimiters, quoting, line ends, column order and decimal commas change nothing', () => {
    const columns = Object.entries({
      Div: 'T1',
      Date: '25/05/2025',
      HomeTeam: 'Çay, Spor',
      AwayTeam: 'Işık',
      FTHG: '2',
      FTAG: '0',
      B365H: '1,5',
      B365D: '4.2',
      B365A: '7',
    });
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.shuffledSubarray(columns, { minLength: columns.length }),
        style,
        (order, config) => {
          expect(
            readFootballData(Papa.unparse([Object.fromEntries(order)], config)).records,
          ).toMatchObject([
            {
              home: { name: 'Çay, Spor' },
              away: { name: 'Işık' },
              score: { ft: [2, 0] },
              odds: { result: [1.5, 4.2, 7] },
            },
          ]);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('a bad file', () => {
  test.each([
    ['E0,31/02/2025,,Ayr,Brig,1,0\n', '"31/02/2025" is not a date'],
    ['E0,,,Ayr,Brig,1,0\n', 'the date is missing'],
    ['E0,25/05/2025,25:00,Ayr,Brig,1,0\n', '"25:00" is not a time'],
    ['E0,25/05/2025,,Ayr,,1,0\n', 'a club is missing'],
    ['E0,25/05/2025,,Ayr,ayr,1,0\n', 'on both sides'],
    ['E0,25/05/2025,,Ayr,Brig,two,0\n', 'FTHG is "two"'],
    ['E0,25/05/2025,,Ayr,Brig,1,-1\n', 'FTAG is "-1"'],
    ['E0,25/05/2025,,Ayr,Brig,1,\n', 'only one side has a score'],
    ['E0,25/05/2025,,"Ayr,Brig,1,0\n', 'quotation mark'],
    ['E0,25/05/2025,,Ayr,Br', 'stops in the middle of a row'],
  ])('with the row %j is refused at its line', (row, cause) => {
    expect(() => readFootballData(csv(HEADER, '', ROW) + row)).toThrow(
      expect.objectContaining({ line: 4, message: expect.stringContaining(cause) }),
    );
  });

  test('with a column missing is refused by that name', () => {
    expect(() => read('Div,Date,AwayTeam', 'E0,25/05/2025,Brig')).toThrow('no HomeTeam column');
  });

  test.each(['Home Goals,Away Goals', 'Score,Venue', 'FTR,Referee'])(
    'with results only under %s is refused, not read as fixtures',
    (headings) => {
      expect(() => read(`Div,Date,Time,HomeTeam,AwayTeam,${headings}`, ROW)).toThrow(
        'no FTHG and FTAG columns',
      );
    },
  );

  test('is either refused or read as sound records, wherever it is damaged', () => {
    const text = csv(HEADER, ROW, ROW);
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(4),
        fc.string({ unit: 'binary-ascii', maxLength: 3 }),
        (at, cut, damage) => {
          try {
            const { records } = readFootballData(text.slice(0, at) + damage + text.slice(at + cut));
            return records.every(
              ({ kickoffAt, home, away }) => kickoffAt.toJSON() && home.name && away.name,
            );
          } catch (error) {
            return error instanceof BadInput;
          }
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
