import path from 'node:path';

const corpusDirectory = process.env.TEST_CORPUS_DIR;

/** Declares a suite that reads third-party files. It is skipped without TEST_CORPUS_DIR. */
export const describeWithCorpus = corpusDirectory ? describe : describe.skip;

/** Call it inside a test or hook: Jest also runs the body of a skipped `describe`. */
export function getCorpusPath(...segments: string[]): string {
  if (!corpusDirectory) throw new Error('TEST_CORPUS_DIR is not set');
  return path.join(corpusDirectory, ...segments);
}
