import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const RUNTIME_DEPENDENCIES = ['firebase-admin', 'firebase-functions'] as const;

/** Writes a self-contained functions directory: everything but the Firebase SDKs is inlined. */
export async function bundleFunctions(entryPoint: string, outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: { index: entryPoint },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...RUNTIME_DEPENDENCIES],
    // Inlined CommonJS packages call `require` for Node's built-in modules.
    banner: {
      js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
    },
  });
  const deployManifest = {
    name: 'cutline-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(manifest.dependencies, RUNTIME_DEPENDENCIES),
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(deployManifest, null, 2),
  );
}
