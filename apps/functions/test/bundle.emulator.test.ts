import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_ACCOUNT } from '../dev/sample-campus/sample-account';

it('builds a functions bundle without the test login', () => {
  const bundle = readFileSync(path.join(__dirname, '../dist/index.js'), 'utf8');

  expect(bundle.includes('/login/token.php')).toBe(true);
  expect(bundle.includes(SAMPLE_ACCOUNT.password)).toBe(false);
});
