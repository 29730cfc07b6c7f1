import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSeason, parseGames, seasonArbitrary } from '../../test/builders';
import { computeStandings } from '../standings/computeStandings';
import { runTask, runTaskInSlices } from '../task';
import { computeOutlook } from './outlook';
import { discardSettledPicks, pickAllWins, togglePick } from './picks';

const createTask = (season, picks) =>
  computeOutlook({ ...season, teamId: 'A', today: '2026-10-07', picks });
const getOutlook = (season, picks) => runTask(createTask(season, picks));

test('with no picks, the outlook equals the standings', () => {
  fc.assert(
    fc.property(seasonArbitrary, (season) => {
      expect(getOutlook(season).row).toEqual(
        computeStandings(season).find((row) => row.teamId === 'A'),
      );
    }),
  );
});

test('each scenario matches a simulation with that result picked', () => {
  const season = buildSeason('ABCD', parseGames('BA', 'CD', 'AC', 'BD', 'AD', 'BC'));
  const { scenarios } = getOutlook(season).nextGame;
  ['AWAY', 'DRAW', 'HOME'].forEach((outcome, index) => {
    expect(
      Math.abs(scenarios[index].chance - getOutlook(season, { 'game-0': outcome }).row.pctPlayoff),
    ).toBeLessThan(4);
  });
});

test('a scenario clinches or eliminates only when points prove it', () => {
  const { scenarios } = getOutlook(
    buildSeason('ABCD', parseGames('AB', 'CD', 'AZ 5-0', 'BZ 1-0'), 1),
  ).nextGame;
  expect(scenarios).toMatchObject([
    { qualification: 'CLINCHED' },
    { qualification: 'OPEN', chance: 100 },
    { qualification: 'ELIMINATED' },
  ]);
});

test('with no playoff spots published, the goal is first', () => {
  expect(getOutlook(buildSeason('AB', parseGames('AB'), 0)).chancesByPoints).toEqual([
    { points: 0, chance: 0 },
    { points: 1, chance: 50 },
    { points: 3, chance: 100 },
  ]);
});

test('key games include a rival’s game and leave out one that cannot matter', () => {
  const season = buildSeason(
    'ABCDE',
    parseGames('BC', 'DE', 'AB', 'AZ 1-0', 'AZ 1-0', 'BZ 1-0', 'BZ 1-0'),
    1,
  );
  expect(getOutlook(season).keyGames).toMatchObject([
    { game: { id: 'game-0' }, bestOutcome: 'AWAY' },
  ]);
});

test('a sliced run gives the same outlook as a direct one', async () => {
  const season = buildSeason('ABC', parseGames('AB', 'BC', 'CA'));
  expect(await runTaskInSlices(createTask(season), new AbortController().signal)).toEqual(
    getOutlook(season),
  );
});

test('an aborted run rejects', async () => {
  await expect(
    runTaskInSlices(createTask(buildSeason('AB', [])), AbortSignal.abort()),
  ).rejects.toThrow();
});

test('toggling the current outcome removes the pick', () => {
  expect(togglePick({ first: 'HOME', second: 'DRAW' }, 'first', 'HOME')).toEqual({
    second: 'DRAW',
  });
});

test('winning out picks the team’s side in each of its remaining games', () => {
  expect(pickAllWins({}, parseGames('AB', 'CA', 'BC', 'AB 0-1'), 'A')).toEqual({
    'game-0': 'HOME',
    'game-1': 'AWAY',
  });
});

test('a pick for a finished game is discarded', () => {
  expect(
    discardSettledPicks({ 'game-0': 'HOME', 'game-1': 'DRAW' }, parseGames('AB 0-1', 'BA')),
  ).toEqual({ 'game-1': 'DRAW' });
});
