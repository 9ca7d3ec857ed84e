import { CampusError } from '@hoverbook/core/campus-error';
import type { FirebaseClients } from './firebase-app';

type FirebaseInitializer = () => Promise<FirebaseClients>;

/**
 * The one Firebase app, initialized on first use. Adapters load the SDK with `import()`, so a pilot
 * with no account never evaluates it.
 */
export class FirebaseConnection {
  private clients: Promise<FirebaseClients> | undefined;

  /** `initialize` is `null` in a build without Firebase settings. */
  constructor(private readonly initialize: FirebaseInitializer | null) {}

  get isConfigured(): boolean {
    return this.initialize !== null;
  }

  get isInitialized(): boolean {
    return this.clients !== undefined;
  }

  async getClients(): Promise<FirebaseClients> {
    if (!this.initialize) {
      throw new CampusError('campus-unavailable', 'The Firebase settings are missing');
    }
    this.clients ??= this.initialize();
    return this.clients;
  }

  /** Restores the saved credential. Rejects with `session-expired` if there is none. */
  async getSignedInClients(): Promise<FirebaseClients & { userId: string }> {
    const clients = await this.getClients();
    await clients.auth.authStateReady();
    const user = clients.auth.currentUser;
    if (!user) throw new CampusError('session-expired', 'No Firebase user is signed in');
    // The Functions SDK hides a failed token refresh and sends the request unauthenticated.
    await user.getIdToken();
    return { ...clients, userId: user.uid };
  }
}
