// A screen paints what fits in view first, and the rest in later, interruptible passes.
import { startTransition, useEffect, useState, type ReactNode } from 'react';

const PASS_INTERVAL_MS = 60;

/** Returns how many of `totalCount` items to render. It grows after each painted frame. */
export function useProgressiveCount(
  totalCount: number,
  initialCount: number,
  step = totalCount,
): number {
  const [count, setCount] = useState(initialCount);
  useEffect(() => {
    if (count >= totalCount) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setCount(count + step)), PASS_INTERVAL_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [count, totalCount, step]);
  return count;
}

/** Holds content that starts below the fold. */
export function Deferred({ children }: { children: ReactNode }) {
  return useProgressiveCount(1, 0) > 0 ? children : null;
}
