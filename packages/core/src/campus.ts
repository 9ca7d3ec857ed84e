import type { CampusContent } from './course';
import type { LessonVideo, VideoResult } from './lesson-video';

/** The signed-in student's campus. Every method rejects with a `CampusError`. */
export interface CampusService {
  /** Makes the server fetch the student's courses from the campus. A failure erases nothing. */
  syncContent(): Promise<void>;
  /**
   * Returns the server's copy, or `null` before the first sync. It works while the campus is down.
   * The lessons of a course that is unchanged since `savedContent` are not downloaded again.
   */
  readContent(savedContent: CampusContent | null): Promise<CampusContent | null>;
  /** Reports that the student finished the lesson. It is idempotent. Sync to see the effect. */
  completeLesson(lessonId: string): Promise<void>;
  fetchVideo(lessonId: string): Promise<LessonVideo>;
  /**
   * Reports a watched video with an answer to each of its questions, and completes the lesson.
   * Each call creates a graded attempt, so it must not be retried automatically.
   */
  submitVideoResult(lessonId: string, result: VideoResult): Promise<void>;
  /** The URL can hold the student's file access key: never store or log it. */
  fetchMediaUrl(lessonId: string, mediaId: string): Promise<string>;
  downloadMedia(lessonId: string, mediaId: string): Promise<Uint8Array>;
  /** Call it only on a tap: it can create the meeting and record attendance. */
  fetchJoinUrl(lessonId: string): Promise<string>;
  /** Returns the PDF. Call it only on a tap: the first download issues the certificate. */
  downloadCertificate(certificateId: string): Promise<Uint8Array>;
}
