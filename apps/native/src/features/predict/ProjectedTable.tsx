import { colors } from '@cutline/design-tokens';
import {
  buildTable,
  formatSigned,
  shortenTeamNames,
  type Standings,
  type TableRow,
} from '@cutline/shared';
import { useMemo } from 'react';
import {
  MAX_POINTS_COLUMN,
  POINTS_COLUMN,
  RECORD_COLUMNS,
  type TableColumn,
} from '../standings/columns';
import { LeagueTable, type RowMarker } from '../standings/LeagueTable';
import { usePicks } from './picksStore';

const MOVED_UP: RowMarker = { icon: 'caret-up', color: colors.positive, description: 'Moves up' };
const MOVED_DOWN: RowMarker = {
  icon: 'caret-down',
  color: colors.negative,
  description: 'Moves down',
};

export function ProjectedTable({
  standings: { conference, teams, games, rows },
  teamId,
}: {
  standings: Standings;
  teamId: string;
}) {
  const picks = usePicks(teamId);
  const names = useMemo(() => shortenTeamNames(teams), [teams]);
  const getRankGain = (row: TableRow) =>
    (rows.find((current) => current.teamId === row.teamId)?.rank ?? row.rank) - row.rank;
  const moveColumn: TableColumn<TableRow> = {
    header: 'Move',
    spokenName: 'change in rank',
    width: 44,
    emphasis: 'secondary',
    format: (row) => (getRankGain(row) === 0 ? '–' : formatSigned(getRankGain(row))),
  };
  const getMarker = (row: TableRow) => {
    if (getRankGain(row) === 0) return undefined;
    return getRankGain(row) > 0 ? MOVED_UP : MOVED_DOWN;
  };

  return (
    <LeagueTable
      rows={buildTable(teams, games, picks)}
      names={names}
      keyColumns={[moveColumn, POINTS_COLUMN, MAX_POINTS_COLUMN, ...RECORD_COLUMNS.slice(0, 1)]}
      highlightedTeamId={teamId}
      playoffSpots={conference.playoffSpots}
      getMarker={getMarker}
    />
  );
}
