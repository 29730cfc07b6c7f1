import { describeValidationError, normalizeText, type Conference } from '@cutline/shared';
import feeds from '../../data/feeds.json' with { type: 'json' };
import playoffSpots from '../../data/playoff-spots.json' with { type: 'json' };
import tournaments from '../../data/tournaments.json' with { type: 'json' };
import venues from '../../data/venues.json' with { type: 'json' };
import { operatorDataSchema, type OperatorData } from './schemas';

/** Validates the files in `functions/data`. An entry in `overrides` replaces a whole file. */
export function loadOperatorData(overrides: Partial<OperatorData> = {}): OperatorData {
  const result = operatorDataSchema.safeParse({
    feeds,
    tournaments,
    playoffSpots,
    venues,
    ...overrides,
  });
  if (!result.success)
    throw new Error(`Invalid file in functions/data: ${describeValidationError(result.error)}`);
  return result.data;
}

/** Returns 0 when no number is listed. A whole conference's number never applies to one of its groups. */
export function findPlayoffSpots(
  data: OperatorData,
  conference: Pick<Conference, 'leagueId' | 'season' | 'gender' | 'ageGroup' | 'name'>,
): number {
  const entries = data.playoffSpots
    .filter(
      ({ leagueId, season, gender }) =>
        leagueId === conference.leagueId &&
        season === conference.season &&
        gender === conference.gender,
    )
    .flatMap((league) => league.conferences);
  const name = normalizeText(conference.name);
  const whole = entries.find((entry) => name === normalizeText(entry.name));
  const parent = entries.find((entry) => name.startsWith(`${normalizeText(entry.name)} `));
  return whole?.spots?.[conference.ageGroup] ?? parent?.spotsPerGroup?.[conference.ageGroup] ?? 0;
}
