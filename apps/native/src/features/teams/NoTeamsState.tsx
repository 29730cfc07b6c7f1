import { useAppNavigation } from '../../navigation/routes';
import type { IconName } from '../../ui/Icon';
import { EmptyState } from '../../ui/states';

export function NoTeamsState(props: { icon: IconName; title: string; message: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: 'Add team', onPress: () => navigation.navigate('AddTeam') }}
    />
  );
}
