import { DAY_MS } from '@cutline/shared';
import type { SourceSpec, SpecOf } from '../sourceSpecs';
import type { SourceReading } from '../types';
import type { Bracket, SeasonFile } from './seasonFile';

/** Returns `syncedAt` when the file has not been regenerated for a day. */
export function detectFreeze({ syncedAt }: SeasonFile, now: number): number | undefined {
  return now - syncedAt > DAY_MS ? syncedAt : undefined;
}

function identifyBracket(key: string, bracket: Bracket) {
  return { id: `${key}-${bracket.id}`, key, bracketId: bracket.id };
}

export function readSeason(
  file: SeasonFile,
  { key, division, season, parkedDates }: SpecOf<'mlsnext-season'>,
  now: number,
): SourceReading {
  const children = file.brackets.map((bracket): SourceSpec => {
    const { ageGroup, name, stageName } = bracket;
    const identity = { ...identifyBracket(key, bracket), parkedDates };
    // Flex reuses the league's squads and conference names, so only the stage tells them apart.
    if (bracket.isKnockout || /flex|cup|playoff|showcase/i.test(stageName)) {
      return {
        type: 'mlsnext-event',
        ...identity,
        name: `MLS NEXT ${stageName}`,
        division: `Boys ${ageGroup} · ${name}`,
      };
    }
    const conference = {
      leagueId: 'MLS_NEXT',
      season,
      gender: 'BOYS',
      ageGroup,
      name: `${division} ${name}`,
    } as const;
    return { type: 'mlsnext-conference', ...identity, conference };
  });
  return {
    content: {
      kind: 'listing',
      children,
      isPartial: file.skipped.some(({ row }) => /^(stage|bracket) /.test(row)),
    },
    skipped: file.skipped,
    frozenAt: detectFreeze(file, now),
  };
}

export function readTournament(
  file: SeasonFile,
  { key }: SpecOf<'mlsnext-tournament'>,
): SourceReading {
  const children = file.brackets
    .filter((bracket) => bracket.gameRows.length > 0)
    .map((bracket): SourceSpec => ({
      type: 'mlsnext-event',
      ...identifyBracket(key, bracket),
      parkedDates: [],
      name: file.name,
      division: [...new Set([`Boys ${bracket.ageGroup}`, bracket.stageName, bracket.name])].join(
        ' · ',
      ),
    }));
  return { content: { kind: 'listing', children }, skipped: file.skipped };
}
