import { FUNCTIONS_REGION } from '@hoverbook/core/callables';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineCallable } from './callable';
import { getCallerAddress } from './caller-address';
import { downloadCertificatePdf } from './campus/certificate.service';
import { completeStudentLesson, createLessonMediaUrl } from './campus/lesson.service';
import { fetchLiveClassUrl } from './campus/live-class.service';
import { defineStudentCallable } from './campus/student-callable';
import { syncCourses } from './campus/sync.service';
import { fetchLessonVideo, submitLessonVideoResult } from './campus/video/video.service';
import { createCampusSite } from './campus-site';
import { campusEmailDomain, trafficContact, trafficFeedUrl } from './settings';
import { signInStudent } from './sign-in/sign-in.service';
import { createTrafficHandler } from './traffic/traffic.handler';

initializeApp();
setGlobalOptions({
  region: FUNCTIONS_REGION,
  maxInstances: 5,
  concurrency: 20,
  memory: '512MiB',
  timeoutSeconds: 60,
});

/** One instance, so that its cache, backoff and limits apply to all callers of the shared feed. */
export const fetchTraffic = onRequest(
  { maxInstances: 1, concurrency: 1000, timeoutSeconds: 10, invoker: 'public' },
  createTrafficHandler(
    () => ({ urlTemplate: trafficFeedUrl.value(), contact: trafficContact.value() }),
    Date.now,
  ),
);

export const signIn = defineCallable('signIn', (credentials, request) =>
  signInStudent(
    {
      auth: getAuth(),
      firestore: getFirestore(),
      site: createCampusSite(),
      emailDomain: campusEmailDomain.value(),
      callerAddress: getCallerAddress(request.rawRequest),
      nowMs: Date.now(),
    },
    credentials,
  ),
);

export const syncContent = defineStudentCallable('syncContent', syncCourses);

export const completeLesson = defineStudentCallable('completeLesson', (context, { lessonId }) =>
  completeStudentLesson(context, lessonId),
);

export const fetchVideo = defineStudentCallable('fetchVideo', (context, { lessonId }) =>
  fetchLessonVideo(context, lessonId),
);

export const submitVideoResult = defineStudentCallable(
  'submitVideoResult',
  (context, { lessonId, result }) => submitLessonVideoResult(context, lessonId, result),
);

export const fetchMediaUrl = defineStudentCallable(
  'fetchMediaUrl',
  (context, { lessonId, mediaId }) => createLessonMediaUrl(context, lessonId, mediaId),
);

export const fetchJoinUrl = defineStudentCallable('fetchJoinUrl', (context, { lessonId }) =>
  fetchLiveClassUrl(context, lessonId),
);

export const downloadCertificate = defineStudentCallable(
  'downloadCertificate',
  async (context, { certificateId }) => {
    const pdf = await downloadCertificatePdf(context, certificateId);
    return { pdfBase64: pdf.toString('base64') };
  },
);
