import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { QueryContent } from '../../ui/states';
import { followTeams, replaceFollow, useFollow } from '../teams/follows';
import { TeamFinder } from './TeamFinder';
import { useCatalog } from './useCatalog';

export function AddTeamScreen({ navigation, route: { params } }: ScreenProps<'AddTeam'>) {
  const catalogQuery = useCatalog();
  const replacedFollow = useFollow(params?.replacedTeamId ?? null);
  const selectTeam = (teamId: string) => {
    if (replacedFollow) replaceFollow(replacedFollow, teamId);
    if (replacedFollow || followTeams([teamId])) navigation.popTo('Tabs', { screen: 'MyTeams' });
  };

  return (
    <Screen title="Add team">
      <QueryContent query={catalogQuery} subject="The list of teams">
        {(catalog) => (
          <TeamFinder catalog={catalog} initialQuery={params?.query ?? ''} onSelect={selectTeam} />
        )}
      </QueryContent>
    </Screen>
  );
}
