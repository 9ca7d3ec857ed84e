import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { EMULATOR_PROJECT_ID, LOCAL_CAMPUS_URL, LOCAL_TRAFFIC_FEED_URL } from './emulator-settings';

/** The Firebase CLI reads `.env.local` only for the emulator, where it overrides `.env`. */
const LOCAL_SETTINGS_PATH = path.join(__dirname, '../dist/.env.local');
const LOCAL_SETTINGS = [
  `CAMPUS_URL=${LOCAL_CAMPUS_URL}`,
  'CAMPUS_EMAIL_DOMAIN=students.example.com',
  `TRAFFIC_FEED_URL=${LOCAL_TRAFFIC_FEED_URL}/v2/point/{lat}/{lon}/{radius}`,
  'TRAFFIC_CONTACT=contact@example.com',
];

/** Builds the functions, runs `command` while the emulators are up, and returns its exit code. */
export async function runWithEmulators(
  command: string,
  environment: Record<string, string> = {},
): Promise<number> {
  execSync('npm run --silent build:functions', { stdio: 'inherit' });
  writeFileSync(LOCAL_SETTINGS_PATH, LOCAL_SETTINGS.join('\n'));

  const options = `--only auth,firestore,functions --project ${EMULATOR_PROJECT_ID} --log-verbosity QUIET`;
  const firebase = spawn(`firebase emulators:exec ${options} ${JSON.stringify(command)}`, {
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...environment,
      // Keeps the Admin SDK from looking for Google Cloud credentials.
      METADATA_SERVER_DETECTION: 'none',
      // In seconds. The default of 10 is too short on a busy computer.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const [exitCode] = await once(firebase, 'exit');
  return exitCode ?? 1;
}
