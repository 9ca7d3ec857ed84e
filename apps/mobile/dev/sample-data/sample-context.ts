import type { AppDependencies } from '../../src/platform/app-dependencies';
import type { Database } from '../../src/storage/database';

export interface SampleContext {
  database: Database;
  dependencies: AppDependencies;
  nowMs: number;
}

export type SampleLoader = (context: SampleContext) => void | Promise<void>;
