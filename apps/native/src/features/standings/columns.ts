import {
  formatFirstChance,
  formatPlayoffChance,
  formatSigned,
  getGoalDifference,
  getPointsPerGame,
  type StandingRow,
  type TableRow,
} from '@cutline/shared';

export interface TableColumn<Row> {
  header: string;
  spokenName: string;
  /** In points, at the default text size. */
  width: number;
  format: (row: Row) => string | number;
  emphasis?: 'primary' | 'secondary';
}

export const POINTS_COLUMN: TableColumn<TableRow> = {
  header: 'Pts',
  spokenName: 'points',
  width: 30,
  format: (row) => row.points,
  emphasis: 'primary',
};
export const MAX_POINTS_COLUMN: TableColumn<TableRow> = {
  header: 'Max Pts',
  spokenName: 'max points',
  width: 31,
  format: (row) => row.maxPoints,
};
export const POINTS_PER_GAME_COLUMN: TableColumn<TableRow> = {
  header: 'PPG',
  spokenName: 'points per game',
  width: 42,
  format: (row) => getPointsPerGame(row).toFixed(2),
  emphasis: 'primary',
};

export const RECORD_COLUMNS: TableColumn<TableRow>[] = [
  { header: 'P', spokenName: 'played', width: 30, format: (row) => row.played },
  { header: 'W', spokenName: 'won', width: 30, format: (row) => row.won },
  { header: 'D', spokenName: 'drawn', width: 30, format: (row) => row.drawn },
  { header: 'L', spokenName: 'lost', width: 30, format: (row) => row.lost },
];

export const GOAL_COLUMNS: TableColumn<TableRow>[] = [
  { header: 'GF', spokenName: 'goals for', width: 34, format: (row) => row.goalsFor },
  { header: 'GA', spokenName: 'goals against', width: 34, format: (row) => row.goalsAgainst },
  {
    header: 'GD',
    spokenName: 'goal difference',
    width: 42,
    format: (row) => formatSigned(getGoalDifference(row)),
  },
];

export function buildChanceColumns(playoffSpots: number): TableColumn<StandingRow>[] {
  return [
    {
      header: '%1st',
      spokenName: 'chance of first',
      width: 46,
      format: formatFirstChance,
      emphasis: 'secondary',
    },
    {
      header: '%Playoff',
      spokenName: 'playoff chance',
      width: 65,
      format: (row) => formatPlayoffChance(row, playoffSpots),
      emphasis: 'secondary',
    },
  ];
}
