import { collapseWhitespace } from '@cutline/shared';
import { capitalize } from 'es-toolkit';

const REDUNDANT_WORDS =
  /\b(?:pre[- ]?ecnl|ecnl|regional league|rl|girls|boys|conference|20\d\d(?:[-/](?:20)?\d\d)?)\b/gi;

export function toCutlineId(feedId: number): string {
  return `a1-${feedId}`;
}

export function isByeName(teamName: string | null): boolean {
  return /^(?:[BG]U?\d+ )?bye(?: \d+)?$/i.test(teamName ?? '');
}

/** Converts "GU15" to "U15", and "B2008/2007" to "U18/19" when `seasonEndYear` is 2026. */
export function parseAgeGroup(divisionName: string, seasonEndYear: number): string {
  const ages = /U-?(\d{1,2})(?:\/U?(\d{2}))?/i
    .exec(divisionName)
    ?.slice(1)
    .filter(Boolean)
    .map(Number);
  const birthYears = /20(\d\d)(?:\/(?:20)?(\d\d))?/.exec(divisionName)?.slice(1).filter(Boolean);
  const values = ages ?? birthYears?.map((year) => seasonEndYear - 2000 - Number(year));
  return values ? `U${values.sort((first, second) => first - second).join('/')}` : divisionName;
}

function removeRedundantWords(name: string): string {
  return collapseWhitespace(name.replace(REDUNDANT_WORDS, ' ').replace(/(^|\s)-+(?=\s|$)/g, ' '));
}

/** "ECNL Girls Midwest 2026-27" with the flight "EAST" becomes "Midwest East". */
export function buildConferenceName(eventName: string, flightName: string | null): string {
  const flight =
    flightName &&
    (removeRedundantWords(flightName).replace(/\b[A-Z]{4,}\b/g, capitalize) || flightName);
  return [removeRedundantWords(eventName) || eventName, flight].filter(Boolean).join(' ');
}
