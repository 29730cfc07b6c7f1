import {
  normalizeText,
  removeAgeWords,
  shortenTeamName,
  type Catalog,
  type Conference,
  type Team,
} from '@cutline/shared';
import { uniqBy } from 'es-toolkit';

export type TeamMatcher = (entrant: { name: string; clubName?: string | null }) => Team[];

/** Creates a lookup of the catalog teams that an entrant can be. More than one match is ambiguous. */
export function createTeamMatcher(
  catalog: Pick<Catalog, 'conferences' | 'teams'>,
  division: Pick<Conference, 'gender' | 'ageGroup'>,
): TeamMatcher {
  const listAges = (ageGroup: string): string[] => ageGroup.match(/\d+/g) ?? [];
  const conferenceIds = new Set(
    catalog.conferences
      .filter(
        ({ gender, ageGroup }) =>
          gender === division.gender &&
          listAges(ageGroup).some((age) => listAges(division.ageGroup).includes(age)),
      )
      .map(({ id }) => id),
  );
  const teams = uniqBy(
    catalog.teams.filter((team) => conferenceIds.has(team.conferenceId)),
    (team) => team.id,
  );
  const candidates = teams.map((team) => ({
    team,
    club: normalizeText(team.clubName),
    fullName: normalizeText(team.name),
    // An entrant that names a league must name the same one: a club's ECNL and RL teams differ only by it.
    names: [removeAgeWords(team.name), shortenTeamName(team.name)].map(normalizeText),
  }));

  return ({ name, clubName }) => {
    const nameKey = normalizeText(removeAgeWords(name));
    const matches = candidates.filter(
      ({ club, names }) =>
        names.includes(nameKey) && (!clubName || club === normalizeText(clubName)),
    );
    const exactMatches = matches.filter(({ fullName }) => fullName === normalizeText(name));
    return (exactMatches.length > 0 ? exactMatches : matches).map(({ team }) => team);
  };
}
