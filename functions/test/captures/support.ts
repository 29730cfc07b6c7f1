import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createReplayClient, readCaptureTime } from '../../scripts/replay';
import { loadOperatorData } from '../../src/operator/operatorData';

if (!process.env.CAPTURES_DIRECTORY)
  throw new Error('Set CAPTURES_DIRECTORY to the directory of captured responses.');

export function readCapture(relativePath) {
  const text = readFileSync(path.join(process.env.CAPTURES_DIRECTORY, relativePath), 'utf8');
  return relativePath.endsWith('.json') ? JSON.parse(text) : text;
}

export function openReplay(name) {
  const directory = path.resolve(process.env.CAPTURES_DIRECTORY, name);
  return {
    feeds: {
      athleteone: createReplayClient(directory, 'athleteone'),
      mlsnext: createReplayClient(directory, 'mlsnext'),
    },
    operatorData: loadOperatorData(),
    now: readCaptureTime(directory),
  };
}
