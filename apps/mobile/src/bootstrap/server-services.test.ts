import { createFakeSecureStore } from '../../dev/fakeSecureStore';
import { MemoryKeyValueStore } from '../../test/memory-storage';
import { TOKEN_REF } from '../features/auth/session.schema';
import { createServerServices } from './server-services';

// Every Firebase module imports this package, so loading any of them fails the test.
jest.mock('@firebase/app', () => {
  throw new Error('Firebase was evaluated');
});

const SETTINGS = {
  firebase: { apiKey: 'key', projectId: 'demo-project', appId: 'app' },
  campusUrl: 'https://school.example/moodle',
  trafficUrl: null,
};

function createServices({
  settings = SETTINGS,
  isOnline = true,
  keychain = new MemoryKeyValueStore(),
} = {}) {
  const network = { isOnline: () => isOnline, subscribe: jest.fn() };
  return createServerServices(settings, { network, secureStore: createFakeSecureStore(keychain) });
}

describe('createServerServices', () => {
  it('removes a leftover credential without loading Firebase', async () => {
    const keychain = new MemoryKeyValueStore();
    keychain.set(TOKEN_REF, 'credential');

    await createServices({ keychain }).auth.signOut();

    expect(keychain.getAllKeys()).toEqual([]);
  });

  it('refuses to sign in offline', async () => {
    const { auth } = createServices({ isOnline: false });

    await expect(auth.signIn({ username: 'a', password: 'b' })).rejects.toMatchObject({
      failure: 'offline',
    });
  });

  it('links to the password recovery of the campus', () => {
    expect(createServices().auth.passwordRecoveryUrl).toBe(
      'https://school.example/moodle/login/forgot_password.php',
    );
  });

  it('reports the campus as unavailable without Firebase settings', async () => {
    const { auth, campus } = createServices({ settings: { ...SETTINGS, firebase: null } });

    expect(auth.isConfigured).toBe(false);
    await expect(campus.syncContent()).rejects.toMatchObject({ failure: 'campus-unavailable' });
  });
});
