import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDeployDirectory } from './buildDeployDirectory';

const runProgram = promisify(execFile);
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cutline-deploy-'));
const outputDirectory = path.join(temporaryDirectory, 'functions');
const SETTINGS = readFileSync('functions/.env.example', 'utf8').replace(
  /=$/gm,
  '=https://cutline.example',
);

beforeAll(() => buildDeployDirectory(SETTINGS, outputDirectory));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('holds no dev code', () => {
  const code = readdirSync(outputDirectory)
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(path.join(outputDirectory, name), 'utf8'))
    .join();
  // esbuild writes each module's path in a comment.
  expect(code.includes('// functions/src/alerts/gorushSender.ts')).toBe(true);
  expect(code.match(/^\/\/ (dev|functions\/test)\/.*|DEV_CLOCK_FILE/m)).toBeNull();
});

test('installs and loads outside the checkout', async () => {
  // The lockfile pins the versions that `npm ci` has already cached, so this needs no network.
  await runProgram(
    'npm',
    ['ci', '--offline', '--no-audit', '--ignore-scripts', '--engine-strict=false'],
    {
      cwd: outputDirectory,
    },
  );
  const script =
    'import("./index.js").then((functions) => console.log(Object.keys(functions).join()))';
  const { stdout } = await runProgram('node', ['--eval', script], { cwd: outputDirectory });
  expect(stdout.trim()).toBe('api,pollFeeds,purgeDeletedUser,sendAlerts');
});

test('a build without the push gateway’s address fails with its name', async () => {
  const settings = SETTINGS.replace(/^PUSH_GATEWAY_URL.*/m, '');
  await expect(buildDeployDirectory(settings, outputDirectory)).rejects.toThrow(
    'PUSH_GATEWAY_URL is not set',
  );
});
