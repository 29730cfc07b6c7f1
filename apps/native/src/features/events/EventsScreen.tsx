import { Screen } from '../../ui/Screen';
import { useFollowedTeamIds } from '../teams/follows';
import { EventList } from './EventList';

export function EventsScreen() {
  return (
    <Screen isTab title="Events">
      <EventList teamIds={useFollowedTeamIds()} />
    </Screen>
  );
}
