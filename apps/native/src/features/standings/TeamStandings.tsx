import { colors } from '@cutline/design-tokens';
import { shortenTeamNames, type Standings, type Team, type TeamOverview } from '@cutline/shared';
import { uniq } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Deferred } from '../../ui/Deferred';
import { SelectField } from '../../ui/fields/SelectField';
import { Freshness } from '../../ui/Freshness';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Toolbar } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { QueryContent } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TeamHero } from '../teams/TeamHero';
import {
  buildChanceColumns,
  GOAL_COLUMNS,
  MAX_POINTS_COLUMN,
  POINTS_COLUMN,
  POINTS_PER_GAME_COLUMN,
  RECORD_COLUMNS,
} from './columns';
import { LeagueTable } from './LeagueTable';
import { getQualificationMarker } from './qualificationMarkers';
import { RankChart } from './RankChart';
import { useStandings, type CachedStandings } from './standingsQuery';

const ORDERS = [
  { value: 'points', label: 'Points' },
  { value: 'league', label: 'League order' },
];

function TableLegend({ standings: { rows, conference } }: { standings: Standings }) {
  const { playoffSpots } = conference;
  const markers = uniq(rows.flatMap((row) => getQualificationMarker(row, playoffSpots) ?? []));
  return (
    <Column gap="xs">
      <Row>
        <Icon name="cut-outline" size={14} color={colors.warning} />
        <Text variant="caption">
          {playoffSpots > 0
            ? `Cut line: the top ${playoffSpots} reach the playoffs`
            : 'The league hasn’t published playoff places for this conference'}
        </Text>
      </Row>
      {markers.map(({ icon, color, description }) => (
        <Row key={description}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="caption">{description}</Text>
        </Row>
      ))}
      <Text variant="caption">
        Chances come from playing out the rest of the season 10,000 times, with a win, draw and loss
        equally likely in every game.
      </Text>
    </Column>
  );
}

function StandingsContent({ standings, team }: { standings: CachedStandings; team: Team }) {
  const { conference, teams, leagueOrder } = standings;
  const { playoffSpots } = conference;
  const [order, setOrder] = useState('points');
  const names = useMemo(() => shortenTeamNames(teams), [teams]);
  const standing = standings.rows.find((row) => row.teamId === team.id);
  const isLeagueOrder = order === 'league';
  const rows = isLeagueOrder
    ? leagueOrder.flatMap((teamId) => standings.rows.filter((row) => row.teamId === teamId))
    : standings.rows;
  const keyColumns = [
    POINTS_COLUMN,
    MAX_POINTS_COLUMN,
    ...buildChanceColumns(playoffSpots),
    ...(isLeagueOrder ? [POINTS_PER_GAME_COLUMN] : []),
  ];

  return (
    <ScreenScrollView canRefresh>
      {standing && (
        <TeamHero team={team} standing={standing} leagueRank={leagueOrder.indexOf(team.id) + 1} />
      )}
      {conference.isUnofficial && (
        <Banner
          icon="information-circle-outline"
          title="Unofficial table"
          message="The league publishes no table for this age group. We build this one from posted scores."
        />
      )}
      <SegmentedControl
        role="radio"
        label="Table order"
        options={ORDERS}
        value={order}
        onChange={setOrder}
      />
      {isLeagueOrder && (
        <Text variant="caption">The league ranks by points per game (PPG), then head-to-head.</Text>
      )}
      <LeagueTable
        rows={rows}
        names={names}
        keyColumns={keyColumns}
        detailColumns={[...RECORD_COLUMNS, ...GOAL_COLUMNS]}
        highlightedTeamId={team.id}
        playoffSpots={playoffSpots}
        getMarker={(row) => getQualificationMarker(row, playoffSpots)}
      />
      <Deferred>
        <TableLegend standings={standings} />
        <RankChart standings={standings} teamId={team.id} />
        <Freshness receivedAt={standings.receivedAt} checkedAt={standings.checkedAt} />
      </Deferred>
    </ScreenScrollView>
  );
}

export function TeamStandings({
  overview: { team, conference, otherConferences },
}: {
  overview: TeamOverview;
}) {
  const [selectedId, setSelectedId] = useState<string>();
  const conferenceId = selectedId ?? conference.id;
  const query = useStandings(conferenceId);
  return (
    <>
      {otherConferences.length > 0 && (
        <Toolbar>
          <SelectField
            label="Table"
            value={conferenceId}
            onChange={setSelectedId}
            options={[conference, ...otherConferences].map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
          />
        </Toolbar>
      )}
      <QueryContent query={query} subject="This table">
        {(standings) => <StandingsContent standings={standings} team={team} />}
      </QueryContent>
    </>
  );
}
