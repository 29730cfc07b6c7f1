import fc from 'fast-check';

export const NOW = '2026-10-07T19:00:00.000Z';

export function buildGame(overrides = {}) {
  const { homeTeamId = 'A', awayTeamId = 'B' } = overrides;
  return {
    id: 'game-1',
    competition: 'LEAGUE',
    conferenceId: 'conference-1',
    eventId: null,
    eventName: null,
    stage: null,
    homeTeamId,
    awayTeamId,
    homeName: `Team ${homeTeamId}`,
    awayName: `Team ${awayTeamId}`,
    homeCrestUrl: null,
    awayCrestUrl: null,
    kickoffUtc: '2026-10-10T16:00:00.000Z',
    localDate: '2026-10-10',
    timeZone: 'America/Los_Angeles',
    venueId: 'venue-1',
    venueName: 'Riverside Park',
    fieldLabel: 'Field 1',
    status: overrides.homeScore == null ? 'SCHEDULED' : 'FINAL',
    homeScore: null,
    awayScore: null,
    homeShootout: null,
    awayShootout: null,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildVenue(overrides = {}) {
  return {
    id: 'venue-1',
    name: 'Riverside Park',
    address: 'Davis, CA 95618',
    lat: 38.55,
    lon: -121.7,
    hasExactCoordinates: false,
    timeZone: 'America/Los_Angeles',
    ...overrides,
  };
}

/** "AB 2-1" is a result, and "AB" a game still to play. */
export function parseGames(...descriptions) {
  return descriptions.map((description, index) => {
    const [[homeTeamId, awayTeamId], score] = description.split(' ');
    const [homeScore = null, awayScore = null] = score?.split('-').map(Number) ?? [];
    return buildGame({ id: `game-${index}`, homeTeamId, awayTeamId, homeScore, awayScore });
  });
}

export function buildTeams(ids) {
  return [...ids].map((id) => ({ id, name: `Team ${id}` }));
}

export function buildSeason(teamIds, games, playoffSpots = 2) {
  return {
    conference: { id: 'conference-1', playoffSpots },
    teams: buildTeams(teamIds),
    games,
    now: NOW,
  };
}

export function listPairs(items) {
  return [...items].flatMap((first, index) =>
    [...items].slice(index + 1).map((second) => [first, second]),
  );
}

/** Lists every way to choose one of `options` for each of `count` positions. */
export function enumerateAssignments(options, count) {
  return count === 0
    ? [[]]
    : enumerateAssignments(options, count - 1).flatMap((rest) =>
        options.map((option) => [option, ...rest]),
      );
}

/** Small seasons. Team Z is outside the conference. */
export const seasonArbitrary = fc.integer({ min: 2, max: 12 }).chain((teamCount) => {
  const teamIds = 'ABCDEFGHIJKL'.slice(0, teamCount);
  const pairing = fc
    .shuffledSubarray([...teamIds, 'Z'], { minLength: 2, maxLength: 2 })
    .map((ids) => ids.join(''));
  const result = fc
    .tuple(pairing, fc.nat(2), fc.nat(2))
    .map(([ids, home, away]) => `${ids} ${home}-${away}`);
  return fc
    .tuple(
      fc.array(result, { maxLength: 10 }),
      fc.array(pairing, { minLength: 1, maxLength: 6 }),
      fc.integer({ min: 1, max: teamCount + 1 }),
    )
    .map(([played, remaining, playoffSpots]) =>
      buildSeason(teamIds, parseGames(...played, ...remaining), playoffSpots),
    );
});
