import axios from 'axios';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from '../dev/emulator-settings';

/** Returns the Admin SDK on the emulators. Every test starts with no users and no documents. */
export function setUpAdminEnvironment() {
  const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
  const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (!firestoreHost || !authHost) {
    throw new Error('The emulator hosts are not set. Run "npm run test:emulators".');
  }
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  const projectPath = `emulator/v1/projects/${EMULATOR_PROJECT_ID}`;

  beforeEach(() =>
    Promise.all([
      axios.delete(`http://${firestoreHost}/${projectPath}/databases/(default)/documents`),
      axios.delete(`http://${authHost}/${projectPath}/accounts`),
    ]),
  );
  afterAll(() => deleteApp(app));

  return { auth: getAuth(app), firestore: getFirestore(app) };
}
