import { Activity, type ReactNode } from 'react';
import { useProgressiveCount } from './Deferred';

/** Once the selected segment is painted, React renders the others in the background and keeps their state. */
export function SegmentContent({
  isSelected,
  children,
}: {
  isSelected: boolean;
  children: ReactNode;
}) {
  const passCount = 3;
  const canPrerender = useProgressiveCount(passCount, 0, 1) === passCount;
  return (
    <Activity mode={isSelected ? 'visible' : 'hidden'}>
      {(isSelected || canPrerender) && children}
    </Activity>
  );
}
