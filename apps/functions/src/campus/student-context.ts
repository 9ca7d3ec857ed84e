import { CampusError, getCampusFailure } from '@hoverbook/core/campus-error';
import { logFailure } from '../log-failure';
import type { MoodleClient } from '../moodle/moodle.client';
import type { StoredLesson, StudentStore } from './student-store';

export interface StudentContext {
  moodle: MoodleClient;
  store: StudentStore;
  campusUserId: number;
  nowMs: number;
}

export async function getUnlockedLesson(
  { store }: StudentContext,
  lessonId: string,
): Promise<StoredLesson> {
  const lesson = await store.findLesson(lessonId);
  if (lesson?.lockReason !== null) {
    throw new CampusError('not-available', `Lesson ${lessonId} is unknown or locked`);
  }
  return lesson;
}

/** Logs a failure of `operation` and returns the fallback. An expired session still rejects. */
export async function recoverFromFailure<T>(
  operationName: string,
  operation: Promise<T>,
  getFallback: () => Promise<T> | T,
): Promise<T> {
  try {
    return await operation;
  } catch (error) {
    if (getCampusFailure(error) === 'session-expired') throw error;
    logFailure(operationName, error);
    return getFallback();
  }
}
