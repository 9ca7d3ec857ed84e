import { getCampusFailure } from '@hoverbook/core/campus-error';
import { runCampusRequest } from './firebase-request';

const ONLINE_NETWORK = { isOnline: () => true };

afterEach(() => jest.useRealTimers());

describe('runCampusRequest', () => {
  it.each([
    [
      { code: 'functions/unauthenticated', details: { failure: 'wrong-password' } },
      'wrong-password',
    ],
    [{ code: 'functions/unavailable', details: { failure: 'added-later' } }, 'campus-unavailable'],
    [{ code: 'functions/internal' }, 'campus-unavailable'],
    [{ code: 'auth/network-request-failed' }, 'offline'],
    [{ code: 'auth/user-token-expired' }, 'session-expired'],
  ])('reports %j as %s', async (error, failure) => {
    await expect(
      runCampusRequest(ONLINE_NETWORK, () => Promise.reject(error)),
    ).rejects.toMatchObject({ failure });
  });

  it('reports a connection that drops during the request as offline', async () => {
    const network = { isOnline: jest.fn(() => false).mockReturnValueOnce(true) };

    await expect(
      runCampusRequest(network, () => Promise.reject({ code: 'functions/internal' })),
    ).rejects.toMatchObject({ failure: 'offline' });
  });

  it('times out a request that never settles', async () => {
    jest.useFakeTimers();
    const failure = runCampusRequest(ONLINE_NETWORK, () => new Promise(() => undefined)).catch(
      getCampusFailure,
    );

    jest.advanceTimersByTime(70_000);

    expect(await failure).toBe('campus-unavailable');
  });
});
