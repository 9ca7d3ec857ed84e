import { CampusError } from '@hoverbook/core/campus-error';
import { QueryClient } from '@tanstack/react-query';
import {
  SAMPLE_ACCOUNT,
  SECOND_SAMPLE_ACCOUNT,
} from '../../../../functions/dev/sample-campus/sample-account';
import { FakeModes } from '../../../dev/fake-modes';
import { createFakeAuth } from '../../../dev/fakeAuth';
import { createFakeSecureStore } from '../../../dev/fakeSecureStore';
import { createMemoryFileStore } from '../../../dev/memory-file-store';
import {
  createMemoryStorage,
  createTestDatabase,
  MemoryKeyValueStore,
} from '../../../test/memory-storage';
import { sessionValue, TOKEN_REF } from './session.schema';
import { removeOrphanedAccountData, runWithSession, signIn, signOut } from './session.service';

const ALL_CAMPUS_DATA = { storedValue: true, file: true, query: true };
const NO_CAMPUS_DATA = { storedValue: false, file: false, query: false };

let storage;
let keychain;
let context;

function readSessionAfterRestart() {
  return createTestDatabase({ storage }).getValue(sessionValue).get();
}

function getCampusDataPresence() {
  return {
    storedValue: storage.account.getString('courses') !== undefined,
    file: context.files.exists('account/certificate.pdf'),
    query: context.queryClient.getQueryData(['account', 'courses']) !== undefined,
  };
}

function failRequest(failure) {
  return expect(
    runWithSession(context.database, () => Promise.reject(new CampusError(failure))),
  ).rejects.toMatchObject({ failure });
}

beforeEach(() => {
  storage = createMemoryStorage();
  keychain = new MemoryKeyValueStore();
  context = {
    database: createTestDatabase({ storage }),
    auth: createFakeAuth(
      { modes: new FakeModes(), getNowMs: () => 0 },
      createFakeSecureStore(keychain),
    ),
    files: createMemoryFileStore(),
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  };
});

describe('signIn', () => {
  it('stores a session that survives a restart', async () => {
    await signIn(context, SAMPLE_ACCOUNT);

    expect(readSessionAfterRestart()).toMatchObject({
      displayName: 'Demo student',
      isExpired: false,
    });
  });

  it('stores nothing after a wrong password', async () => {
    await expect(signIn(context, { ...SAMPLE_ACCOUNT, password: 'wrong' })).rejects.toThrow(
      'wrong-password',
    );

    expect([storage.account.getAllKeys(), keychain.getAllKeys()]).toEqual([[], []]);
  });

  it('removes the credential if the session cannot be saved', async () => {
    storage.account.remainingWriteCount = 0;

    await expect(signIn(context, SAMPLE_ACCOUNT)).rejects.toThrow('write failure');

    expect(keychain.getAllKeys()).toEqual([]);
  });
});

describe('with a session and campus data', () => {
  beforeEach(async () => {
    await signIn(context, SAMPLE_ACCOUNT);
    storage.account.set('courses', '[]');
    await context.files.write('account/certificate.pdf', 'pdf');
    context.queryClient.setQueryData(['account', 'courses'], []);
  });

  it('removes the session, the credential and the campus data at sign-out', async () => {
    await signOut(context);

    expect([readSessionAfterRestart(), keychain.getAllKeys(), getCampusDataPresence()]).toEqual([
      null,
      [],
      NO_CAMPUS_DATA,
    ]);
  });

  it('keeps flights and their photos at sign-out', async () => {
    storage.records.set('flights/1', '{}');
    await context.files.write('photos/1.jpg', 'jpeg');

    await signOut(context);

    expect([storage.records.getAllKeys(), context.files.exists('photos/1.jpg')]).toEqual([
      ['flights/1'],
      true,
    ]);
  });

  it('removes a credential that outlived a reinstall', async () => {
    await removeOrphanedAccountData({ ...context, database: createTestDatabase() });

    expect(keychain.getAllKeys()).toEqual([]);
  });

  it('keeps the credential at a normal start', async () => {
    await removeOrphanedAccountData(context);

    expect(keychain.getAllKeys()).toEqual([TOKEN_REF]);
  });

  it.each([
    ['session-expired', true],
    ['offline', false],
    ['campus-unavailable', false],
  ])('after the failure %s, sets isExpired to %s', async (failure, isExpired) => {
    await failRequest(failure);

    expect(readSessionAfterRestart().isExpired).toBe(isExpired);
  });

  it('sends no request for an expired session', async () => {
    await failRequest('session-expired');
    const sendRequest = jest.fn();

    await expect(runWithSession(context.database, sendRequest)).rejects.toThrow('session-expired');
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it.each([
    ['keeps the data for the same student', SAMPLE_ACCOUNT, ALL_CAMPUS_DATA],
    ['removes the data for another student', SECOND_SAMPLE_ACCOUNT, NO_CAMPUS_DATA],
  ])('%s after the session expired', async (_name, account, expectedData) => {
    await failRequest('session-expired');

    await signIn(context, account);

    expect(getCampusDataPresence()).toEqual(expectedData);
  });

  it('rejects a result that arrives after sign-out', async () => {
    await expect(runWithSession(context.database, () => signOut(context))).rejects.toThrow(
      'ended during the request',
    );
  });
});
