import { Freshness } from '../../ui/Freshness';
import { useFollowedSchedules } from './teamSchedule';

/** The age of the oldest schedule among the followed teams. */
export function FollowedFreshness() {
  const { data: schedules = [] } = useFollowedSchedules();
  return (
    schedules.length > 0 && (
      <Freshness receivedAt={Math.min(...schedules.map(({ receivedAt }) => receivedAt))} />
    )
  );
}
