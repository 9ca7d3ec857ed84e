import { FUNCTIONS_REGION } from '@hoverbook/core/callables';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import type { SecureStore } from '../../platform/secure-store';
import { TOKEN_REF } from './session.schema';

export interface FirebaseClients {
  auth: Auth;
  /** The lite SDK: it has no offline queue, and rejects instead of returning an empty result. */
  firestore: Firestore;
  functions: Functions;
}

/** Saves the user under `TOKEN_REF`, so that it can be deleted without loading Firebase. */
export function createSecurePersistence(secureStore: SecureStore): Persistence {
  const mapKey = (key: string): string => (key.startsWith('firebase:authUser:') ? TOKEN_REF : key);
  return getReactNativePersistence({
    getItem: (key) => secureStore.getItem(mapKey(key)),
    setItem: (key, value) => secureStore.setItem(mapKey(key), value),
    removeItem: (key) => secureStore.removeItem(mapKey(key)),
  });
}

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
