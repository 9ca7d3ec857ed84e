/** Usage: npm run build:reference-data -- [--release] [--force] */
import { parseArgs } from 'node:util';
import { buildAssets } from './asset-builder';
import { createBuildOptions } from './build-options';

const { values: flags } = parseArgs({
  options: { release: { type: 'boolean' }, force: { type: 'boolean' } },
});
const options = createBuildOptions(process.env, flags);

buildAssets(options).catch((error: unknown) => {
  options.log(error instanceof Error ? error.message : String(error));
  process.exitCode = 1;
});
