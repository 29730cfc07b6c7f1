import { colors, spacing } from '@cutline/design-tokens';
import {
  describeRankDifference,
  findCommonOpponents,
  formatDate,
  formatOrdinal,
  formatRecord,
  listPlayedGames,
  shortenTeamName,
  type Game,
  type PlayedGame,
} from '@cutline/shared';
import { StyleSheet, View } from 'react-native';
import { Column, Panel, Row, sharedStyles } from '../../ui/layout';
import { RESULT_STYLES } from '../../ui/results';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { useTeamSchedule, type TeamSchedule } from '../teams/teamSchedule';

const FORM_LENGTH = 5;

function TeamForm({
  name,
  schedule,
  results,
}: {
  name: string;
  schedule: TeamSchedule | undefined;
  results: PlayedGame[];
}) {
  const overview = schedule?.overview;
  const form = results.slice(-FORM_LENGTH);
  const rankDifference =
    overview && describeRankDifference(overview.standing.rank, overview.leagueRank);
  return (
    <Panel isFlexible gap="xxs">
      <Text variant="teamName">{name}</Text>
      {overview ? (
        <>
          <Text variant="number" size="xl" color={colors.accent}>
            {formatOrdinal(overview.standing.rank)}
          </Text>
          {rankDifference ? <Text variant="caption">{rankDifference}</Text> : null}
          <Text variant="caption">
            {overview.conference.name} · {formatRecord(overview.standing)}
          </Text>
        </>
      ) : (
        <Text variant="caption">
          {schedule ? 'Not in a league that Cutline covers.' : 'Its record hasn’t loaded yet.'}
        </Text>
      )}
      {form.length > 0 && (
        <Row
          accessible
          role="img"
          aria-label={`${name}, last results: ${form.map(({ result }) => RESULT_STYLES[result].label).join(', ')}`}
          gap="none"
          style={styles.form}
        >
          {form.map(({ gameId, result }) => (
            <View
              key={gameId}
              style={[styles.formCell, { backgroundColor: RESULT_STYLES[result].color }]}
            >
              <Text variant="number" size="xs" color={colors.textOnAccent}>
                {result[0]}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </Panel>
  );
}

function ResultList({ results }: { results: readonly PlayedGame[] }) {
  return (
    <Column gap="xxs" style={styles.resultColumn}>
      {results.map(({ gameId, result, score }) => (
        <Text
          key={gameId}
          variant="number"
          size="sm"
          color={RESULT_STYLES[result].color}
        >{`${result[0]} ${score}`}</Text>
      ))}
    </Column>
  );
}

export function OpponentReport({ game }: { game: Game }) {
  const home = useTeamSchedule(game.homeTeamId).data;
  const away = useTeamSchedule(game.awayTeamId).data;
  const { homeTeamId, awayTeamId } = game;
  if (!homeTeamId || !awayTeamId) return null;

  const homeName = shortenTeamName(game.homeName);
  const awayName = shortenTeamName(game.awayName);
  const homeResults = listPlayedGames(home?.games ?? [], homeTeamId);
  const awayResults = listPlayedGames(away?.games ?? [], awayTeamId);
  // Either schedule has the meetings, and only one of them may be available.
  const meetings = listPlayedGames((home?.overview ? home : away)?.games ?? [], homeTeamId).filter(
    ({ gameId, opponentId, date }) =>
      opponentId === awayTeamId &&
      gameId !== game.id &&
      (!date || !game.localDate || date <= game.localDate),
  );
  const commonOpponents = findCommonOpponents(homeResults, awayResults);

  return (
    <>
      <SectionHeader title="Rank and last five" />
      <Row style={styles.formRow}>
        <TeamForm name={homeName} schedule={home} results={homeResults} />
        <TeamForm name={awayName} schedule={away} results={awayResults} />
      </Row>
      <SectionHeader title="Earlier meetings" />
      <Panel>
        {meetings.length === 0 && <Text variant="caption">No earlier meeting this season.</Text>}
        {meetings.map(({ gameId, date, score }) => (
          <Column key={gameId} gap="xxs">
            {date !== null && <Text variant="label">{formatDate(date)}</Text>}
            <Text variant="teamName">{`${homeName} ${score} ${awayName}`}</Text>
          </Column>
        ))}
      </Panel>
      {commonOpponents.length > 0 && (
        <>
          <SectionHeader title="Common opponents" />
          <Panel gap="xs">
            <Row>
              <Text variant="label" style={sharedStyles.flexible}>
                {homeName}
              </Text>
              <Text variant="label" style={styles.awayHeading}>
                {awayName}
              </Text>
            </Row>
            {commonOpponents.map((opponent) => (
              <Row key={opponent.id} style={styles.opponentRow}>
                <ResultList results={opponent.home} />
                <Text variant="teamName" size="md" isCentered style={sharedStyles.flexible}>
                  {shortenTeamName(opponent.name)}
                </Text>
                <ResultList results={opponent.away} />
              </Row>
            ))}
          </Panel>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  formRow: { alignItems: 'stretch' },
  form: { gap: 2, marginTop: 'auto', paddingTop: spacing.xxs },
  formCell: {
    flex: 1,
    maxWidth: 30,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  awayHeading: { flex: 1, textAlign: 'right' },
  opponentRow: { borderTopWidth: 1, borderColor: colors.border, paddingTop: spacing.xs },
  resultColumn: { minWidth: 56, alignItems: 'center' },
});
