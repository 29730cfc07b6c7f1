import { shortenTeamName, SIDES, type Side } from '@cutline/shared';
import { uniqBy } from 'es-toolkit';
import type { FeedTeam, PublishedRow } from '../types';
import { toCutlineId } from './naming';
import type { GameRow, TableRow, TeamRow } from './schemas';

/** The feed's club named "No Club Selection". */
const NO_CLUB_ID = 7;

export function getClubName(row: TeamRow): string | null {
  return row.clubID === NO_CLUB_ID ? null : row.clubName;
}

/** Returns null while `side` is undecided. */
export function getTeamRow(row: GameRow, side: Side): TeamRow | null {
  const teamID = row[`${side}teamID`];
  const name = row[`${side}Team`];
  if (teamID === null || name === null) return null;
  return {
    teamID,
    name,
    clubID: row[`${side}TeamClubID`],
    clubName: row[`${side}TeamClub`],
    clublogo: row[`${side}ClubLogo`],
  };
}

/** Lists each team once: those in `listedRows`, then those that appear only in games. */
export function collectTeamRows(
  listedRows: readonly TeamRow[],
  gameRows: readonly GameRow[],
): TeamRow[] {
  const playingRows = gameRows.flatMap((row) =>
    SIDES.flatMap((side) => getTeamRow(row, side) ?? []),
  );
  return uniqBy([...listedRows, ...playingRows], (row) => row.teamID);
}

export function toFeedTeam(row: TeamRow): FeedTeam {
  return {
    id: toCutlineId(row.teamID),
    name: row.name,
    clubName: getClubName(row) ?? shortenTeamName(row.name),
    crestUrl: row.clublogo,
  };
}

export function toPublishedRow(row: TableRow, teamId: string): PublishedRow {
  return {
    teamId,
    played: row.gp,
    won: row.wins,
    drawn: row.draws,
    lost: row.losses,
    points: row.standingpoints,
    goalsFor: row.goalsfor,
    goalsAgainst: row.goalsagainst,
  };
}
