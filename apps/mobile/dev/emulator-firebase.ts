import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_PROJECT_ID, EMULATORS } from '../../functions/dev/emulator-settings';
import {
  createSecurePersistence,
  type FirebaseClients,
  initializeFirebase,
} from '../src/features/auth/firebase-app';
import type { SecureStore } from '../src/platform/secure-store';

/** Firebase's browser build has no React Native persistence, so the preview uses its own. */
export function initializeEmulatedFirebase(
  secureStore: SecureStore,
  isBrowser: boolean,
): FirebaseClients {
  const clients = initializeFirebase(
    { apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID },
    isBrowser ? browserLocalPersistence : createSecurePersistence(secureStore),
  );
  const { auth, firestore, functions } = EMULATORS;
  connectAuthEmulator(clients.auth, `http://${auth.host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, firestore.host, firestore.port);
  connectFunctionsEmulator(clients.functions, functions.host, functions.port);
  return clients;
}
