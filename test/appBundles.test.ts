import { readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { exportApp } from '../dev/server/runner/expo';

const SETTINGS = {
  PUBLIC_URL: 'https://cutline.example',
  APP_ID: 'example.cutline.app',
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
};
const EXPORT_OPTIONS = {
  project: 'apps/native',
  platforms: ['ios', 'android'],
  name: 'phone-bundles',
  flags: ['--source-maps', '--no-bytecode'],
};

let directory;
const readExportedFile = (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8');

beforeAll(async () => {
  directory = await exportApp({ ...EXPORT_OPTIONS, env: SETTINGS });
});

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  const readMetadata = () => JSON.parse(readExportedFile('metadata.json')).fileMetadata[platform];

  test('has the real services and no module from dev or the tests', () => {
    const ownSources = JSON.parse(readExportedFile(`${readMetadata().bundle}.map`)).sources.filter(
      (source) => !source.includes('node_modules'),
    );
    expect(ownSources).toContainEqual(expect.stringContaining('device/notificationService.ts'));
    expect(ownSources.filter((source) => /\/(dev|test|functions)\/|\.test\./.test(source))).toEqual(
      [],
    );
  });

  test('has no test login or dev address', () => {
    expect(
      readExportedFile(readMetadata().bundle).match(
        /cutline-dev|fake-push-token|alex@example|demo-cutline/,
      ),
    ).toBeNull();
  });

  test('ships three text fonts and one icon font', () => {
    expect(readMetadata().assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(4);
  });
});

test('a build without a setting fails with its name', async () => {
  await expect(
    exportApp({ ...EXPORT_OPTIONS, name: 'failed-bundles', env: { ...SETTINGS, PUBLIC_URL: '' } }),
  ).rejects.toThrow('PUBLIC_URL is not set');
});
