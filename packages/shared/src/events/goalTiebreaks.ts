// Once the outcomes are fixed, settling ties on goals is a small integer program.
import { solve, type Constraint } from 'yalps';
import { getGoalDifference, type TableRow } from '../standings/table';

const MAX_GOALS_PER_SIDE = 20;

type TeamGoals = Pick<TableRow, 'teamId' | 'goalsFor' | 'goalsAgainst'>;

/** Two teams level on points, in the order in which they must finish. */
export interface OrderedPair {
  upper: TeamGoals;
  lower: TeamGoals;
}

/** A remaining game, counted in its teams' goals as 1–0 or 0–0. */
export interface AssumedResult {
  teamIds: string[];
  /** Null for a draw. */
  winnerId: string | null;
}

type NamedConstraint = [name: string, constraint: Constraint];

/** Lists how one more goal for each of `scorerIds` changes each pair's lead. */
function listCoefficients(
  pairs: readonly OrderedPair[],
  teamIds: readonly string[],
  scorerIds: readonly string[],
): [string, number][] {
  const countScored = ({ teamId }: TeamGoals) => Number(scorerIds.includes(teamId));
  const countNet = (team: TeamGoals) =>
    teamIds.includes(team.teamId) ? 2 * countScored(team) - scorerIds.length : 0;
  return pairs.flatMap(({ upper, lower }, index): [string, number][] => [
    [`goalDifference${index}`, countNet(upper) - countNet(lower)],
    [`goalsFor${index}`, countScored(upper) - countScored(lower)],
  ]);
}

/** The upper team has the better goal difference, or the same one and at least as many goals. */
function listAlternatives({ upper, lower }: OrderedPair, index: number): NamedConstraint[][] {
  const deficit = getGoalDifference(lower) - getGoalDifference(upper);
  return [
    [[`goalDifference${index}`, { min: deficit + 1 }]],
    [
      [`goalDifference${index}`, { equal: deficit }],
      [`goalsFor${index}`, { min: lower.goalsFor - upper.goalsFor }],
    ],
  ];
}

/** True when some scores with the outcomes in `results` put every pair in order or fully level. */
export function canOrderByGoals(
  pairs: readonly OrderedPair[],
  results: readonly AssumedResult[],
): boolean {
  // An outcome survives a goal for both sides, and a goal for the winner.
  const variables = results.flatMap(({ teamIds, winnerId }, gameIndex) =>
    (winnerId === null ? [teamIds] : [teamIds, [winnerId]]).map((scorerIds): [string, number][] => [
      ['totalGoals', 1],
      [`goals${gameIndex}`, 1],
      ...listCoefficients(pairs, teamIds, scorerIds),
    ]),
  );
  const alternativesByPair = pairs.map(listAlternatives);

  function searchPairs(constraints: NamedConstraint[], pairIndex: number): boolean {
    const alternatives = alternativesByPair[pairIndex];
    if (!alternatives) return true;
    return alternatives.some((alternative) => {
      const combined = [...constraints, ...alternative];
      const { status } = solve({
        direction: 'minimize',
        objective: 'totalGoals',
        constraints: combined,
        variables: [...variables.entries()],
        integers: true,
      });
      return status !== 'infeasible' && searchPairs(combined, pairIndex + 1);
    });
  }

  const goalLimits = results.map(({ winnerId }, gameIndex): NamedConstraint => [
    `goals${gameIndex}`,
    { max: MAX_GOALS_PER_SIDE - Number(winnerId !== null) },
  ]);
  return searchPairs(goalLimits, 0);
}
