import { loadOperatorData } from '@cutline/functions/src/operator/operatorData';
import { fromWallTime, HOUR_MS, toIsoInstant, type Side } from '@cutline/shared';
import { uniq, uniqBy } from 'es-toolkit';
import { getTeam, type DemoConference, type DemoGame, type DemoSeason } from '../demo/model';
import { buildDemoTable } from '../demo/tables';

const TBD_LOCATION = { id: 1, name: 'TBD' };
const COMPETITION_IDS = { Homegrown: 1605, Flex: 1607, Academy: 2203 };

const seasonFeeds = loadOperatorData().feeds.mlsNext;

function renderLocation({ site, field }: DemoGame) {
  if (!site) return TBD_LOCATION;
  return {
    id: site.id * 100 + Number(field?.replace(/\D/g, '') ?? 0),
    name: [site.name, field].filter(Boolean).join(' - '),
  };
}

function renderSquadName({ age, division }: DemoConference): string {
  return division === 'Academy' ? `U${age} AD` : `U${age}`;
}

function renderSide(conference: DemoConference, game: DemoGame, side: Side) {
  const team = getTeam(game[side]);
  const index = side === 'home' ? 0 : 1;
  return {
    [`${side}_squad_id`]: team?.id ?? null,
    [`${side}_squad_name`]: renderSquadName(conference),
    [`${side}_organisation_id`]: team?.club.id ?? null,
    [`${side}_score`]: game.score?.[index] ?? null,
    [`${side}_penalty_shootout_score`]: game.shootout?.[index] ?? 0,
  };
}

function renderGame(conference: DemoConference, game: DemoGame, parkedDate: string) {
  const timeZone =
    (game.site ?? getTeam(game.home)?.club.site)?.city.timeZone ?? 'America/New_York';
  const date = game.status || game.date === null ? parkedDate : game.date;
  return {
    id: game.id,
    game_key: String(game.id),
    start_time: toIsoInstant(fromWallTime(date, game.time ?? '06:00', timeZone)),
    local_timezone: timeZone,
    competition_id: COMPETITION_IDS[conference.division ?? 'Homegrown'],
    competition_bracket_id: conference.id,
    event_location_id: renderLocation(game).id,
    completed: game.score !== null,
    ...renderSide(conference, game, 'home'),
    ...renderSide(conference, game, 'away'),
  };
}

function renderBracket(conference: DemoConference) {
  const { id, region, age, division, teams, games } = conference;
  const hasTable = division === 'Academy' || age >= 15;
  const countShootoutWins = (teamId: number) =>
    games.filter(
      ({ shootout, home, away }) =>
        shootout && getTeam(shootout[0] > shootout[1] ? home : away)?.id === teamId,
    ).length;
  const standings = buildDemoTable(teams, games, 'MLS_NEXT').map(({ team, ...row }, index) => ({
    position: index + 1,
    squad_id: team.id,
    squad_name: renderSquadName(conference),
    organisation_id: team.club.id,
    name: team.name,
    tiebreaker_values: hasTable
      ? {
          matches_played: String(row.played),
          points_penalty_shootout: String(row.points + countShootoutWins(team.id)),
          won_penalty_shootout: String(row.won),
          tie_penalty_shootout: String(row.drawn),
          loss_penalty_shootout: String(row.lost),
        }
      : {},
  }));
  return { id, name: region, age_group_id: age, standings };
}

/** Returns the body for `data/standings/{key}.json`. Like the real host, it answers an unknown key with HTML. */
export function renderMlsNext(season: DemoSeason, path: string, now: number): unknown {
  const feed = seasonFeeds.find(({ key }) => path === `data/standings/${key}.json`);
  if (!feed) return '<!doctype html><title>Sign in</title>';

  const conferences = season.conferences.filter(
    ({ division }) => (division === 'Flex' ? 'Homegrown' : division) === feed.division,
  );
  const clubs = uniqBy(
    conferences.flatMap(({ teams }) => teams.map(({ club }) => club)),
    (club) => club.id,
  );
  return {
    version: 2,
    synced_at: toIsoInstant(now - (now % HOUR_MS)),
    competition_season: {
      name: `MLS NEXT ${feed.division}`,
      key: feed.key,
      age_groups: uniq(conferences.map(({ age }) => age)).map((age) => ({
        id: age,
        name: `U${age}`,
      })),
      organisations: clubs.map(({ id, name, logoUrl }) => ({
        id,
        name,
        logo_url: logoUrl ?? null,
      })),
      event_locations: uniqBy(
        conferences.flatMap(({ games }) => games.map(renderLocation)),
        (location) => location.id,
      ),
      competition_season_stages: [
        {
          id: 1,
          name: 'League',
          competition_brackets: conferences
            .filter(({ division }) => division !== 'Flex')
            .map(renderBracket),
        },
        {
          id: 2,
          name: 'Flex',
          competition_brackets: conferences
            .filter(({ division }) => division === 'Flex')
            .map(renderBracket),
        },
      ],
      events: conferences.flatMap((conference) =>
        conference.games.map((game) => renderGame(conference, game, feed.parkedDates[0] ?? '')),
      ),
    },
  };
}
