import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readEventFile } from './eventFile';

const SAMPLE = readFileSync('docs/sample-tournament.csv', 'utf8');
const HARBOR = {
  id: 'harbor',
  conferenceId: 'u14',
  name: 'Harbor FC ECNL G2012/13',
  clubName: 'Harbor FC',
};
const HARBOR_RL = { ...HARBOR, id: 'harbor-rl', name: 'Harbor FC ECNL RL G2012/13' };

function readText(text, teams = [HARBOR]) {
  return readEventFile(Buffer.from(text), {
    conferences: [{ id: 'u14', gender: 'GIRLS', ageGroup: 'U14' }],
    teams,
  });
}

test('reads the documented sample', () => {
  const [schedule] = readText(SAMPLE);
  expect(schedule).toMatchObject({
    event: { name: 'Harvest Cup', startDate: '2027-03-13', endDate: '2027-03-14' },
    groups: [{ name: 'Group A' }, { name: 'Group B' }],
  });
  expect(schedule.games[0]).toMatchObject({
    homeTeamId: 'harbor',
    kickoffUtc: '2027-03-13T17:00:00.000Z',
    homeScore: 2,
    stage: 'Group A',
  });
  expect(schedule.slots.map((slot) => slot.homeSource)).toEqual([
    'Winner A1',
    'Winner Group B',
    'Loser 5',
    'Winner 5',
  ]);
});

test.each([
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['a BOM', (text) => `\uFEFF${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['a title row', (text) => `Harvest Cup, final schedule\n\n${text.replaceAll(',', ';')}`],
  ['blank rows', (text) => text.replaceAll('\n', '\n,,,\n\n')],
  [
    'uppercase headers',
    (text) => text.replace(/^.*/, (header) => header.toUpperCase().replaceAll(' ', '_')),
  ],
  ['padded cells', (text) => text.replaceAll(',', ' , ')],
  ['US dates', (text) => text.replace(/2027-03-(\d\d)/g, '3/$1/2027')],
  ['two-digit years', (text) => text.replace(/2027-03-(\d\d)/g, '03/$1/27')],
  [
    '24-hour times',
    (text) =>
      text
        .replace(/(\d):(\d\d) PM/g, (_, hour, minute) => `${Number(hour) + 12}:${minute}:00`)
        .replaceAll(' AM', ''),
  ],
  [
    'event columns only on the first row',
    (text) => text.replace(/^Harvest Cup,Girls,U14,America\/Los_Angeles(?=,[2-8])/gm, ',,,'),
  ],
])('a file with %s gives the same result', (_description, transform) => {
  expect(readText(transform(SAMPLE))).toEqual(readText(SAMPLE));
});

test.each([
  [/2027-03-13/, '13/03/2027', 'Row 2: date is "13/03/2027"'],
  [/2027-03-1(\d)/g, '0$1/05/2027', 'Row 2: date "03/05/2027" may be day first'],
  ['3:00 PM', '3:00', 'Row 9: time "3:00" needs AM or PM'],
  [',2,0,', ',2,,', 'Row 2: only one of the two scores'],
  [',2,0,', ',two,0,', 'Row 2: home score is "two"'],
  [',4,B,', ',3,B,', 'Row 5: game 3 is already on row 4'],
  ['Loser 6', 'Loser 16', 'Row 8: "Loser 16" names no knockout game'],
  ['Loser 6', 'Loser 5', 'Row 8: "Loser 5" already feeds'],
  ['Winner A1', 'Winner 8', 'Row 6: the sources of this game lead back'],
  [',1,A,', ',A1,A,', 'Row 6: "Winner A1" could mean a game or a group'],
  [',3,A,', ',3,B,', 'Row 4: "Delta Herons" is already in Group A'],
  ['America/Los_Angeles', 'Pacific', 'Row 2: time zone is "Pacific"'],
  ['Home score', 'Home scor', 'Row 1: unknown column "Home scor"'],
  ['Harbor FC', '"Harbor FC', 'Row 2: Quoted field unterminated'],
  ['Levee Road Park', 'Levee Road, Park', 'Row 2: it has more cells'],
])(
  'replacing %s with %s is refused with the row and cause',
  (original, replacement, expectedMessage) => {
    expect(() => readText(SAMPLE.replace(original, replacement))).toThrow(expectedMessage);
  },
);

test('a name that fits two catalog teams is refused', () => {
  expect(() => readText(SAMPLE, [HARBOR, HARBOR_RL])).toThrow('Row 2: "Harbor FC" could be');
});

test('a league in the name selects one of a club’s teams', () => {
  expect(
    readText(SAMPLE.replaceAll('Harbor FC', 'Harbor FC ECNL RL'), [HARBOR, HARBOR_RL])[0].games[0]
      .homeTeamId,
  ).toBe('harbor-rl');
});

test('a decided group names its team in the knockout game', () => {
  const [schedule] = readText(
    SAMPLE.replace('Delta Herons,Harbor FC,,', 'Delta Herons,Harbor FC,0,0'),
  );
  expect(schedule.games[4]).toMatchObject({ homeTeamId: 'harbor', awayTeamId: null });
});

test('a file of entrants has no games', () => {
  const text =
    'Event,Gender,Age group,Time zone,Game,Date,Home,Away\nCup,Girls,U14,America/Chicago,,2027-03-13,Harbor FC,';
  expect(readText(text)).toMatchObject([{ entrants: [{ id: 'harbor' }], games: [] }]);
});

test.each([
  [Buffer.from(SAMPLE, 'latin1'), 'not UTF-8'],
  [Buffer.alloc(1024 * 1024 + 1), 'the limit is'],
  [Buffer.alloc(0), 'No header row'],
])('refuses unusable bytes (%#)', (bytes, expectedMessage) => {
  expect(() => readText(bytes)).toThrow(expectedMessage);
});
