import {
  computeOutlook,
  runTaskInSlices,
  type Outlook,
  type Picks,
  type Standings,
} from '@cutline/shared';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useDeviceTime } from '../../lib/time';

/** Two frames. */
const START_DELAY_MS = 34;

/** Simulates after the frame that shows the pick, and keeps the previous outlook until it finishes. */
export function useOutlook(
  { conference, teams, games }: Standings,
  teamId: string,
  picks: Picks,
): Outlook | null {
  const today = useDeviceTime((time) => time.today);
  const { showBoundary } = useErrorBoundary();
  const [outlook, setOutlook] = useState<Outlook | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const task = computeOutlook({ conference, teams, games, teamId, picks, today, now: today });
      runTaskInSlices(task, controller.signal).then(
        setOutlook,
        (error: unknown) => controller.signal.aborted || showBoundary(error),
      );
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [conference, teams, games, teamId, picks, today, showBoundary]);

  return outlook;
}
