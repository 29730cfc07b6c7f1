import { addDays, getEndOfWeek, hashString, LEAGUE_NAMES } from '@cutline/shared';
import { range } from 'es-toolkit';
import type { DemoClub, DemoConference, DemoGame, DemoScore, DemoTeam } from './model';

const KICKOFF_TIMES = ['09:00', '10:30', '12:00', '13:45', '15:30'];
const SEASON_END_YEAR = 2027;

/** A repeatable number in [0, 1) for `key`, so that every start produces the same season. */
function drawFraction(key: string): number {
  return hashString(`${hashString(key)} ${key}`) / 2 ** 32;
}

export function drawScore(gameId: number, home: DemoTeam, away: DemoTeam): DemoScore {
  const drawGoals = (team: DemoTeam) => {
    const conversionRate = 0.14 + 0.2 * drawFraction(`strength ${team.id}`);
    return range(7).filter(
      (shot) => drawFraction(`shot ${gameId} ${team.id} ${shot}`) < conversionRate,
    ).length;
  };
  return [drawGoals(home), drawGoals(away)];
}

/** Schedules a single round robin by the circle method. */
export function buildRounds<Team>(teams: readonly Team[]): [Team, Team][][] {
  const [pivot, ...others] = teams.length % 2 === 0 ? teams : [...teams, undefined];
  return others.map((_, round) => {
    const circle = [pivot, ...others.slice(round), ...others.slice(0, round)];
    return range(circle.length / 2).flatMap((index): [Team, Team][] => {
      const [first, second] = [circle[index], circle.at(-1 - index)];
      if (!first || !second) return [];
      return [round % 2 === 0 ? [second, first] : [first, second]];
    });
  });
}

function buildTeamName({ league, gender, age }: ConferenceOptions, club: DemoClub): string {
  if (league === 'MLS_NEXT') return club.name;
  const birthYear = SEASON_END_YEAR - age;
  return `${club.name} ${club.id % 4 === 2 ? '- ' : ''}${LEAGUE_NAMES[league]} ${gender[0]}${birthYear - 1}/${String(birthYear).slice(2)}`;
}

export interface ConferenceOptions extends Omit<DemoConference, 'teams' | 'games'> {
  clubs: readonly DemoClub[];
  today: string;
}

/** Builds a double round robin, one round a weekend, with just over half of it before `today`. */
export function buildConference(options: ConferenceOptions): DemoConference {
  const { clubs, today, ...conference } = options;
  const teams = clubs.map((club, index) => ({
    id: conference.id * 100 + index,
    name: buildTeamName(options, club),
    club,
  }));
  const firstLegs = buildRounds(teams);
  const rounds = [
    ...firstLegs,
    ...firstLegs.map((round) => round.map(([home, away]) => [away, home] as const)),
  ];
  const nextSaturday = addDays(getEndOfWeek(today), -1);

  const games = rounds.flatMap((pairs, round) =>
    pairs.map(([home, away], index): DemoGame => {
      const id = conference.id * 1000 + round * pairs.length + index;
      const weekOffset = round - firstLegs.length;
      const draw = drawFraction(`schedule ${id}`);
      // The first team's games stay regular, so that the demo always has a plain case to show.
      const isMakeUpGame = index > 0 && weekOffset < 0 && draw < 0.1;
      const isPlayedToday = weekOffset === 0 && index === 1;
      const date = isPlayedToday
        ? today
        : addDays(
            nextSaturday,
            7 * (isMakeUpGame ? 1 - weekOffset : weekOffset) + Number(isMakeUpGame),
          );
      const isTbd = weekOffset > 3 && draw > 0.7;
      return {
        id,
        home,
        away,
        date: isTbd && draw > 0.96 ? null : date,
        time: isTbd
          ? null
          : (KICKOFF_TIMES[
              (index + Math.abs(weekOffset) + conference.age) % KICKOFF_TIMES.length
            ] ?? null),
        site: isTbd ? null : home.club.site,
        field: isTbd ? null : `Field ${1 + (id % 6)}`,
        score: date < today ? drawScore(id, home, away) : null,
      };
    }),
  );
  return { ...conference, teams, games };
}
