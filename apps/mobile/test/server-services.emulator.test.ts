/**
 * The export condition selects the builds of Firebase and axios that run on a phone.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { deleteApp, getApps } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { collection, getDocs, getFirestore } from 'firebase/firestore/lite';
import { LOCAL_TOKEN_PREFIX } from '../../functions/dev/local-campus/local-campus';
import { FILE_ACCESS_KEY } from '../../functions/dev/local-campus/web-service';
import { startLocalServers } from '../../functions/dev/local-servers';
import {
  SAMPLE_ACCOUNT,
  SECOND_SAMPLE_ACCOUNT,
} from '../../functions/dev/sample-campus/sample-account';
import { createEmulatorServices } from '../dev/emulator-services';
import { createFakeSecureStore } from '../dev/fakeSecureStore';
import { diskSampleFiles } from './disk-sample-files';
import { MemoryKeyValueStore } from './memory-storage';

let servers;
let keychain;
let services;

function stopApp() {
  return Promise.all(getApps().map(deleteApp));
}

async function restartApp() {
  await stopApp();
  const network = { isOnline: () => true, subscribe: jest.fn() };
  services = createEmulatorServices(
    { network, secureStore: createFakeSecureStore(keychain) },
    { isBrowser: false },
  );
}

async function refreshContent(savedContent = null) {
  await services.campus.syncContent();
  return services.campus.readContent(savedContent);
}

function findLesson(content, lessonId) {
  return content.lessons.find(({ id }) => id === lessonId);
}

beforeEach(async () => {
  servers = await startLocalServers();
  keychain = new MemoryKeyValueStore();
  await restartApp();
});

afterEach(() => servers.close());
afterAll(stopApp);

describe('a pilot who is not signed in', () => {
  it('gets air traffic', async () => {
    const aircraft = await services.trafficSource.fetchAircraft({ lat: 40.5, lon: -3.5 });

    expect(aircraft).toContainEqual(expect.objectContaining({ kind: 'helicopter' }));
  });

  it('stores no credential after a wrong password', async () => {
    await expect(
      services.auth.signIn({ ...SAMPLE_ACCOUNT, password: 'wrong' }),
    ).rejects.toMatchObject({ failure: 'wrong-password' });
    expect(keychain.getAllKeys()).toEqual([]);
  });

  it('goes from a password to a custom token to the courses', async () => {
    await services.auth.signIn(SAMPLE_ACCOUNT);

    expect((await refreshContent()).courses).toMatchObject([
      { title: 'Open category A2', progressPct: 66, hasSyncError: false },
      { title: 'Agricultural spraying', progressPct: 25, hasSyncError: false },
    ]);
  });
});

describe('a signed-in student', () => {
  let session;
  let content;

  beforeEach(async () => {
    session = await services.auth.signIn(SAMPLE_ACCOUNT);
    content = await refreshContent();
  });

  it('has the credential in the secure store under tokenRef', () => {
    expect(keychain.getAllKeys()).toEqual([session.tokenRef]);
  });

  it('stays signed in after a restart', async () => {
    await restartApp();

    expect((await refreshContent()).courses).toHaveLength(2);
  });

  it('keeps the student claim when the ID token is refreshed', async () => {
    const { claims } = await getAuth().currentUser.getIdTokenResult(true);

    expect(claims.student).toBe(true);
  });

  it('can read no document with the campus token or the file access key', async () => {
    await services.campus.fetchVideo('210');

    const snapshots = await Promise.all(
      ['courses', 'lessons', 'certificates'].map((name) =>
        getDocs(collection(getFirestore(), 'users', session.userId, name)),
      ),
    );
    const documents = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
    expect(documents.length).toBeGreaterThan(content.lessons.length);
    expect(JSON.stringify(documents)).not.toMatch(
      new RegExp(`${LOCAL_TOKEN_PREFIX}|${FILE_ACCESS_KEY}`),
    );
  });

  it('unlocks a certificate by completing a lesson', async () => {
    await services.campus.completeLesson('211');

    expect(findLesson(await refreshContent(content), '217').lockReason).toBeNull();
  });

  it('does not download the lessons of an unchanged course again', async () => {
    expect(findLesson(await refreshContent(content), '301')).toBe(findLesson(content, '301'));
  });

  it('completes an interactive video', async () => {
    const { questions } = await services.campus.fetchVideo('210');
    const answers = questions.map(({ id }) => ({ questionId: id, optionIds: ['0'] }));

    await services.campus.submitVideoResult('210', { answers, watchedDurationS: 30 });

    expect(findLesson(await refreshContent(content), '210').done).toBe(true);
  });

  it('downloads a lesson image', async () => {
    const { media } = findLesson(content, '203').content.blocks.find(
      ({ type }) => type === 'image',
    );

    expect(await services.campus.downloadMedia('203', media.id)).toEqual(
      await diskSampleFiles.readBytes('distance-limits.png'),
    );
  });

  it('downloads a certificate', async () => {
    expect(await services.campus.downloadCertificate('216')).toEqual(
      await diskSampleFiles.readBytes('certificate.pdf'),
    );
  });

  it('gets the link of the next live class', async () => {
    expect(await services.campus.fetchJoinUrl(content.courses[0].nextLive.lessonId)).toMatch(
      /\/meeting\/214$/,
    );
  });

  it('keeps the content when the campus token expires', async () => {
    servers.campus.expireTokens();

    await expect(services.campus.syncContent()).rejects.toMatchObject({
      failure: 'session-expired',
    });
    expect(await services.campus.readContent(null)).toEqual(content);
  });

  it('has no credential and no access after signing out', async () => {
    await services.auth.signOut();

    expect(keychain.getAllKeys()).toEqual([]);
    await expect(services.campus.readContent(null)).rejects.toMatchObject({
      failure: 'session-expired',
    });
  });

  it('shares no content with the next student on the phone', async () => {
    await services.auth.signIn(SECOND_SAMPLE_ACCOUNT);

    expect(await services.campus.readContent(null)).toBeNull();
  });
});
