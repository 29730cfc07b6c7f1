import { memoize } from 'es-toolkit/function';
import { describeConference, type Catalog, type Conference, type Team } from '../model/catalog';
import { normalizeText } from '../text/strings';

export interface SearchEntry {
  team: Team;
  conference: Conference;
  /** Normalized words, each preceded by a space so that a prefix match is a substring test. */
  nameWords: string;
  conferenceWords: string;
}

/** Expands "g2011 12" to " 2011 2012" and "b10" to " 2010". */
function listBirthYears(normalizedName: string): string {
  const match = /\b[bg](?:20)?([012]\d)(?: (?:20)?([012]\d))?\b/.exec(normalizedName);
  return match ? ` 20${match[1]}${match[2] ? ` 20${match[2]}` : ''}` : '';
}

function listConferenceWords(conference: Conference): string {
  const ages = conference.ageGroup.match(/\d+/g) ?? [];
  const genderLetter = conference.gender === 'GIRLS' ? 'g' : 'b';
  const words = ages.flatMap((age) => [
    `u${age}${genderLetter}`,
    `${genderLetter}u${age}`,
    `${age}u`,
  ]);
  if (conference.leagueId === 'ECNL_RL') words.push('regional league ecrl');
  if (conference.leagueId === 'MLS_NEXT') {
    // MLS NEXT team names carry no birth year.
    const seasonEndYear = Number.parseInt(conference.season, 10) + 1;
    words.push('mlsnext', ...ages.map((age) => String(seasonEndYear - Number(age))));
  }
  return ` ${normalizeText(describeConference(conference))} ${words.join(' ')}`;
}

export function buildSearchIndex({
  conferences,
  teams,
}: Pick<Catalog, 'conferences' | 'teams'>): SearchEntry[] {
  const conferencesById = new Map(conferences.map((conference) => [conference.id, conference]));
  const getConferenceWords = memoize(listConferenceWords);
  const normalizeClubName = memoize(normalizeText);
  return teams.flatMap((team) => {
    const conference = conferencesById.get(team.conferenceId);
    if (!conference) return [];
    const name = normalizeText(team.name);
    // `join` makes a flat string. A concatenation would be flattened during the first keystroke.
    const nameWords = ['', name, normalizeClubName(team.clubName), listBirthYears(name)].join(' ');
    return { team, conference, nameWords, conferenceWords: getConferenceWords(conference) };
  });
}

/** Counts the prefixes that only the conference matches. Returns null if any matches nothing. */
function countConferenceWords(
  { nameWords, conferenceWords }: SearchEntry,
  prefixes: readonly string[],
): number | null {
  let count = 0;
  for (const prefix of prefixes) {
    if (nameWords.includes(prefix)) continue;
    if (!conferenceWords.includes(prefix)) return null;
    count += 1;
  }
  return count;
}

/**
 * Creates a search for the teams in which every word of a query starts a word. Name matches rank
 * first. A query that extends the previous one searches only the previous matches.
 */
export function createTeamSearch(index: readonly SearchEntry[]): (query: string) => SearchEntry[] {
  let previous = { text: '', matches: index };

  return (query) => {
    const text = normalizeText(query).replace(/\b(?:u|under) (\d{1,2})\b/g, 'u$1');
    if (text === '') return [];
    const prefixes = text.split(' ').map((word) => ` ${word}`);
    const matches: SearchEntry[] = [];
    const matchesByRank = Array.from({ length: prefixes.length + 1 }, (): SearchEntry[] => []);
    for (const entry of text.startsWith(previous.text) ? previous.matches : index) {
      const rank = countConferenceWords(entry, prefixes);
      if (rank === null) continue;
      matches.push(entry);
      matchesByRank[rank]?.push(entry);
    }
    previous = { text, matches };
    return ([] as SearchEntry[]).concat(...matchesByRank);
  };
}
