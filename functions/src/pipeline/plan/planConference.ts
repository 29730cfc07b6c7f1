import {
  buildTable,
  compareGames,
  compareStrings,
  computeLeagueOrder,
  computeStandings,
  conferenceGameSchema,
  toIsoInstant,
  type StandingsInput,
  type TableRow,
} from '@cutline/shared';
import { isEqual, pick, uniq, uniqBy } from 'es-toolkit';
import type { ConferenceSchedule, PublishedRow } from '../../feeds/types';
import type { ConferenceSnapshot } from '../../store/leagueDocuments';
import { resolveMembership, type OtherSlices } from './membership';
import { mergeGames } from './mergeGames';

const COMPARED_FIELDS = [
  'played',
  'won',
  'drawn',
  'lost',
  'points',
  'goalsFor',
  'goalsAgainst',
] as const;

function findTableMismatches(
  table: readonly TableRow[],
  publishedTable: readonly PublishedRow[],
): string[] {
  return publishedTable.flatMap((published) => {
    const row = table.find(({ teamId }) => teamId === published.teamId);
    const differences = COMPARED_FIELDS.filter(
      (field) => published[field] !== undefined && published[field] !== row?.[field],
    ).map((field) => `${field} is ${row?.[field]}, published ${published[field]}`);
    return differences.length > 0 ? `team ${published.teamId}: ${differences.join('; ')}` : [];
  });
}

function isConfirmedByTable({ teams, games, publishedTable }: ConferenceSchedule): boolean {
  const table = buildTable(
    teams,
    games.filter((game) => game.competition === 'LEAGUE'),
  );
  return publishedTable !== null && findTableMismatches(table, publishedTable).length === 0;
}

/** The part of the input that the rows depend on. Kickoff times and fields are not part of it. */
function selectTableInputs({ conference, teams, games }: Omit<StandingsInput, 'now'>) {
  const fixtures = games.map(
    (game) =>
      [
        game.id,
        pick(game, ['homeTeamId', 'awayTeamId', 'status', 'homeScore', 'awayScore']),
      ] as const,
  );
  return [conference.playoffSpots, teams, new Map(fixtures)];
}

export function planConference(
  schedule: ConferenceSchedule,
  previous: ConferenceSnapshot | undefined,
  otherSlices: OtherSlices,
  now: number,
) {
  const { lists, updates } = mergeGames({
    schedule,
    previous,
    canWithdrawResults: isConfirmedByTable(schedule),
    now,
  });
  const listedTeamIds = schedule.listedTeamIds ?? previous?.listedTeamIds ?? null;
  const { members, tableGames, totalRounds } = resolveMembership({
    conference: schedule.conference,
    teams: uniqBy([...schedule.teams, ...(previous?.standings.teams ?? [])], (team) => team.id),
    leagueGames: lists.games.filter((game) => game.competition === 'LEAGUE'),
    listedTeamIds,
    otherSlices,
  });

  const conference = { ...schedule.conference, totalRounds };
  const teams = members
    .map((team) => ({ ...team, conferenceId: conference.id }))
    .sort((first, second) => compareStrings(first.id, second.id));
  const games = tableGames.sort(compareGames).map((game) => conferenceGameSchema.parse(game));
  const isTableUnchanged =
    previous &&
    isEqual(selectTableInputs(previous.standings), selectTableInputs({ conference, teams, games }));
  const rows = isTableUnchanged
    ? previous.standings.rows
    : computeStandings({ conference, teams, games, now: toIsoInstant(now) });

  const publishedTable = schedule.publishedTable ?? [];
  const fallbackOrder = isTableUnchanged
    ? previous.standings.leagueOrder
    : computeLeagueOrder(rows, games, conference.leagueId);
  const leagueOrder = uniq([...publishedTable.map((row) => row.teamId), ...fallbackOrder]).filter(
    (teamId) => fallbackOrder.includes(teamId),
  );

  const snapshot: ConferenceSnapshot = {
    kind: 'conference',
    ...lists,
    listedTeamIds,
    standings: { conference, teams, rows, leagueOrder, games },
  };
  return { snapshot, updates, tableMismatches: findTableMismatches(rows, publishedTable) };
}
