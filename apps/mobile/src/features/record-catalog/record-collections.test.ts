import { readdirSync } from 'node:fs';
import path from 'node:path';
import { RECORD_COLLECTIONS } from './record-collections';

it('lists every collection that a feature defines', () => {
  const featuresDirectory = path.resolve('apps/mobile/src/features');

  const definedNames = readdirSync(featuresDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.schema.ts'))
    .flatMap((filePath) =>
      Object.values(jest.requireActual(path.join(featuresDirectory, filePath))),
    )
    .filter((exportedValue) => exportedValue.parseEntry)
    .map((definition) => definition.name);

  expect(RECORD_COLLECTIONS.map((definition) => definition.name).sort()).toEqual(
    definedNames.sort(),
  );
});
