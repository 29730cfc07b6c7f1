import { colors, spacing } from '@cutline/design-tokens';
import {
  describeMatchup,
  describeOpponent,
  formatChance,
  formatDate,
  shortenTeamName,
  type KeyGame,
  type Outlook,
} from '@cutline/shared';
import { StyleSheet, View } from 'react-native';
import { Column, Panel, Row, sharedStyles } from '../../ui/layout';
import { Meter } from '../../ui/Meter';
import { RESULT_STYLES } from '../../ui/results';
import { SectionHeader } from '../../ui/SectionHeader';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';

const QUALIFICATION_SUFFIXES = { CLINCHED: ' · clinches', ELIMINATED: ' · eliminates', OPEN: '' };
const MAX_AXIS_LABELS = 7;

function NextGameScenarios({
  game,
  scenarios,
  teamId,
}: NonNullable<Outlook['nextGame']> & { teamId: string }) {
  return (
    <Panel>
      <Text variant="teamName">
        {[describeOpponent(game, teamId), game.localDate && formatDate(game.localDate)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {scenarios.map(({ result, chance, qualification }) => (
        <Column key={result} gap="xxs">
          <Row>
            <Text variant="label" size="sm" color={colors.text} style={sharedStyles.flexible}>
              {RESULT_STYLES[result].label + QUALIFICATION_SUFFIXES[qualification]}
            </Text>
            <Text variant="number" size="lg" color={RESULT_STYLES[result].color}>
              {formatChance(chance, qualification)}
            </Text>
          </Row>
          <Meter percent={chance} color={RESULT_STYLES[result].color} />
        </Column>
      ))}
    </Panel>
  );
}

function PointsChart({ chancesByPoints }: Pick<Outlook, 'chancesByPoints'>) {
  const labelInterval = Math.ceil(chancesByPoints.length / MAX_AXIS_LABELS);
  const likely = chancesByPoints.find(({ chance }) => chance > 50);
  const spokenBars = chancesByPoints.map(
    ({ points, chance }) => `${points} points, ${formatChance(chance)}`,
  );
  return (
    <Panel>
      <Text>
        {likely
          ? `With ${likely.points} points, our chance is ${formatChance(likely.chance)}.`
          : 'Even a strong finish needs help from other results.'}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Chance by final points: ${spokenBars.join('; ')}`}
        style={styles.chart}
      >
        <View style={styles.axis}>
          <Text variant="label" style={styles.axisText}>
            100%
          </Text>
          <Text variant="label" style={styles.axisText}>
            0%
          </Text>
        </View>
        {chancesByPoints.map(({ points, chance }, index) => (
          <View key={points} style={styles.barTrack}>
            <View
              style={{
                height: `${Math.max(1, chance)}%`,
                backgroundColor: chance > 50 ? colors.accent : colors.borderStrong,
              }}
            />
            {index % labelInterval === 0 && (
              <View style={styles.barLabel}>
                <Text variant="number" size="xs" color={colors.textMuted} isCentered>
                  {points}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
    </Panel>
  );
}

function KeyGameRow({ game, bestOutcome, bestChance, worstChance }: KeyGame) {
  const hope =
    bestOutcome === 'DRAW'
      ? 'a draw'
      : `${shortenTeamName(bestOutcome === 'HOME' ? game.homeName : game.awayName)} to win`;
  return (
    <Panel gap="xxs">
      <Text variant="teamName">{describeMatchup(game)}</Text>
      <Text variant="strong" color={colors.accent}>
        Hope for {hope}
      </Text>
      <Text variant="caption">
        Then our chance is {formatChance(bestChance)}, against {formatChance(worstChance)} with the
        worst result.
      </Text>
    </Panel>
  );
}

export function WhatWeNeed({ outlook, hasPlayoffs }: { outlook: Outlook; hasPlayoffs: boolean }) {
  const { row, qualification, nextGame, chancesByPoints, keyGames } = outlook;
  const goal = hasPlayoffs ? 'a playoff place' : '1st place';
  if (qualification === 'CLINCHED')
    return (
      <EmptyState
        icon="trophy-outline"
        title="Clinched"
        message={`With the results and picks so far, ${goal} is certain.`}
      />
    );
  if (qualification === 'ELIMINATED')
    return (
      <EmptyState
        icon="flag-outline"
        title="Out of reach"
        message={`With the results and picks so far, ${goal} is no longer possible.`}
      />
    );

  return (
    <>
      <Text variant="caption">
        Every figure is our chance of {goal}, with your picks fixed and the other games simulated.
      </Text>
      {nextGame && (
        <>
          <SectionHeader title="Our next open game" />
          <NextGameScenarios {...nextGame} teamId={row.teamId} />
        </>
      )}
      {chancesByPoints.length > 1 && (
        <>
          <SectionHeader title="By final points" />
          <PointsChart chancesByPoints={chancesByPoints} />
        </>
      )}
      <SectionHeader title="Next weekend’s other games" />
      {keyGames.length === 0 && (
        <Text variant="caption">None of them moves our chance enough to matter.</Text>
      )}
      {keyGames.map((keyGame) => (
        <KeyGameRow key={keyGame.game.id} {...keyGame} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: 96, gap: 2, marginBottom: spacing.lg },
  axis: { justifyContent: 'space-between', alignItems: 'flex-end', paddingRight: spacing.xxs },
  axisText: { letterSpacing: 0 },
  barTrack: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.panelRaised },
  barLabel: { position: 'absolute', top: '100%', left: -12, right: -12, paddingTop: spacing.xxs },
});
