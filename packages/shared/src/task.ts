import { delay } from 'es-toolkit/promise';

/** The longest that a tap waits for a running task. Each pause between slices costs about a frame. */
const SLICE_MS = 30;

/** A computation that yields wherever it can be paused. */
export type Task<Result> = Generator<void, Result, void>;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` in slices, so that taps are handled in between. Rejects on abort. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
): Promise<Result> {
  while (!signal.aborted) {
    const sliceEnd = performance.now() + SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEnd);
    await delay(0);
  }
  throw new Error('The task was aborted');
}
