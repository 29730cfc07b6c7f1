// Decides whether some scores of a group's remaining games put given teams at given positions.
import { cartesianProduct, combinations, partition, sortBy } from 'es-toolkit/array';
import { involvesTeam } from '../games/results';
import type { Game } from '../model/game';
import { RESULT_POINTS, type TableRow } from '../standings/table';
import { canOrderByGoals, type AssumedResult, type OrderedPair } from './goalTiebreaks';
import type { GroupTable } from './groupTable';

/** A search that exceeds this many steps answers true, so no reachable position is ever missed. */
const MAX_SEARCH_STEPS = 100_000;

export interface PositionRequirement {
  teamId: string;
  position: number;
}

/** Returns the current order of team IDs, with each required team moved to its position. */
function buildTargetOrder(
  rows: readonly TableRow[],
  requirements: readonly PositionRequirement[],
): string[] {
  const order = rows
    .map((row) => row.teamId)
    .filter((id) => !requirements.some(({ teamId }) => teamId === id));
  for (const { teamId, position } of sortBy(requirements, ['position']))
    order.splice(position - 1, 0, teamId);
  return order;
}

/** The result that follows `targetOrder` comes first, because it most often leads to a solution. */
function listResults(
  { homeTeamId, awayTeamId }: Game,
  targetOrder: readonly string[],
): AssumedResult[] {
  const teamIds = [homeTeamId ?? 'undecided-home', awayTeamId ?? 'undecided-away'].sort(
    (first, second) => targetOrder.indexOf(first) - targetOrder.indexOf(second),
  );
  return [...teamIds, null].map((winnerId) => ({ teamIds, winnerId }));
}

function applyResult(rows: readonly TableRow[], { teamIds, winnerId }: AssumedResult): TableRow[] {
  return rows.map((row) => {
    if (!teamIds.includes(row.teamId)) return row;
    const decisiveResult = winnerId === row.teamId ? 'WIN' : 'LOSS';
    const result = winnerId === null ? 'DRAW' : decisiveResult;
    return {
      ...row,
      points: row.points + RESULT_POINTS[result],
      maxPoints: row.maxPoints - RESULT_POINTS.WIN + RESULT_POINTS[result],
      goalsFor: row.goalsFor + Number(result === 'WIN'),
      goalsAgainst: row.goalsAgainst + Number(result === 'LOSS'),
    };
  });
}

/** Lists each way to split the rivals level on points with `team` that leaves it at `position`. */
function listTieOrders(
  rows: readonly TableRow[],
  team: TableRow,
  position: number,
): OrderedPair[][] {
  const levelRivals = rows.filter((rival) => rival !== team && rival.points === team.points);
  const aheadCount = rows.filter((rival) => rival.points > team.points).length;
  return combinations(levelRivals, position - 1 - aheadCount).map((upperRivals) =>
    levelRivals.map((rival) =>
      upperRivals.includes(rival) ? { upper: rival, lower: team } : { upper: team, lower: rival },
    ),
  );
}

/** Teams that end fully level can finish in either order: the event's last tiebreak is unknown. */
export function canFinishAt(
  table: GroupTable,
  requirements: readonly PositionRequirement[],
): boolean {
  // The required teams' games go first: once their points are fixed, most branches are pruned.
  const games = partition(table.remainingGames, (game) =>
    requirements.some(({ teamId }) => involvesTeam(game, teamId)),
  ).flat();
  const targetOrder = buildTargetOrder(table.rows, requirements);
  let stepCount = 0;

  function searchOutcomes(rows: readonly TableRow[], results: readonly AssumedResult[]): boolean {
    if (++stepCount > MAX_SEARCH_STEPS) return true;
    const targets = requirements.flatMap(({ teamId, position }) =>
      rows.filter((team) => team.teamId === teamId).map((team) => ({ team, position })),
    );
    const isFeasibleOnPoints = targets.every(
      ({ team, position }) =>
        rows.filter((rival) => rival.points > team.maxPoints).length < position &&
        rows.filter((rival) => rival.maxPoints < team.points).length <= rows.length - position &&
        targets.every((lower) => lower.position <= position || lower.team.points <= team.maxPoints),
    );
    if (!isFeasibleOnPoints) return false;

    const game = games[results.length];
    if (game)
      return listResults(game, targetOrder).some((result) =>
        searchOutcomes(applyResult(rows, result), [...results, result]),
      );
    const tieOrders = targets.map(({ team, position }) => listTieOrders(rows, team, position));
    return cartesianProduct(...tieOrders).some((orders) => canOrderByGoals(orders.flat(), results));
  }

  return searchOutcomes(table.rows, []);
}
