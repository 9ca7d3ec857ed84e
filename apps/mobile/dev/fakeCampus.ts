import type { CampusService } from '@hoverbook/core/campus';
import { CampusError } from '@hoverbook/core/campus-error';
import { findLessonMedia, type Lesson } from '@hoverbook/core/course';
import { createPlainVideo } from '@hoverbook/core/lesson-video';
import { toIsoInstant } from '@hoverbook/core/time';
import { findSampleLesson, SampleCampus } from '../../functions/dev/sample-campus/sample-campus';
import {
  findSampleFileName,
  type SampleFileName,
} from '../../functions/dev/sample-campus/sample-course';
import { simulateCampusCall } from './fake-campus-call';
import type { FakeEnvironment } from './fake-modes';

export interface SampleFileSource {
  getUrl: (fileName: SampleFileName) => Promise<string>;
  readBytes: (fileName: SampleFileName) => Promise<Uint8Array>;
}

export function createFakeCampus(
  { modes, getNowMs }: FakeEnvironment,
  sampleFiles: SampleFileSource,
): CampusService {
  const sampleCampus = new SampleCampus(getNowMs());
  let syncedAt: string | null = null;

  async function requestLesson(lessonId: string): Promise<Lesson> {
    await simulateCampusCall(modes, 'campus');
    const lesson = sampleCampus.getContent().lessons.find(({ id }) => id === lessonId);
    if (lesson?.lockReason !== null) throw new CampusError('not-available');
    return lesson;
  }

  function getFileName(lesson: Lesson, mediaId: string): SampleFileName {
    const media = findLessonMedia(lesson.content, mediaId);
    const fileName = media && findSampleFileName(media.sourceUrl);
    if (!fileName) throw new CampusError('not-available');
    return fileName;
  }

  async function completeLesson(lessonId: string): Promise<void> {
    await requestLesson(lessonId);
    sampleCampus.completeLesson(lessonId);
  }

  return {
    async syncContent() {
      await simulateCampusCall(modes, 'campus');
      syncedAt = toIsoInstant(getNowMs());
    },

    async readContent(savedContent) {
      if (modes.getMode('campus') === 'offline') throw new CampusError('offline');
      // The fake lives in memory, so it recovers the progress made before a reload.
      for (const lesson of savedContent?.lessons ?? []) {
        if (lesson.done) sampleCampus.completeLesson(lesson.id);
      }
      return syncedAt === null ? savedContent : { syncedAt, ...sampleCampus.getContent() };
    },

    completeLesson,
    submitVideoResult: completeLesson,

    async fetchVideo(lessonId) {
      const lesson = await requestLesson(lessonId);
      if (lesson.content.kind === 'video') {
        const fileName = getFileName(lesson, lesson.content.media.id);
        return createPlainVideo(await sampleFiles.getUrl(fileName));
      }
      const video = findSampleLesson(lessonId)?.video;
      if (!video) return { status: 'campus-only', reason: 'external-player' };
      const { fileName, questions, captions } = video;
      return { ...createPlainVideo(await sampleFiles.getUrl(fileName)), questions, captions };
    },

    fetchMediaUrl: async (lessonId, mediaId) =>
      sampleFiles.getUrl(getFileName(await requestLesson(lessonId), mediaId)),

    downloadMedia: async (lessonId, mediaId) =>
      sampleFiles.readBytes(getFileName(await requestLesson(lessonId), mediaId)),

    async fetchJoinUrl(lessonId) {
      await requestLesson(lessonId);
      if (!sampleCampus.isClassOpen(lessonId, getNowMs())) throw new CampusError('class-not-open');
      return `https://meet.example.com/class-${lessonId}`;
    },

    async downloadCertificate(certificateId) {
      await requestLesson(certificateId);
      sampleCampus.issueCertificate(certificateId, getNowMs());
      return sampleFiles.readBytes('certificate.pdf');
    },
  };
}
