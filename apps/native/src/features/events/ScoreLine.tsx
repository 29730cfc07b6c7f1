import { colors } from '@cutline/design-tokens';
import { getWinningSide, hasResult, shortenTeamName, type Game, type Side } from '@cutline/shared';
import { Icon } from '../../ui/Icon';
import { Row, sharedStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface ScoreLineProps {
  game: Game;
  side: Side;
  highlightedTeamId: string;
  lineCount?: number;
}

/** One side of a compact game: its name, its goals, and its shootout goals in parentheses. */
export function ScoreLine({ game, side, highlightedTeamId, lineCount }: ScoreLineProps) {
  const teamId = game[`${side}TeamId`];
  const name = shortenTeamName(game[`${side}Name`]);
  const shootoutGoals = game[`${side}Shootout`];
  const isDimmed = teamId === null || (getWinningSide(game) ?? side) !== side;
  const neutralColor = isDimmed ? colors.textMuted : colors.text;
  const isHighlighted = teamId === highlightedTeamId;
  return (
    <Row gap="xxs">
      {isHighlighted && <Icon name="star" size={11} color={colors.accent} />}
      <Text
        variant="teamName"
        size={lineCount && name.length > 22 ? 'sm' : 'md'}
        numberOfLines={lineCount}
        color={isHighlighted ? colors.accent : neutralColor}
        style={sharedStyles.flexible}
      >
        {name}
      </Text>
      {hasResult(game) && (
        <Text
          variant="number"
          color={neutralColor}
        >{`${game[`${side}Score`]}${shootoutGoals === null ? '' : ` (${shootoutGoals})`}`}</Text>
      )}
    </Row>
  );
}
