import type { CallableInput, CallableName, CallableOutput } from '@hoverbook/core/callables';
import { CampusError } from '@hoverbook/core/campus-error';
import { getFirestore } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { defineCallable } from '../callable';
import { createCampusSite } from '../campus-site';
import { MoodleClient } from '../moodle/moodle.client';
import { readCampusToken } from '../sign-in/campus-token.repository';
import type { StudentContext } from './student-context';
import { StudentRepository } from './student.repository';

/** Defines a callable that requires the `student` claim and acts only for the caller. */
export function defineStudentCallable<Name extends CallableName>(
  name: Name,
  handleRequest: (
    context: StudentContext,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>,
): HttpsFunction {
  return defineCallable(name, async (input, { auth }) => {
    if (auth?.token.student !== true) throw new CampusError('session-expired');
    const firestore = getFirestore();
    const { token, campusUserId } = await readCampusToken(firestore, auth.uid);
    const moodle = new MoodleClient(createCampusSite(), token);
    const store = new StudentRepository(firestore, auth.uid);
    return handleRequest({ moodle, store, campusUserId, nowMs: Date.now() }, input);
  });
}
