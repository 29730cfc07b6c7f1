import { colors } from '@cutline/design-tokens';
import {
  buildGameMessage,
  buildMapUrl,
  describeChange,
  describeField,
  formatDate,
  formatTime,
  formatTimestamp,
  formatTimeWithZone,
  getGameDate,
  hasMovedRecently,
  type Game,
  type GameChange,
  type Venue,
} from '@cutline/shared';
import { Platform } from 'react-native';
import { openExternalUrl, shareText } from '../../lib/handOff';
import { useDeviceTime } from '../../lib/time';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Freshness } from '../../ui/Freshness';
import { Column, Panel, Row } from '../../ui/layout';
import { ListRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { EmptyState, QueryContent } from '../../ui/states';
import { Text } from '../../ui/Text';
import { Deferred } from '../../ui/Deferred';
import { useEvent } from '../events/eventQueries';
import { useTeamSchedule, type TeamSchedule } from '../teams/teamSchedule';
import { ForecastPanel } from '../weather/ForecastPanel';
import { Matchup } from './Matchup';
import { MovedTag } from './MovedTag';
import { OpponentReport } from './OpponentReport';

function FieldTime({ game }: { game: Game }) {
  const zone = useDeviceTime((time) => time.zone);
  const { kickoffUtc, timeZone, localDate } = game;
  if (
    !kickoffUtc ||
    !timeZone ||
    !localDate ||
    formatTime(kickoffUtc, timeZone) === formatTime(kickoffUtc, zone)
  )
    return null;
  const weekday =
    localDate === getGameDate(game, zone) ? '' : `${formatDate(localDate, 'shortWeekday')} `;
  return (
    <Text
      variant="caption"
      isCentered
    >{`${weekday}${formatTimeWithZone(kickoffUtc, timeZone)} at the field`}</Text>
  );
}

function FieldPanel({ game, venue }: { game: Game; venue: Venue | undefined }) {
  const zone = useDeviceTime((time) => time.zone);
  return (
    <Panel>
      <Column>
        <Text selectable variant="strong" size="lg">
          {describeField(game)}
        </Text>
        {venue?.address ? (
          <Text selectable color={colors.textMuted}>
            {venue.address}
          </Text>
        ) : null}
      </Column>
      <Row canWrap>
        {venue && (
          <Button
            isFlexible
            icon="navigate"
            label="Open in Maps"
            onPress={() => openExternalUrl(buildMapUrl(venue, Platform.OS))}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="share-outline"
          label="Send"
          spokenLabel="Send game details"
          onPress={() => void shareText(buildGameMessage(game, venue, zone))}
        />
      </Row>
    </Panel>
  );
}

function ChangeHistory({ changes }: { changes: readonly GameChange[] }) {
  const { now, zone } = useDeviceTime();
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeader title="Changes" />
      <Panel>
        {[...changes].reverse().map((change) => (
          <Column key={change.id}>
            <Text>{describeChange(change, zone)}</Text>
            <Text variant="caption">Seen {formatTimestamp(change.at, now, zone)}</Text>
          </Column>
        ))}
      </Panel>
    </>
  );
}

type GameSource = Pick<TeamSchedule, 'games' | 'venues' | 'changes' | 'receivedAt'>;

function GameContent({
  source: { games, venues, changes, receivedAt },
  gameId,
  teamId,
}: {
  source: GameSource;
  gameId: string;
  teamId: string;
}) {
  const navigation = useAppNavigation();
  const now = useDeviceTime((time) => time.now);
  const game = games.find(({ id }) => id === gameId);
  if (!game) {
    const action = {
      label: 'See the schedule',
      onPress: () => navigation.replace('TeamDetail', { teamId, segment: 'games' }),
    };
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title="Game not found"
        message="This game isn’t on the latest schedule we have."
        action={action}
      />
    );
  }

  const { eventId } = game;
  return (
    <ScreenScrollView canRefresh>
      <Matchup
        game={game}
        teamId={teamId}
        onPressTeam={(pressedTeamId) => navigation.push('TeamDetail', { teamId: pressedTeamId })}
      >
        <FieldTime game={game} />
        {hasMovedRecently(game, changes, now) && (
          <Row>
            <MovedTag />
          </Row>
        )}
      </Matchup>
      <FieldPanel game={game} venue={venues.find(({ id }) => id === game.venueId)} />
      {eventId !== null && (
        <ListRow
          icon="trophy-outline"
          title={game.eventName ?? 'Tournament'}
          onPress={() => navigation.navigate('EventDetail', { teamId, eventId })}
        />
      )}
      <ForecastPanel game={game} venues={venues} />
      <Deferred>
        <ChangeHistory changes={changes.filter((change) => change.gameId === gameId)} />
        <OpponentReport game={game} />
        <Freshness receivedAt={receivedAt} />
      </Deferred>
    </ScreenScrollView>
  );
}

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>) {
  const { teamId, gameId, eventId = null } = route.params;
  const scheduleQuery = useTeamSchedule(eventId ? null : teamId);
  const eventQuery = useEvent(eventId);
  return (
    <Screen title="Game">
      <QueryContent<GameSource> query={eventId ? eventQuery : scheduleQuery} subject="This game">
        {(source) => <GameContent source={source} gameId={gameId} teamId={teamId} />}
      </QueryContent>
    </Screen>
  );
}
