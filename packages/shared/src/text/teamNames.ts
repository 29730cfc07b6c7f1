import { countBy } from 'es-toolkit/array';
import type { TeamOverview } from '../model/schedule';
import { collapseWhitespace } from './strings';

const LEAGUE_WORDS = /\b(?:pre[- ]?ecnl|ecnl(?:[- ]?(?:rl|regional league))?|ecrl|mls next)\b/gi;
const BIRTH_YEAR = String.raw`(?:20)?[012]\d(?:[/-](?:20)?[012]\d)?`;
const AGE_WORDS = new RegExp(
  String.raw`\b(?:[BG]${BIRTH_YEAR}|${BIRTH_YEAR}[BG]|[BG]?U-?\d{1,2}(?:/U?\d{2})?)\b`,
  'gi',
);

const BARE_YEAR = /\b20[012]\d(?:\/\d{2,4})?\b/g;

function removeWords(name: string, words: RegExp): string {
  const remainder = name
    .replace(words, ' ')
    .replace(/\(\s*\)/g, ' ')
    .replace(/(^|\s)[-–]+(?=\s|$)/g, ' ');
  return collapseWhitespace(remainder) || name;
}

export function removeAgeWords(name: string): string {
  // Beside an age word, a bare year is part of the club's name.
  return removeWords(name, name.match(AGE_WORDS) ? AGE_WORDS : BARE_YEAR);
}

/** "Harbor FC - ECNL G2011/12 II" becomes "Harbor FC II". */
export function shortenTeamName(name: string): string {
  return removeAgeWords(removeWords(name, LEAGUE_WORDS));
}

/** "Harbor FC U15" */
export function formatTeamTitle({ team, conference }: TeamOverview): string {
  return `${shortenTeamName(team.name)} ${conference.ageGroup}`;
}

/** Maps each team ID to the shortest form of its name that is unique among `teams`. */
export function shortenTeamNames(
  teams: readonly { id: string; name: string }[],
): Map<string, string> {
  const candidates = teams.map(({ id, name }) => ({
    id,
    name,
    forms: [...new Set([shortenTeamName(name), removeWords(name, LEAGUE_WORDS)])],
  }));
  const useCounts = countBy(
    candidates.flatMap(({ forms }) => forms),
    (form) => form.toLowerCase(),
  );
  return new Map(
    candidates.map(({ id, name, forms }) => [
      id,
      forms.find((form) => useCounts[form.toLowerCase()] === 1) ?? name,
    ]),
  );
}

export function getTeamInitials(name: string): string {
  const words = shortenTeamName(name)
    .replace(/\(.*?\)/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  const initials = words.length === 1 ? words[0] : words.map((word) => word[0]).join('');
  return initials.slice(0, 2).toUpperCase();
}
