import {
  hashString,
  isPlaceholderName,
  normalizeText,
  type Catalog,
  type Entrant,
  type Side,
} from '@cutline/shared';
import { createTeamMatcher } from '../teamMatching';
import { isUnset, type EventRow } from './cells';

export type ReportProblem = (row: EventRow, problem: string) => void;

export function isKnockoutRow(row: EventRow): boolean {
  return row.round !== '' && row.group === '';
}

/** Creates the lookup from a row's side to its team, which is null while the side is undecided. */
export function createEntrantResolver(
  eventId: string,
  rows: readonly EventRow[],
  firstRow: EventRow,
  catalog: Catalog,
  reportProblem: ReportProblem,
) {
  const findMatches = createTeamMatcher(catalog, firstRow);
  const entrantsByName = new Map<string, Entrant>();

  function identifyTeam(row: EventRow, side: Side): Entrant {
    const name = row[side];
    const explicitId = rows
      .flatMap((other) => [
        [other.home, other.homeId],
        [other.away, other.awayId],
      ])
      .find(([otherName = '', id]) => id && normalizeText(otherName) === normalizeText(name))?.[1];
    const matches = explicitId
      ? catalog.teams.filter(({ id }) => id === explicitId).slice(0, 1)
      : findMatches({ name });
    if (explicitId && matches.length === 0)
      reportProblem(row, `team ID "${explicitId}" is not in the catalog`);
    if (matches.length > 1) {
      const choices = matches.map((team) => `${team.name} (${team.id})`).join(' or ');
      reportProblem(
        row,
        `"${name}" could be ${choices}; use the full name or the "${side} id" column`,
      );
    }
    return {
      id: matches[0]?.id ?? `${eventId}-team-${hashString(normalizeText(name) || name)}`,
      name: matches[0]?.name ?? name,
    };
  }

  return (row: EventRow, side: Side): Entrant | null => {
    const name = row[side];
    if (isKnockoutRow(row) ? isPlaceholderName(name) : isUnset(name)) return null;
    const key = normalizeText(name) || name;
    const entrant = entrantsByName.get(key) ?? identifyTeam(row, side);
    entrantsByName.set(key, entrant);
    return entrant;
  };
}
