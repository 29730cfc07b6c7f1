import { buildGroupTable, findNextGames, layOutBracket } from '@cutline/shared';
import { groupBy } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { previewImport } from '../../scripts/previewImport';
import { readEventFile } from '../../src/feeds/csv/eventFile';
import { FeedHttpError } from '../../src/feeds/types';
import { loadOperatorData } from '../../src/operator/operatorData';
import { planImport } from '../../src/pipeline/plan/planImport';
import { readCapture } from './support';

function previewResponses(responses, tournaments) {
  const client = {
    async fetchJson(path) {
      if (!responses[path]) throw new FeedHttpError(404, path);
      return { body: responses[path], isChanged: true };
    },
  };
  return previewImport(
    {
      feeds: { athleteone: client, mlsnext: client },
      operatorData: loadOperatorData({
        tournaments: { athleteOne: [], mlsNext: [], ...tournaments },
      }),
    },
    0,
  );
}

/** Converts an openfootball file to the operator's CSV format, and imports that. */
function importWorldCup(fileName) {
  const rows = readCapture(`brackets/${fileName}`).matches.map((match, index) => {
    const [homeScore, awayScore] = match.score?.et ?? match.score?.ft ?? [];
    return {
      Event: 'World Cup',
      Gender: 'Boys',
      'Age group': 'U19',
      'Time zone': 'America/Sao_Paulo',
      Game: match.num ?? `G${index + 1}`,
      Group: match.group,
      Round: match.round,
      Date: match.date,
      Time: match.time?.slice(0, 5),
      Home: match.team1,
      Away: match.team2,
      'Home score': homeScore,
      'Away score': awayScore,
      'Home shootout': match.score?.p?.[0],
      'Away shootout': match.score?.p?.[1],
    };
  });
  const [schedule] = readEventFile(Buffer.from(Papa.unparse(rows)), { conferences: [], teams: [] });
  const { snapshot } = planImport(schedule, undefined, new Map(), 0);
  return {
    ...snapshot,
    getTeamId: (name) => snapshot.entrants.find((entrant) => entrant.name === name).id,
  };
}

function countGamesPerColumn({ nodes }) {
  return Object.values(groupBy(nodes, ({ column }) => column)).map(
    (columnNodes) => columnNodes.length,
  );
}

test('reproduces the captured AthleteOne knockout', async () => {
  const details = {
    name: 'Finals',
    zip: '23238',
    eventStartDate: '2024-07-10T00:00:00',
    eventEndDate: '2024-07-14T00:00:00',
  };
  const {
    snapshots: [snapshot],
  } = await previewResponses(
    {
      'Event/get-event-details-by-eventID/3238': { result: 'success', data: details },
      'Event/get-event-schedule-or-standings/3238': readCapture('athleteone/divisions_3238.json'),
      'Event/get-schedules-by-flight/3238/25232/0': readCapture(
        'athleteone/schedule_3238_25232_knockout.json',
      ),
    },
    { athleteOne: [{ eventId: 3238, format: 'playoff' }] },
  );
  const labelsByRound = Object.entries(groupBy(snapshot.slots, ({ round }) => round)).map(
    ([round, slots]) => [
      round,
      slots
        .map(({ label }) => label)
        .sort()
        .join(),
    ],
  );
  expect(Object.fromEntries(labelsByRound)).toEqual({
    'Quarter-finals': '1,2,3,4',
    'Semi-finals': '5,6',
    Final: '7',
    Consolation: '8,9',
  });
  expect(countGamesPerColumn(layOutBracket(snapshot))).toEqual([4, 2, 1]);
});

test('an unposted MLS NEXT tournament is no error', async () => {
  const { report } = await previewResponses(
    { 'data/standings/qualifier.json': readCapture('mlsnext/schedule_unposted-tournament.json') },
    { mlsNext: [{ key: 'qualifier' }] },
  );
  expect(report.skipped.filter(({ source }) => source === 'qualifier')).toEqual([]);
});

test('reproduces the 2014 World Cup’s group tables', () => {
  const cup = importWorldCup('worldcup-2014.json');
  const published = readCapture('brackets/worldcup-2014.standings.json').groups.map(
    ({ standings }) =>
      standings.map((row) => ({
        teamId: cup.getTeamId(row.team.code === 'USA' ? 'USA' : row.team.name),
        played: row.played,
        won: row.won,
        goalsFor: row.goals_for,
        goalsAgainst: row.goals_against,
        points: row.pts,
      })),
  );
  expect(cup.groups.map((group) => buildGroupTable(group, cup).rows)).toMatchObject(published);
});

test('reproduces the 2014 World Cup’s bracket', () => {
  const cup = importWorldCup('worldcup-2014.json');
  const layout = layOutBracket(cup);
  expect([
    countGamesPerColumn(layout),
    layout.nodes.flatMap(({ feeders }) => feeders).length,
    layout.consolationSlots.length,
  ]).toEqual([[8, 4, 2, 1], 14, 1]);
  expect(
    ['Germany', 'Argentina'].map((name) => findNextGames(cup, cup.getTeamId(name)).status),
  ).toEqual(['CHAMPION', 'OUT']);
});

test('loads the 2026 World Cup’s placeholders', () => {
  const cup = importWorldCup('worldcup-2026-unplayed.json');
  expect([cup.entrants.length, countGamesPerColumn(layOutBracket(cup))]).toEqual([
    48,
    [16, 8, 4, 2, 1],
  ]);
  const { possibleGames } = findNextGames(cup, cup.getTeamId('Mexico'));
  expect(
    possibleGames.map(({ opponentSource, candidates }) => [opponentSource, candidates.length]),
  ).toEqual([
    ['2B', 4],
    [expect.stringMatching(/^3[A-L]\//), 0],
  ]);
});
