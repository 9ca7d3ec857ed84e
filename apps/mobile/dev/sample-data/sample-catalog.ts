import type { AppDependencies } from '../../src/platform/app-dependencies';
import { Database } from '../../src/storage/database';
import type { SampleLoader } from './sample-context';

/** The control panel's sample data. Later loaders refer to the records of earlier ones. */
const DEFAULT_LOADER_NAMES = [
  'loadLogbookSample',
  'loadLocationsSample',
  'loadChecklistsSample',
  'loadRiskSample',
  'loadAgroSample',
  'loadLogImportSample',
];

const requireSampleModule = require.context('.', false, /\.sample\.ts$/);

function getSampleLoader(loaderName: string): SampleLoader {
  for (const fileName of requireSampleModule.keys()) {
    const loader = requireSampleModule<Record<string, SampleLoader>>(fileName)[loaderName];
    if (loader) return loader;
  }
  throw new Error(`No .sample.ts file exports loaderName (${loaderName})`);
}

/** Each of `sampleNames` is `default` or the name of a loader that a .sample.ts file exports. */
export async function loadSamples(
  sampleNames: readonly string[],
  dependencies: AppDependencies,
): Promise<void> {
  const context = {
    database: new Database(dependencies),
    dependencies,
    nowMs: dependencies.getNowMs(),
  };
  const loaderNames = sampleNames.flatMap((name) =>
    name === 'default' ? DEFAULT_LOADER_NAMES : name,
  );
  for (const loaderName of loaderNames) await getSampleLoader(loaderName)(context);
}
