import { assertFails } from '@firebase/rules-unit-testing';
import { type Caller, OWNER_ID, setUpRulesEnvironment } from './rules-environment';

const { getFirestore, seedDocument } = setUpRulesEnvironment();

const USER_PATH = `users/${OWNER_ID}`;
const CAMPUS_COLLECTION_PATHS = ['courses', 'lessons', 'certificates'].map(
  (name) => `${USER_PATH}/${name}`,
);
const OTHER_CALLERS: Caller[] = ['another student', 'a signed-out user'];
const ALL_CALLERS: Caller[] = ['the owner', ...OTHER_CALLERS];

describe.each([USER_PATH, ...CAMPUS_COLLECTION_PATHS.map((path) => `${path}/1`)])('%s', (path) => {
  beforeEach(() => seedDocument(path, { title: 'Stored' }));

  it('can be read by the owner', async () => {
    const snapshot = await getFirestore('the owner').doc(path).get();

    expect(snapshot.data()).toEqual({ title: 'Stored' });
  });

  it.each(OTHER_CALLERS)('cannot be read by %s', (caller) =>
    assertFails(getFirestore(caller).doc(path).get()),
  );

  it.each(ALL_CALLERS)('cannot be written by %s', (caller) =>
    assertFails(getFirestore(caller).doc(path).set({ title: 'Changed' })),
  );

  it('cannot be deleted by the owner', () =>
    assertFails(getFirestore('the owner').doc(path).delete()));
});

describe.each(CAMPUS_COLLECTION_PATHS)('%s', (path) => {
  it('can be listed by the owner', async () => {
    await seedDocument(`${path}/1`, { title: 'Stored' });

    const snapshot = await getFirestore('the owner').collection(path).get();

    expect(snapshot.size).toBe(1);
  });

  it.each(OTHER_CALLERS)('cannot be listed by %s', (caller) =>
    assertFails(getFirestore(caller).collection(path).get()),
  );
});

describe('a student', () => {
  it.each([
    ['role', USER_PATH, { role: 'teacher' }],
    ['entitlements', USER_PATH, { entitlements: ['everything'] }],
    ['course progress', `${USER_PATH}/courses/1`, { progressPct: 100 }],
    ['lesson completion', `${USER_PATH}/lessons/1`, { done: true }],
  ])('cannot update their own %s', async (_name, path, changes) => {
    await seedDocument(path, { title: 'Stored' });

    await assertFails(getFirestore('the owner').doc(path).update(changes));
  });

  it('cannot create their own profile', () =>
    assertFails(getFirestore('the owner').doc(USER_PATH).set({ role: 'student' })));

  it('cannot create their own certificate', () =>
    assertFails(getFirestore('the owner').doc(`${USER_PATH}/certificates/1`).set({ title: 'A2' })));

  it('cannot list the users', () =>
    assertFails(getFirestore('the owner').collection('users').get()));

  it('cannot query the certificates of all users', () =>
    assertFails(getFirestore('the owner').collectionGroup('certificates').get()));
});

describe.each([
  `campusTokens/${OWNER_ID}`,
  'signInAttempts/1',
  'unknown/1',
  `${USER_PATH}/unknown/1`,
])('%s', (path) => {
  it.each(ALL_CALLERS)('cannot be read by %s', (caller) =>
    assertFails(getFirestore(caller).doc(path).get()),
  );

  it.each(ALL_CALLERS)('cannot be written by %s', (caller) =>
    assertFails(getFirestore(caller).doc(path).set({ count: 0 })),
  );
});
