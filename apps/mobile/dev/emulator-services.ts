import { EMULATED_FUNCTIONS_URL, LOCAL_CAMPUS_URL } from '../../functions/dev/emulator-settings';
import { createServerServices, type ServerServices } from '../src/bootstrap/server-services';
import { FirebaseConnection } from '../src/features/auth/firebase-connection';
import type { AppDependencies } from '../src/platform/app-dependencies';

/** Creates the app's real adapters, connected to the Firebase emulators. */
export function createEmulatorServices(
  device: Pick<AppDependencies, 'network' | 'secureStore'>,
  { isBrowser }: { isBrowser: boolean },
): ServerServices {
  const firebase = new FirebaseConnection(async () => {
    const { initializeEmulatedFirebase } = await import('./emulator-firebase');
    return initializeEmulatedFirebase(device.secureStore, isBrowser);
  });
  const trafficUrl = `${EMULATED_FUNCTIONS_URL}/fetchTraffic`;
  return createServerServices(
    { firebase: null, campusUrl: LOCAL_CAMPUS_URL, trafficUrl },
    device,
    firebase,
  );
}
