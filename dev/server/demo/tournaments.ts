import { addDays, SIDES } from '@cutline/shared';
import { chunk } from 'es-toolkit';
import { buildRounds, drawScore } from './conferences';
import type { DemoGame, DemoTeam, DemoTournament } from './model';
import { buildDemoTable } from './tables';

const KNOCKOUT_GAMES = [
  { home: 'Winner Group A', away: '2nd Group B', day: 3, time: '09:00' },
  { home: 'Winner Group B', away: '2nd Group A', day: 3, time: '11:00' },
  { home: 'Loser 1', away: 'Loser 2', day: 4, time: '10:00' },
  { home: 'Winner 1', away: 'Winner 2', day: 4, time: '12:30' },
];

type TournamentOptions = Omit<DemoTournament, 'eventId' | 'endDate' | 'groups' | 'games'> & {
  today: string;
};

/** Every team plays on three days. A playoff has eight teams, in two groups, and two knockout days. */
export function buildTournament({ today, ...tournament }: TournamentOptions): DemoTournament {
  const { id, format, teams, startDate, site } = tournament;
  const groups =
    format === 'playoff'
      ? chunk(teams, 4).map((members, index) => ({ name: `Group ${'AB'[index]}`, teams: members }))
      : [];
  const pools = format === 'playoff' ? groups.map((group) => group.teams) : [teams];

  const poolGames = [0, 1, 2].flatMap((day) =>
    pools
      .flatMap((pool) => buildRounds(pool)[day] ?? [])
      .map(([home, away], index): DemoGame => {
        const gameId = id * 1000 + day * 100 + index;
        const date = addDays(startDate, day);
        const score = date < today ? drawScore(gameId, home, away) : null;
        return {
          id: gameId,
          home,
          away,
          date,
          time: index % 2 === 0 ? '16:00' : '18:00',
          site,
          field: `Field ${1 + Math.floor(index / 2)}`,
          score,
        };
      }),
  );
  const knockoutGames = (format === 'playoff' ? KNOCKOUT_GAMES : []).map(
    ({ day, ...game }, index): DemoGame => ({
      ...game,
      id: id * 1000 + 901 + index,
      number: index + 1,
      date: addDays(startDate, day),
      site,
      field: 'Stadium',
      score: null,
    }),
  );
  return {
    ...tournament,
    eventId: id,
    endDate: addDays(startDate, format === 'playoff' ? 4 : 2),
    groups,
    games: [...poolGames, ...knockoutGames],
  };
}

function resolvePlaceholder(
  { groups, games }: DemoTournament,
  placeholder: string,
): DemoTeam | undefined {
  const isWinner = placeholder.startsWith('Winner');
  const group = groups.find(({ name }) => placeholder.endsWith(name));
  if (group) {
    const table = buildDemoTable(group.teams, games, 'ECNL');
    return table.every((row) => row.points === row.maxPoints)
      ? table[isWinner ? 0 : 1]?.team
      : undefined;
  }
  const feeder = games.find(({ number }) => placeholder.endsWith(` ${number}`));
  const [homeGoals, awayGoals] = feeder?.shootout ?? feeder?.score ?? [0, 0];
  const side = feeder?.[homeGoals > awayGoals === isWinner ? 'home' : 'away'];
  return homeGoals === awayGoals || typeof side === 'string' ? undefined : side;
}

/** Replaces each placeholder that the results have decided with its team, as an organizer does. */
export function advanceTeams(tournament: DemoTournament): void {
  for (const game of tournament.games) {
    for (const side of SIDES) {
      const entry = game[side];
      if (typeof entry === 'string') game[side] = resolvePlaceholder(tournament, entry) ?? entry;
    }
  }
}
