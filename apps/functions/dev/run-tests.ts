/** Usage: npm run test:emulators -- [TEST_PATH ...] */
import { runWithEmulators } from './emulators';

const jestCommand = ['jest --config jest.emulators.config.js', ...process.argv.slice(2)].join(' ');

void runWithEmulators(jestCommand).then((exitCode) => {
  process.exitCode = exitCode;
});
