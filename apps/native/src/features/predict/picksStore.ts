import { outcomeSchema, type Picks } from '@cutline/shared';
import { z } from 'zod';
import { createDurableStore } from '../../lib/storage/durableStore';

const NO_PICKS: Picks = {};

export const { useStore: usePicksStore, hydrate: hydratePicksStore } = createDurableStore<{
  picksByTeamId: Record<string, Picks>;
}>({
  name: 'picks',
  description: 'picks',
  schema: z.object({ picksByTeamId: z.record(z.string(), z.record(z.string(), outcomeSchema)) }),
  initialState: { picksByTeamId: {} },
});

export function usePicks(teamId: string): Picks {
  return usePicksStore((state) => state.picksByTeamId[teamId] ?? NO_PICKS);
}

export function updatePicks(teamId: string, update: (picks: Picks) => Picks): void {
  usePicksStore.setState(
    ({ picksByTeamId: { [teamId]: currentPicks = NO_PICKS, ...otherTeams } }) => {
      const picks = update(currentPicks);
      return {
        picksByTeamId:
          Object.keys(picks).length > 0 ? { ...otherTeams, [teamId]: picks } : otherTeams,
      };
    },
  );
}
