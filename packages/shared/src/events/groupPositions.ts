// Decides whether some scores of a group's remaining games put given teams at given positions.
// The search assigns outcomes with pruning on points, then raises scores to settle ties on goals.
import { RESULT_POINTS, compareGoals, type TableRow } from '../standings/table';
import type { GroupTable } from './groupTable';

const MAX_GOALS_PER_SIDE = 20;
/** A search that exceeds this many steps answers true, so no reachable position is ever missed. */
const MAX_SEARCH_STEPS = 5_000;

export interface PositionRequirement {
  teamId: string;
  position: number;
}

type Score = readonly [homeGoals: number, awayGoals: number];
type Totals = Pick<TableRow, 'teamId' | 'points' | 'maxPoints' | 'goalsFor' | 'goalsAgainst'>;
const MINIMAL_SCORES: readonly Score[] = [
  [1, 0],
  [0, 1],
  [0, 0],
];

/** Returns the totals after the first `scores.length` remaining games. */
function applyScores({ rows, remainingGames }: GroupTable, scores: readonly Score[]): Totals[] {
  return rows.map(({ teamId, points, maxPoints, goalsFor, goalsAgainst }) => {
    const totals = { teamId, points, maxPoints, goalsFor, goalsAgainst };
    scores.forEach(([homeGoals, awayGoals], index) => {
      const game = remainingGames[index];
      if (game?.homeTeamId !== teamId && game?.awayTeamId !== teamId) return;
      const [scored, conceded] =
        game.homeTeamId === teamId ? [homeGoals, awayGoals] : [awayGoals, homeGoals];
      const gained = scored > conceded ? RESULT_POINTS.WIN : Number(scored === conceded);
      totals.points += gained;
      totals.maxPoints -= RESULT_POINTS.WIN - gained;
      totals.goalsFor += scored;
      totals.goalsAgainst += conceded;
    });
    return totals;
  });
}

/** Lists the score lists that are one goal closer to putting `riserId` above `fallerId`. */
function listAdjustments(
  table: GroupTable,
  scores: readonly Score[],
  riserId: string,
  fallerId: string,
  canGoalsDecide: boolean,
): Score[][] {
  return scores.flatMap(([homeGoals, awayGoals], index) => {
    const { homeTeamId, awayTeamId } = table.remainingGames[index] ?? {};
    const options: Score[] = [];
    if (homeGoals > awayGoals && (homeTeamId === riserId || awayTeamId === fallerId))
      options.push([homeGoals + 1, awayGoals]);
    if (awayGoals > homeGoals && (awayTeamId === riserId || homeTeamId === fallerId))
      options.push([homeGoals, awayGoals + 1]);
    if (canGoalsDecide && (homeTeamId === riserId || awayTeamId === riserId))
      options.push([homeGoals + 1, awayGoals + 1]);
    return options
      .filter((option) => Math.max(...option) <= MAX_GOALS_PER_SIDE)
      .map((option) => scores.map((score, scoreIndex) => (scoreIndex === index ? option : score)));
  });
}

/** Teams that end fully level can finish in either order: the event's last tiebreak is unknown. */
export function canFinishAt(
  table: GroupTable,
  requirements: readonly PositionRequirement[],
): boolean {
  const teamCount = table.rows.length;
  const visited = new Set<string>();
  let stepCount = 0;

  const pairWithTotals = (totals: Totals[]) =>
    requirements.flatMap(({ teamId, position }) =>
      totals.filter((team) => team.teamId === teamId).map((team) => ({ team, position })),
    );

  /** Returns the [riser, faller] swaps that could fix the first unmet requirement, or null when all are met. */
  function findUsefulSwaps(totals: Totals[]): [Totals, Totals][] | null {
    for (const { team, position } of pairWithTotals(totals)) {
      const compareToTeam = (rival: Totals) =>
        team.points - rival.points || compareGoals(rival, team);
      const above = totals.filter((rival) => compareToTeam(rival) < 0);
      const below = totals.filter((rival) => compareToTeam(rival) > 0);
      if (above.length >= position) return above.map((rival) => [team, rival]);
      if (below.length > teamCount - position) return below.map((rival) => [rival, team]);
    }
    return null;
  }

  function searchGoals(scores: readonly Score[]): boolean {
    const key = scores.join();
    if (visited.has(key)) return false;
    visited.add(key);
    if (++stepCount > MAX_SEARCH_STEPS) return true;
    const swaps = findUsefulSwaps(applyScores(table, scores));
    if (swaps === null) return true;
    return swaps
      .filter(([riser, faller]) => riser.points === faller.points)
      .some(([riser, faller]) => {
        const isGoalDifferenceLevel =
          riser.goalsFor - riser.goalsAgainst === faller.goalsFor - faller.goalsAgainst;
        return listAdjustments(
          table,
          scores,
          riser.teamId,
          faller.teamId,
          isGoalDifferenceLevel,
        ).some(searchGoals);
      });
  }

  function searchOutcomes(scores: readonly Score[]): boolean {
    if (++stepCount > MAX_SEARCH_STEPS) return true;
    const totals = applyScores(table, scores);
    const isFeasibleOnPoints = pairWithTotals(totals).every(
      ({ team, position }) =>
        totals.filter((rival) => rival.points > team.maxPoints).length < position &&
        totals.filter((rival) => rival.maxPoints < team.points).length <= teamCount - position,
    );
    if (!isFeasibleOnPoints) return false;
    if (scores.length === table.remainingGames.length) return searchGoals(scores);
    return MINIMAL_SCORES.some((score) => searchOutcomes([...scores, score]));
  }

  return searchOutcomes([]);
}
