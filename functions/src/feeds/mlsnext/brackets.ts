import { uniq } from 'es-toolkit';
import { buildBracketSlots } from '../bracketSlots';
import { assignStages, buildPublishedGroup } from '../eventGroups';
import { buildEventContext, buildLeagueContext, listInvalidGameIds } from '../rows';
import type { SpecOf } from '../sourceSpecs';
import type { PublishedRow, SourceReading } from '../types';
import { detectFreeze } from './discovery';
import { convertGames } from './games';
import { toCutlineId, type Bracket, type SeasonFile } from './seasonFile';

function parsePublishedTable({ standings }: Bracket): PublishedRow[] | null {
  const rows = standings.flatMap(({ squad_id, tiebreaker_values: values }) =>
    values
      ? {
          teamId: toCutlineId(squad_id),
          played: values.matches_played,
          won: values.won_penalty_shootout,
          drawn: values.tie_penalty_shootout,
          lost: values.loss_penalty_shootout,
          points: values.points_penalty_shootout,
        }
      : [],
  );
  return rows.length > 0 ? rows : null;
}

function selectBracket(file: SeasonFile, { key, bracketId }: { key: string; bracketId: number }) {
  const bracket = file.brackets.find(({ id }) => id === bracketId);
  if (!bracket) throw new Error(`Feed ${key} has no bracket ${bracketId}`);
  const squadIds = [
    ...bracket.standings.map((row) => row.squad_id),
    ...bracket.gameRows.flatMap((row) => [row.home_squad_id, row.away_squad_id]),
  ];
  return {
    bracket,
    teams: uniq(squadIds).flatMap((squadId) => file.teamsBySquadId.get(squadId) ?? []),
    publishedTable: parsePublishedTable(bracket),
    // The season source reports the file's invalid rows. A bracket only needs to keep their games.
    invalidGameIds: listInvalidGameIds(file.skipped),
  };
}

export function readConference(
  file: SeasonFile,
  spec: SpecOf<'mlsnext-conference'>,
  playoffSpots: number,
  now: number,
): SourceReading {
  const { bracket, teams, publishedTable, invalidGameIds } = selectBracket(file, spec);
  return {
    skipped: [],
    frozenAt: detectFreeze(file, now),
    content: {
      kind: 'conference',
      conference: {
        id: spec.id,
        ...spec.conference,
        playoffSpots,
        isUnofficial: publishedTable === null,
      },
      teams,
      listedTeamIds:
        bracket.standings.length > 0
          ? bracket.standings.map((row) => toCutlineId(row.squad_id))
          : null,
      publishedTable,
      invalidGameIds,
      ...convertGames(bracket.gameRows, {
        file,
        context: buildLeagueContext(spec.id),
        parkedDates: spec.parkedDates,
        now,
      }),
    },
  };
}

export function readEvent(
  file: SeasonFile,
  spec: SpecOf<'mlsnext-event'>,
  now: number,
): SourceReading {
  const { id, name, division, parkedDates } = spec;
  const { bracket, teams, publishedTable, invalidGameIds } = selectBracket(file, spec);
  const { games, venues } = convertGames(bracket.gameRows, {
    file,
    context: buildEventContext(id, name),
    parkedDates,
    now,
  });
  const dates = games.flatMap((game) => game.localDate ?? []).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate)
    throw new Error(
      `Bracket ${spec.bracketId} has no dated game, so the event's dates are unknown`,
    );

  const gameKeys = new Map(bracket.gameRows.map((row) => [toCutlineId(row.id), row.game_key]));
  const knockoutGames = games.map((game, index) => ({
    game,
    label: gameKeys.get(game.id) ?? String(index + 1),
    round: null,
  }));
  const slots = bracket.isKnockout ? buildBracketSlots(id, knockoutGames) : [];
  const groups =
    publishedTable && !bracket.isKnockout
      ? [buildPublishedGroup(bracket.name, publishedTable, games)]
      : [];
  return {
    skipped: [],
    content: {
      kind: 'event',
      event: { id, name, division, location: null, startDate, endDate },
      entrants: teams.map((team) => ({ id: team.id, name: team.name })),
      groups,
      slots,
      games: assignStages(games, groups, slots),
      venues,
      invalidGameIds,
    },
  };
}
