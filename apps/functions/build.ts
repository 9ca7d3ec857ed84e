/** Bundles the functions with their workspace imports into `dist/`, which Firebase deploys. */
import { copyFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import manifest from './package.json';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  outfile: path.join(OUTPUT_DIRECTORY, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: [...EXTERNAL_PACKAGES],
});

const deployedManifest = {
  name: 'hoverbook-functions',
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, manifest.dependencies[name]]),
  ),
};
writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'package.json'),
  JSON.stringify(deployedManifest, null, 2),
);

// The Firebase CLI reads settings from the directory that it deploys.
for (const fileName of readdirSync(__dirname)) {
  if (fileName.startsWith('.env') && fileName !== '.env.example') {
    copyFileSync(path.join(__dirname, fileName), path.join(OUTPUT_DIRECTORY, fileName));
  }
}
