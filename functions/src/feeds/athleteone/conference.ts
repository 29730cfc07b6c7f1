import { uniqBy } from 'es-toolkit';
import { findCommonZone } from '../geocoding';
import { buildEventContext, buildLeagueContext, listInvalidGameIds } from '../rows';
import type { SpecOf } from '../sourceSpecs';
import type { FeedClient, PublishedRow, SourceReading } from '../types';
import { createEndpoints } from './endpoints';
import { convertGames } from './games';
import { toCutlineId } from './naming';
import type { TableRow } from './schemas';
import { collectTeamRows, toFeedTeam, toPublishedRow } from './teams';

/** Array order is the rank. A table that arrives in several blocks is merged by points per game. */
function mergeBlocks(blocks: readonly { rows: TableRow[] }[]): PublishedRow[] {
  const rows = uniqBy(
    blocks.flatMap((block) => block.rows),
    (row) => row.teamID,
  ).map((row) => toPublishedRow(row, toCutlineId(row.teamID)));
  const getRate = ({ points, played }: PublishedRow) => points / Math.max(played, 1);
  return blocks.length > 1 ? rows.sort((first, second) => getRate(second) - getRate(first)) : rows;
}

export async function readConference(
  client: FeedClient,
  spec: SpecOf<'athleteone-conference'>,
  playoffSpots: number,
): Promise<SourceReading> {
  const endpoints = createEndpoints(client);
  const { gameRows, blocks } = await endpoints.fetchFlight(spec.flight);
  const table = mergeBlocks(blocks);
  const commonZone = findCommonZone(Object.values(spec.clubLocations));

  return {
    skipped: endpoints.skipped,
    content: {
      kind: 'conference',
      conference: { id: spec.id, ...spec.conference, playoffSpots, isUnofficial: false },
      teams: collectTeamRows(
        blocks.flatMap((block) => block.rows),
        gameRows,
      ).map(toFeedTeam),
      listedTeamIds: table.length > 0 ? table.map((row) => row.teamId) : null,
      publishedTable: table.length > 0 ? table : null,
      invalidGameIds: listInvalidGameIds(endpoints.skipped),
      ...convertGames(gameRows, {
        getContext: (row) =>
          row.friendly ? buildEventContext(null, 'Friendly') : buildLeagueContext(spec.id),
        getTeamId: toCutlineId,
        locateHost: (row) => spec.clubLocations[String(row.homeTeamClubID)] ?? commonZone,
      }),
    },
  };
}
