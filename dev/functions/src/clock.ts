import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Clock } from '@cutline/shared';

export interface MovableClock extends Clock {
  setTime(instant: number): void;
}

/** The offset from system time is in a file, so the dev server and every emulator worker share it. */
export function createMovableClock(filePath: string): MovableClock {
  return {
    now: () => Date.now() + Number(readFileSync(filePath, 'utf8')),
    setTime(instant) {
      writeFileSync(`${filePath}.next`, String(instant - Date.now()));
      renameSync(`${filePath}.next`, filePath);
    },
  };
}
