import { formatCount } from '@cutline/shared';
import { Banner } from '../../ui/Banner';

/** Warns that a list across teams is incomplete, so that it is not mistaken for a free weekend. */
export function MissingTeamsBanner({ failedCount }: { failedCount: number }) {
  if (failedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={`Missing ${formatCount(failedCount, 'team')}`}
      message="Not every team you follow has loaded, so this list may be incomplete."
    />
  );
}
