import { getCampusFailure } from '@hoverbook/core/campus-error';
import { LOCAL_TOKEN_PREFIX } from '../../dev/local-campus/local-campus';
import { setUpAdminEnvironment } from '../../test/admin-environment';
import { CREDENTIALS, NOW_MS, setUpTestCampus } from '../../test/test-campus';
import { signInStudent } from './sign-in.service';

const { auth, firestore } = setUpAdminEnvironment();
const campus = setUpTestCampus();

const WRONG_CREDENTIALS = { ...CREDENTIALS, password: 'wrong' };

function signIn(credentials = CREDENTIALS, overrides = {}) {
  const { site } = campus.context.moodle;
  const context = {
    auth,
    firestore,
    site,
    emailDomain: 'students.example.com',
    callerAddress: '192.0.2.1',
    nowMs: NOW_MS,
  };
  return signInStudent({ ...context, ...overrides }, credentials);
}

function attemptSignIn(credentials = CREDENTIALS, overrides = {}) {
  return signIn(credentials, overrides).then(() => 'signed-in', getCampusFailure);
}

async function repeatAttempt(count, credentials) {
  for (let index = 0; index < count; index += 1) await attemptSignIn(credentials);
}

describe('signInStudent', () => {
  it('derives the account from the campus profile, not from the typed name', async () => {
    const { student } = await signIn({ ...CREDENTIALS, username: 'DEMO' });

    expect(await auth.getUser(student.userId)).toMatchObject({
      uid: 'campus-7',
      email: 'demo@students.example.com',
      displayName: 'Demo student',
    });
  });

  it('issues a token with the student claim and no other', async () => {
    const { customToken } = await signIn();

    const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
    expect(payload.claims).toEqual({ student: true });
  });

  it('keeps the campus token out of the response and the profile', async () => {
    const response = await signIn();

    const profile = (await firestore.doc('users/campus-7').get()).data();
    expect(profile.role).toBe('student');
    expect(JSON.stringify([response, profile])).not.toContain(LOCAL_TOKEN_PREFIX);
  });

  it('creates no account for a wrong password', async () => {
    expect(await attemptSignIn(WRONG_CREDENTIALS)).toBe('wrong-password');
    expect((await auth.listUsers()).users).toEqual([]);
  });

  it('gives a reassigned username its own account', async () => {
    await auth.createUser({ uid: 'campus-1', email: 'demo@students.example.com' });

    await signIn();

    expect((await auth.getUserByEmail('demo@students.example.com')).uid).toBe('campus-7');
  });

  it('refuses a disabled account', async () => {
    await auth.createUser({ uid: 'campus-7', disabled: true });

    expect(await attemptSignIn()).toBe('account-needs-action');
  });
});

describe('sign-in throttling', () => {
  it('refuses any spelling of a username after five wrong passwords', async () => {
    await repeatAttempt(5, WRONG_CREDENTIALS);

    expect(await attemptSignIn({ ...CREDENTIALS, username: 'De!mo' })).toBe('too-many-attempts');
    expect(campus.requests).toHaveLength(5);
  });

  it('ends after 15 minutes', async () => {
    await repeatAttempt(5, WRONG_CREDENTIALS);

    expect(await attemptSignIn(CREDENTIALS, { nowMs: NOW_MS + 900_000 })).toBe('signed-in');
  });

  it('does not let one caller lock out the student', async () => {
    await repeatAttempt(5, WRONG_CREDENTIALS);

    expect(await attemptSignIn(CREDENTIALS, { callerAddress: '192.0.2.2' })).toBe('signed-in');
  });

  it('refuses a username after 20 wrong passwords from different addresses', async () => {
    for (let index = 0; index < 20; index += 1) {
      await attemptSignIn(WRONG_CREDENTIALS, { callerAddress: `198.51.100.${index}` });
    }

    expect(await attemptSignIn()).toBe('too-many-attempts');
  });

  it('counts concurrent attempts', async () => {
    await repeatAttempt(4, WRONG_CREDENTIALS);

    const results = await Promise.all([
      attemptSignIn(WRONG_CREDENTIALS),
      attemptSignIn(WRONG_CREDENTIALS),
    ]);

    expect(results.sort()).toEqual(['too-many-attempts', 'wrong-password']);
  });

  it('does not count successful attempts', async () => {
    await repeatAttempt(5, CREDENTIALS);

    expect(await attemptSignIn()).toBe('signed-in');
  });

  it('does not count attempts during an outage', async () => {
    campus.override = () => ({ status: 503 });
    await repeatAttempt(5, CREDENTIALS);
    campus.override = undefined;

    expect(await attemptSignIn()).toBe('signed-in');
  });
});
