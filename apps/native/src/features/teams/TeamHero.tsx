import { colors } from '@cutline/design-tokens';
import { describeRankDifference, formatOrdinal, type TeamOverview } from '@cutline/shared';
import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { Column, Panel, Row } from '../../ui/layout';
import { StatTile } from '../../ui/StatTile';
import { TeamBadge } from '../../ui/TeamBadge';
import { Text } from '../../ui/Text';
import { getFollowColor, useFollow } from './follows';

export function TeamHero({
  team,
  standing,
  leagueRank,
}: Pick<TeamOverview, 'team' | 'standing' | 'leagueRank'>) {
  const navigation = useAppNavigation();
  const follow = useFollow(team.id);
  const color = getFollowColor(follow, team.name);
  const rankDifference = describeRankDifference(standing.rank, leagueRank);
  return (
    <Panel style={{ borderColor: color }}>
      <Row gap="sm">
        <TeamBadge name={team.name} crestUrl={team.crestUrl} size={44} />
        <Column isFlexible>
          {follow?.label ? (
            <Text variant="label" color={color}>
              {follow.label}
            </Text>
          ) : null}
          <Text variant="teamName">{team.name}</Text>
          {rankDifference ? (
            <Text variant="caption" color={colors.accent}>
              {rankDifference}
            </Text>
          ) : null}
        </Column>
        {follow && (
          <IconButton
            label="Label this team"
            icon="pricetag-outline"
            color={colors.textMuted}
            onPress={() => navigation.navigate('TeamLabel', { teamId: team.id })}
          />
        )}
      </Row>
      <Row>
        <StatTile label="Rank" value={formatOrdinal(standing.rank)} color={colors.accent} />
        <StatTile label="W–D–L" value={`${standing.won}–${standing.drawn}–${standing.lost}`} />
        <StatTile label="Points" value={String(standing.points)} />
      </Row>
    </Panel>
  );
}
