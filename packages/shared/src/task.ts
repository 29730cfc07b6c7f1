import { delay } from 'es-toolkit/promise';

const SLICE_MS = 12;

/** A computation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result, void>;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` in slices shorter than a frame, so that taps are handled in between. Rejects on abort. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
): Promise<Result> {
  while (true) {
    await delay(0, { signal });
    const sliceEnd = performance.now() + SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEnd);
  }
}
