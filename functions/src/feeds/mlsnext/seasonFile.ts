import { collapseWhitespace, MINUTE_MS, SIDES } from '@cutline/shared';
import { LRUCache } from 'lru-cache';
import { parseResponse, parseRows } from '../rows';
import type { FeedClient, FeedTeam, SkippedRow } from '../types';
import {
  bracketRowSchema,
  gameRowSchema,
  namedRowSchema,
  seasonFileSchema,
  stageRowSchema,
  standingRowSchema,
  unpostedFileSchema,
  type GameRow,
  type NamedRow,
  type StandingRow,
} from './schemas';

export interface Bracket {
  id: number;
  name: string;
  stageName: string;
  isKnockout: boolean;
  ageGroup: string;
  standings: StandingRow[];
  gameRows: GameRow[];
}

/** One file holds every bracket and game of a season. */
export interface SeasonFile {
  name: string;
  syncedAt: number;
  brackets: Bracket[];
  teamsBySquadId: Map<number | null, FeedTeam>;
  locations: Map<number | null, NamedRow>;
  skipped: SkippedRow[];
}

export type SeasonLoader = (key: string) => Promise<SeasonFile>;

export function toCutlineId(feedId: number): string {
  return `mls-${feedId}`;
}

function indexNamedRows(
  rows: unknown[],
  label: string,
  skipped: SkippedRow[],
): Map<number | null, NamedRow> {
  return new Map(
    parseRows(rows, namedRowSchema, skipped, { label, idField: 'id' }).map((row) => [row.id, row]),
  );
}

function parseBrackets(
  stageRows: unknown[],
  ageGroups: Map<number | null, NamedRow>,
  skipped: SkippedRow[],
): Bracket[] {
  return parseRows(stageRows, stageRowSchema, skipped, { label: 'stage', idField: 'id' }).flatMap(
    (stage) =>
      [{ ...stage, age_group_id: null }, ...(stage.competition_stage_categories ?? [])].flatMap(
        (category) =>
          parseRows(category.competition_brackets, bracketRowSchema, skipped, {
            label: 'bracket',
            idField: 'id',
          }).map((row) => ({
            id: row.id,
            name: row.name,
            stageName: stage.name,
            isKnockout: stage.format === 'knockout',
            ageGroup: ageGroups.get(row.age_group_id ?? category.age_group_id)?.name ?? 'Open',
            standings: parseRows(row.standings, standingRowSchema, skipped, {
              label: 'table row',
              idField: 'squad_id',
            })
              .filter((standing) => !/inactive/i.test(standing.squad_name ?? ''))
              .sort((first, second) => (first.position ?? 0) - (second.position ?? 0)),
            gameRows: [],
          })),
      ),
  );
}

/** A game without a bracket goes to the bracket of its competition that lists most of its squads. */
function assignGames(
  brackets: readonly Bracket[],
  rows: readonly GameRow[],
  skipped: SkippedRow[],
): void {
  const bracketsById = new Map<number | null, Bracket>(
    brackets.map((bracket) => [bracket.id, bracket]),
  );
  for (const row of rows) bracketsById.get(row.competition_bracket_id)?.gameRows.push(row);

  for (const row of rows.filter(
    (candidate) => !bracketsById.has(candidate.competition_bracket_id),
  )) {
    const countSquads = (bracket: Bracket) =>
      bracket.standings.filter(
        ({ squad_id }) => squad_id === row.home_squad_id || squad_id === row.away_squad_id,
      ).length;
    const [bracket] = brackets
      .filter(
        (candidate) =>
          countSquads(candidate) > 0 &&
          candidate.gameRows.some((game) => game.competition_id === row.competition_id),
      )
      .sort((first, second) => countSquads(second) - countSquads(first));
    if (bracket) bracket.gameRows.push(row);
    else
      skipped.push({
        row: `game ${row.id}`,
        reason: `no bracket of competition ${row.competition_id} lists either squad`,
        gameId: toCutlineId(row.id),
      });
  }
}

function indexTeams(
  brackets: readonly Bracket[],
  rows: readonly GameRow[],
  clubs: Map<number | null, NamedRow>,
): SeasonFile['teamsBySquadId'] {
  const teams: SeasonFile['teamsBySquadId'] = new Map();
  const addTeam = (
    squadId: number | null,
    ageLabel: string | null,
    clubId: number | null,
    tableName: string | null,
  ) => {
    const club = clubs.get(clubId);
    const name = tableName ?? club?.name;
    if (squadId === null || !name || teams.has(squadId)) return;
    // `squad_name` is only an age label, but it tells a club's two teams apart ("U17", "U17B").
    const label = collapseWhitespace((ageLabel ?? '').replace(/\*|[(-]?\s*inactive\)?/gi, ''));
    teams.set(squadId, {
      id: toCutlineId(squadId),
      name: name.includes(label) ? name : `${name} ${label}`,
      clubName: club?.name ?? name,
      crestUrl: club?.logo_url ?? null,
    });
  };
  for (const row of brackets.flatMap((bracket) => bracket.standings))
    addTeam(row.squad_id, row.squad_name, row.organisation_id, row.name);
  for (const row of rows) {
    for (const side of SIDES)
      addTeam(
        row[`${side}_squad_id`],
        row[`${side}_squad_name`],
        row[`${side}_organisation_id`],
        null,
      );
  }
  return teams;
}

function parseSeasonFile(body: unknown, path: string): SeasonFile {
  const unposted = unpostedFileSchema.safeParse(body).data;
  const file = unposted
    ? { version: 2, synced_at: unposted.synced_at, competition_season: { name: '' } }
    : body;
  const { synced_at, competition_season: season } = parseResponse(file, seasonFileSchema, path);

  const skipped: SkippedRow[] = [];
  const brackets = parseBrackets(
    season.competition_season_stages,
    indexNamedRows(season.age_groups, 'age group', skipped),
    skipped,
  );
  const gameRows = parseRows(season.events, gameRowSchema, skipped, {
    label: 'game',
    idField: 'id',
    toGameId: toCutlineId,
  });
  assignGames(brackets, gameRows, skipped);
  return {
    name: season.name,
    syncedAt: Date.parse(synced_at),
    brackets,
    teamsBySquadId: indexTeams(
      brackets,
      gameRows,
      indexNamedRows(season.organisations, 'club', skipped),
    ),
    locations: indexNamedRows(season.event_locations, 'location', skipped),
    skipped,
  };
}

/** The brackets that are polled within one minute share one request and one parse. */
export function createSeasonLoader(client: FeedClient): SeasonLoader {
  const files = new LRUCache<string, Promise<SeasonFile>>({
    max: 8,
    ttl: MINUTE_MS,
    memoMethod: async (key) => {
      const path = `data/standings/${key}.json`;
      return parseSeasonFile((await client.fetchJson(path)).body, path);
    },
  });
  return (key) => files.memo(key);
}
