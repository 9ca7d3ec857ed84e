import { CampusError } from '@hoverbook/core/campus-error';
import { warn } from 'firebase-functions/logger';
import { defineCallable } from './callable';
import * as deployedFunctions from './index';

jest.mock('firebase-functions/logger');

const CREDENTIALS = { username: 'student', password: 'secret' };

function runFailingSignIn(error) {
  return defineCallable('signIn', () => Promise.reject(error)).run({ data: CREDENTIALS });
}

describe('defineCallable', () => {
  it.each([
    ['signIn', { username: ' ', password: 'secret' }],
    ['signIn', { username: 'student', password: 'a'.repeat(257) }],
    ['completeLesson', { lessonId: '../../campusTokens/campus-1' }],
    ['fetchMediaUrl', { lessonId: '1', mediaId: 'https://other.example/a.png' }],
    ['submitVideoResult', { lessonId: '1', result: { answers: [], watchedDurationS: -1 } }],
    ['downloadCertificate', null],
  ])('rejects invalid input to %s', async (name, data) => {
    await expect(defineCallable(name, jest.fn()).run({ data })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  it('sends the type of a failure to the caller', async () => {
    await expect(runFailingSignIn(new CampusError('too-many-attempts'))).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { failure: 'too-many-attempts' },
    });
  });

  it('logs an unexpected error without the request that it holds', async () => {
    const error = Object.assign(new Error('Socket closed'), { request: CREDENTIALS });

    await expect(runFailingSignIn(error)).rejects.toMatchObject({ message: 'campus-unavailable' });
    expect(warn).toHaveBeenLastCalledWith('signIn failed: Error: Socket closed');
  });
});

describe('the deployed functions', () => {
  it.each(Object.entries(deployedFunctions))(
    'cap the instances of %s',
    (_name, deployedFunction) => {
      expect(deployedFunction.__endpoint.maxInstances).toBeLessThanOrEqual(5);
    },
  );

  it.each([
    ['a signed-out caller', undefined],
    ['a user without the student claim', { uid: 'campus-1', token: {} }],
  ])('refuse campus access to %s', async (_name, auth) => {
    await expect(deployedFunctions.syncContent.run({ data: null, auth })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
