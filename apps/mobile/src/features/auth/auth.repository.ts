import type { AuthService } from '@hoverbook/core/auth';
import type { NetworkStatus } from '../../platform/network-status';
import type { SecureStore } from '../../platform/secure-store';
import type { FirebaseConnection } from './firebase-connection';
import { callFunction, runCampusRequest } from './firebase-request';
import { TOKEN_REF } from './session.schema';

interface AuthRepositoryOptions {
  firebase: FirebaseConnection;
  network: NetworkStatus;
  secureStore: SecureStore;
  campusUrl: string | null;
}

export function createAuthRepository({
  firebase,
  network,
  secureStore,
  campusUrl,
}: AuthRepositoryOptions): AuthService {
  return {
    isConfigured: firebase.isConfigured,
    campusUrl,
    passwordRecoveryUrl: campusUrl && `${campusUrl.replace(/\/+$/, '')}/login/forgot_password.php`,

    signIn: (credentials) =>
      runCampusRequest(network, async () => {
        const { auth, functions } = await firebase.getClients();
        const { customToken, student } = await callFunction(functions, 'signIn', credentials);
        const { signInWithCustomToken } = await import('firebase/auth');
        await signInWithCustomToken(auth, customToken);
        return { ...student, tokenRef: TOKEN_REF };
      }),

    async signOut() {
      if (firebase.isInitialized) {
        const { auth } = await firebase.getClients();
        await auth.signOut();
      }
      await secureStore.removeItem(TOKEN_REF);
    },
  };
}
