import { createAuthRepository } from '../features/auth/auth.repository';
import { FirebaseConnection } from '../features/auth/firebase-connection';
import { createCampusRepository } from '../features/campus/campus.repository';
import { createCloudBackupRepository } from '../features/cloud-backup/cloud-backup.repository';
import { createTrafficClient } from '../features/traffic/traffic.client';
import type { AppDependencies } from '../platform/app-dependencies';
import type { AppSettings } from '../platform/app-settings';
import type { SecureStore } from '../platform/secure-store';

export type ServerServices = Pick<
  AppDependencies,
  'auth' | 'campus' | 'cloudBackup' | 'trafficSource'
>;

function createFirebaseConnection(
  settings: AppSettings['firebase'],
  secureStore: SecureStore,
): FirebaseConnection {
  if (!settings) return new FirebaseConnection(null);
  return new FirebaseConnection(async () => {
    const { createSecurePersistence, initializeFirebase } =
      await import('../features/auth/firebase-app');
    return initializeFirebase(settings, createSecurePersistence(secureStore));
  });
}

/** Creates the services that use the app's server. Firebase loads on the first request. */
export function createServerServices(
  settings: Pick<AppSettings, 'firebase' | 'campusUrl' | 'trafficUrl'>,
  { network, secureStore }: Pick<AppDependencies, 'network' | 'secureStore'>,
  firebase: FirebaseConnection = createFirebaseConnection(settings.firebase, secureStore),
): ServerServices {
  return {
    auth: createAuthRepository({ firebase, network, secureStore, campusUrl: settings.campusUrl }),
    campus: createCampusRepository({ firebase, network }),
    cloudBackup: createCloudBackupRepository({ firebase, network }),
    trafficSource: createTrafficClient(settings.trafficUrl),
  };
}
