import {
  findUnresolvableSlot,
  isPlaceholderName,
  normalizeText,
  parseSlotSource,
  SIDES,
} from '@cutline/shared';
import type { EventSchedule } from '../types';
import type { EventRow } from './cells';
import { isKnockoutRow, type ReportProblem } from './entrants';

const GAME_OR_GROUP_REFERENCE =
  /^(?:winner\b|loser\b|[wl]\d+$|\d+(?:st|nd|rd|th) (?:place )?(?:in )?(?:group|pool))/;

/** Reports the rows that contradict themselves or an earlier row. */
export function checkRows(rows: readonly EventRow[], reportProblem: ReportProblem): void {
  for (const row of rows) {
    const { game, homeScore, awayScore, homeShootout, awayShootout } = row;
    const first = rows.find((other) => other.game === game);
    if (game !== null && first !== row)
      reportProblem(row, `game ${game} is already on row ${first?.rowNumber}`);
    if (game === null && (row.away !== '' || row.home === ''))
      reportProblem(
        row,
        'game is blank; only an entrant row, with a home team and no away team, can omit it',
      );
    if ((homeScore === null) !== (awayScore === null))
      reportProblem(row, 'only one of the two scores is given');
    if (homeScore !== null && row.status !== 'SCHEDULED')
      reportProblem(row, `the game has a score and the status ${row.status}`);
    const hasShootout = homeShootout !== null || awayShootout !== null;
    const isShootoutValid =
      homeScore !== null &&
      homeScore === awayScore &&
      homeShootout !== null &&
      awayShootout !== null &&
      homeShootout !== awayShootout;
    if (hasShootout && !isShootoutValid)
      reportProblem(row, 'a shootout needs a drawn score and two different shootout scores');
    if (row.time !== null && row.date === null)
      reportProblem(row, 'the game has a time and no date');
    if (
      !isKnockoutRow(row) &&
      SIDES.some((side) => GAME_OR_GROUP_REFERENCE.test(normalizeText(row[side])))
    ) {
      reportProblem(
        row,
        'a game whose side comes from another game or group needs a round and no group',
      );
    }
  }
}

/** Reports the groups and bracket links that are contradictory, ambiguous or dangling. */
export function checkStructure(
  rows: readonly EventRow[],
  schedule: EventSchedule,
  reportProblem: ReportProblem,
): void {
  const usedSources = new Set<string>();
  for (const row of rows.filter(isKnockoutRow)) {
    for (const text of [row.home, row.away].filter(isPlaceholderName)) {
      const source = parseSlotSource(text, schedule);
      if (source.type === 'UNKNOWN') {
        if (GAME_OR_GROUP_REFERENCE.test(normalizeText(text)))
          reportProblem(row, `"${text}" names no knockout game or group position in this file`);
        continue;
      }
      const namesGroup = parseSlotSource(text, { ...schedule, slots: [] }).type === 'GROUP';
      if (
        namesGroup &&
        rows.some(({ game }) => normalizeText(text) === `winner ${game?.toLowerCase()}`)
      ) {
        reportProblem(
          row,
          `"${text}" could mean a game or a group; write "Winner Game …" or "1st Group …"`,
        );
      }
      const key =
        source.type === 'GROUP'
          ? `${source.group.name} ${source.position}`
          : `${source.type} ${source.slot.label}`;
      if (usedSources.has(key)) reportProblem(row, `"${text}" already feeds another game`);
      usedSources.add(key);
    }
  }

  const unresolvableLabel = findUnresolvableSlot(schedule)?.label;
  const gameRows = rows.filter((row) => row.game !== null);
  const groupsByTeamId = new Map<string, string>();
  gameRows.forEach((row, index) => {
    const game = schedule.games[index];
    if (row.game === unresolvableLabel)
      reportProblem(
        row,
        'the sources of this game lead back to itself or through more than 10 rounds',
      );
    if (game?.homeTeamId && game.homeTeamId === game.awayTeamId)
      reportProblem(row, 'home and away are the same team');
    for (const side of SIDES) {
      const teamId = game?.[`${side}TeamId`];
      if (!teamId && row.homeScore !== null)
        reportProblem(
          row,
          `the game has a score, but the results do not decide "${row[side]}"; write the team's name`,
        );
      if (!teamId || row.group === '') continue;
      const firstGroup = groupsByTeamId.get(teamId) ?? row.group;
      groupsByTeamId.set(teamId, firstGroup);
      if (firstGroup !== row.group)
        reportProblem(
          row,
          `"${row[side]}" is already in ${firstGroup}; leave the group blank for a crossover game`,
        );
    }
  });
}
