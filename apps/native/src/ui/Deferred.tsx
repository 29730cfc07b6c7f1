import { useDeferredValue, type ReactNode } from 'react';

/** Renders content that starts below the fold in a second, interruptible pass. */
export function Deferred({ children }: { children: ReactNode }) {
  const isSecondPass = useDeferredValue(true, false);
  return isSecondPass ? children : null;
}
