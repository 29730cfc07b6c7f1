import {
  involvesTeam,
  isRemaining,
  pickAllWins,
  type ConferenceGame,
  type Standings,
} from '@cutline/shared';
import { partition } from 'es-toolkit/array';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { ScreenList } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { PickRow } from './PickRow';
import { updatePicks, usePicks } from './picksStore';
import { ProjectedTable } from './ProjectedTable';

interface PickListProps {
  standings: Standings;
  teamId: string;
}

function PickActions({
  ownGames,
  teamId,
}: {
  ownGames: readonly ConferenceGame[];
  teamId: string;
}) {
  const picks = usePicks(teamId);
  const resetPicks = () => {
    updatePicks(teamId, () => ({}));
    showToast({
      title: 'Picks cleared',
      action: {
        label: 'Undo',
        onPress: () => updatePicks(teamId, (newPicks) => ({ ...picks, ...newPicks })),
      },
    });
  };
  return (
    <Row>
      <Button
        isFlexible
        variant="secondary"
        icon="flash"
        label="Win out"
        isDisabled={ownGames.length === 0}
        onPress={() => updatePicks(teamId, (current) => pickAllWins(current, ownGames, teamId))}
      />
      <Button
        isFlexible
        variant="secondary"
        icon="refresh"
        label="Reset"
        isDisabled={Object.keys(picks).length === 0}
        onPress={resetPicks}
      />
    </Row>
  );
}

/** Does not read the picks itself, so a tap re-renders one row and the table instead of the list. */
export function PickList({ standings, teamId }: PickListProps) {
  const [ownGames, otherGames] = partition(standings.games.filter(isRemaining), (game) =>
    involvesTeam(game, teamId),
  );
  const tableSection = (
    <Column gap="sm">
      <SectionHeader title="Projected table" />
      <Text variant="caption">Games without a pick count as unplayed. Picks add no goals.</Text>
      <ProjectedTable standings={standings} teamId={teamId} />
      {otherGames.length > 0 && (
        <>
          <SectionHeader title="Other games" />
          <Text variant="caption">Pick the result for the team named first.</Text>
        </>
      )}
    </Column>
  );

  return (
    <ScreenList
      canRefresh
      initialNumToRender={3}
      windowSize={5}
      data={[...ownGames, 'table' as const, ...otherGames]}
      keyExtractor={(item) => (item === 'table' ? item : item.id)}
      renderItem={({ item }) =>
        item === 'table' ? tableSection : <PickRow game={item} teamId={teamId} />
      }
      ListHeaderComponent={
        <Column gap="sm">
          <PickActions ownGames={ownGames} teamId={teamId} />
          {ownGames.length > 0 ? (
            <SectionHeader title="Our games" />
          ) : (
            <Text variant="caption">We have no league games left to pick.</Text>
          )}
        </Column>
      }
    />
  );
}
