/** Runs the app with its real adapters against the emulators, a local campus and a local feed. */
import { runWithEmulators } from './emulators';
import { startLocalServers } from './local-servers';
import { SAMPLE_ACCOUNT } from './sample-campus/sample-account';

async function runApp(): Promise<void> {
  const servers = await startLocalServers();
  console.log(`Campus login: ${SAMPLE_ACCOUNT.username} / ${SAMPLE_ACCOUNT.password}`);
  try {
    process.exitCode = await runWithEmulators('npm run dev', { EXPO_PUBLIC_USE_EMULATORS: '1' });
  } finally {
    servers.close();
  }
}

void runApp();
