import type { Follow } from '@cutline/shared';
import { Column } from '../../ui/layout';
import { ScreenList } from '../../ui/scrolling';
import { SyncBanner } from '../account/SyncBanner';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { FollowedFreshness } from './FollowedFreshness';
import { NoTeamsState } from './NoTeamsState';
import { SwipeableTeamCard } from './SwipeableTeamCard';

export const INITIAL_CARD_COUNT = 4;

interface TeamCardListProps {
  follows: Follow[];
  onLongPress: () => void;
}

export function TeamCardList({ follows, onLongPress }: TeamCardListProps) {
  return (
    <ScreenList
      canRefresh
      data={follows}
      initialNumToRender={INITIAL_CARD_COUNT}
      keyExtractor={(follow) => follow.teamId}
      renderItem={({ item }) => <SwipeableTeamCard follow={item} onLongPress={onLongPress} />}
      ListHeaderComponent={<SyncBanner />}
      // The banner has its own margin, because it is usually absent.
      ListHeaderComponentStyle={null}
      ListEmptyComponent={
        <NoTeamsState
          icon="shield-outline"
          title="Follow your first team"
          message="Standings, games, weather and alerts for ECNL, ECNL RL, Pre-ECNL and MLS NEXT. No account needed."
        />
      }
      ListFooterComponent={
        follows.length > 0 ? (
          <Column gap="sm">
            <FollowedFreshness />
            <WeatherAttribution />
          </Column>
        ) : null
      }
    />
  );
}
