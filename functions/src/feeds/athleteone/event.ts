import type { Catalog } from '@cutline/shared';
import { countBy, uniqBy } from 'es-toolkit';
import { buildBracketSlots } from '../bracketSlots';
import { assignStages, buildPublishedGroup } from '../eventGroups';
import { buildEventContext, listInvalidGameIds } from '../rows';
import type { SpecOf } from '../sourceSpecs';
import { createTeamMatcher } from '../teamMatching';
import type { FeedClient, SourceReading } from '../types';
import { createEndpoints } from './endpoints';
import { convertGames } from './games';
import { toCutlineId } from './naming';
import type { TeamRow } from './schemas';
import { collectTeamRows, getClubName, toPublishedRow } from './teams';

type EventSpec = SpecOf<'athleteone-event'>;

/** A team can have another ID at a tournament. An ambiguous match keeps the tournament's ID. */
function createTeamIdResolver(
  rows: readonly TeamRow[],
  spec: EventSpec,
  catalog: Catalog,
): (feedTeamId: number) => string {
  const catalogIds = new Set(catalog.teams.map((team) => team.id));
  const findMatches = createTeamMatcher(catalog, spec);
  const resolveRow = (row: TeamRow) => {
    const ownId = toCutlineId(row.teamID);
    if (catalogIds.has(ownId)) return ownId;
    const [match, ...otherMatches] = findMatches({ name: row.name, clubName: getClubName(row) });
    return match && otherMatches.length === 0 ? match.id : ownId;
  };
  const resolvedIds = new Map(rows.map((row) => [row.teamID, resolveRow(row)]));
  const claimCounts = countBy([...resolvedIds.values()], (id) => id);
  return (feedTeamId) => {
    const id = resolvedIds.get(feedTeamId);
    return id && claimCounts[id] === 1 ? id : toCutlineId(feedTeamId);
  };
}

function formatGroupName(name: string | null, index: number): string {
  return name && name.length > 2 ? name : `Group ${name ?? index + 1}`;
}

export async function readEvent(
  client: FeedClient,
  spec: EventSpec,
  catalog: Catalog,
): Promise<SourceReading> {
  const endpoints = createEndpoints(client);
  const { gameRows, blocks } = await endpoints.fetchFlight(spec.flight);
  const listedRows = await endpoints.fetchEntrants(spec.flight);
  // The entrant list goes last because it carries no club name.
  const teamRows = uniqBy(
    [
      ...collectTeamRows(
        blocks.flatMap((block) => block.rows),
        gameRows,
      ),
      ...listedRows,
    ],
    (row) => row.teamID,
  );
  const getTeamId = createTeamIdResolver(teamRows, spec, catalog);

  const { games, venues } = convertGames(gameRows, {
    getContext: () => buildEventContext(spec.id, spec.event.name),
    getTeamId,
    locateHost: () => spec.hostLocation,
  });
  const isPlayoff = spec.format === 'playoff';
  const knockoutGames = games.flatMap((game, index) => {
    const row = gameRows[index];
    return isPlayoff && row?.type === 'Bracket' && row.gamenumber
      ? [{ game, label: String(row.gamenumber), round: null }]
      : [];
  });
  const slots = buildBracketSlots(spec.id, knockoutGames);
  const groupGames = games.filter((game) => !slots.some((slot) => slot.gameId === game.id));
  const groups = blocks
    .filter(
      (block) =>
        isPlayoff && block.rows.length > 0 && (block.name !== null || groupGames.length > 0),
    )
    .map(({ name, rows }, index) =>
      buildPublishedGroup(
        formatGroupName(name, index),
        rows.map((row) => toPublishedRow(row, getTeamId(row.teamID))),
        groupGames,
      ),
    );

  return {
    skipped: endpoints.skipped,
    content: {
      kind: 'event',
      event: { id: spec.id, ...spec.event },
      entrants: teamRows.map((row) => ({ id: getTeamId(row.teamID), name: row.name })),
      groups,
      slots,
      games: assignStages(games, groups, slots),
      venues,
      invalidGameIds: listInvalidGameIds(endpoints.skipped),
    },
  };
}
