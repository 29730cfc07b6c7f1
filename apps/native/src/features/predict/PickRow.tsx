import {
  describeMatchup,
  describeOpponent,
  formatRelativeDate,
  getGameDate,
  getSide,
  involvesTeam,
  shortenTeamName,
  TEAM_RESULTS,
  togglePick,
  toOutcome,
  toTeamResult,
  type ConferenceGame,
} from '@cutline/shared';
import { colors } from '@cutline/design-tokens';
import { memo } from 'react';
import { useDeviceTime } from '../../lib/time';
import { Panel, Row, sharedStyles } from '../../ui/layout';
import { RESULT_STYLES } from '../../ui/results';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { updatePicks, usePicksStore } from './picksStore';

const OPTIONS = TEAM_RESULTS.map((value) => ({
  value,
  label: RESULT_STYLES[value].label,
  color: RESULT_STYLES[value].color,
}));

/** Results are the viewed team's in its own games, and the home team's in the others. */
export const PickRow = memo(function PickRow({
  game,
  teamId,
}: {
  game: ConferenceGame;
  teamId: string;
}) {
  const today = useDeviceTime((time) => time.today);
  const zone = useDeviceTime((time) => time.zone);
  const outcome = usePicksStore((state) => state.picksByTeamId[teamId]?.[game.id]);
  const isOwnGame = involvesTeam(game, teamId);
  const side = getSide(game, teamId);

  return (
    <Panel gap="xxs">
      <Row>
        <Text variant="teamName" style={sharedStyles.flexible}>
          {isOwnGame ? describeOpponent(game, teamId) : shortenTeamName(game.homeName)}
          {!isOwnGame && (
            <Text variant="teamName" color={colors.textMuted}>
              {' '}
              vs {shortenTeamName(game.awayName)}
            </Text>
          )}
        </Text>
        <Text variant="label">
          {game.status === 'POSTPONED'
            ? 'Postponed'
            : formatRelativeDate(getGameDate(game, zone), today)}
        </Text>
      </Row>
      <SegmentedControl
        role="radio"
        label={
          isOwnGame
            ? `Our result ${describeOpponent(game, teamId)}`
            : `Result for ${describeMatchup(game)}`
        }
        options={OPTIONS}
        value={outcome && toTeamResult(outcome, side)}
        onChange={(result) =>
          updatePicks(teamId, (picks) => togglePick(picks, game.id, toOutcome(result, side)))
        }
      />
    </Panel>
  );
});
