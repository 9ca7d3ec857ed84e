import type { Lesson, LessonContent } from '@hoverbook/core/course';
import type { LessonBlock, Media } from '@hoverbook/core/lesson-block';
import type { PlayableVideo } from '@hoverbook/core/lesson-video';

export const SAMPLE_CAMPUS_URL = 'https://campus.example.com';

export const MIME_TYPE_BY_SAMPLE_FILE = {
  'briefing-sheet.pdf': 'application/pdf',
  'certificate.pdf': 'application/pdf',
  'distance-limits.png': 'image/png',
  'wind-and-turbulence.mp4': 'video/mp4',
};

export type SampleFileName = keyof typeof MIME_TYPE_BY_SAMPLE_FILE;

export interface SampleVideo extends Pick<PlayableVideo, 'questions' | 'captions'> {
  fileName: SampleFileName;
}

export interface SampleLesson {
  id: string;
  title: string;
  content: LessonContent;
  /** Defaults to `automatic`. */
  completion?: Lesson['completion'];
  done?: boolean;
  dueInDays?: number;
  subsectionTitle?: string;
  /** The lesson is locked until the lesson with this id is done. */
  requiredLessonId?: string;
  /** An interactive video without it is hosted on YouTube. */
  video?: SampleVideo;
  issuedDaysAgo?: number;
  startsInMin?: number;
}

export interface SampleCourse {
  id: string;
  title: string;
  modules: { id: string; title: string; lessons: SampleLesson[] }[];
}

export function createSampleMedia(fileName: SampleFileName): Media {
  return {
    id: fileName.replace('.', '-'),
    sourceUrl: `${SAMPLE_CAMPUS_URL}/webservice/pluginfile.php/1/course/files/${fileName}`,
  };
}

export function findSampleFileName(url: string): SampleFileName | undefined {
  const fileNames = Object.keys(MIME_TYPE_BY_SAMPLE_FILE) as SampleFileName[];
  return fileNames.find((fileName) => url.endsWith(`/${fileName}`));
}

export function createArticle(...blocks: LessonBlock[]): LessonContent {
  return { kind: 'article', blocks };
}

export function createHeading(text: string, level: 1 | 2 = 1): LessonBlock {
  return { type: 'heading', level, spans: [{ text }] };
}

export function createParagraph(text: string): LessonBlock {
  return { type: 'paragraph', spans: [{ text }] };
}

export function createList(style: 'bulleted' | 'numbered', texts: string[]): LessonBlock[] {
  return texts.map((text, index) => ({
    type: 'list-item',
    depth: 0,
    ordinal: style === 'numbered' ? index + 1 : null,
    spans: [{ text }],
  }));
}

/** The first row is the header. */
export function createTable(rows: string[][]): LessonBlock {
  return {
    type: 'table',
    rows: rows.map((texts, rowIndex) => ({
      cells: texts.map((text) => ({ isHeader: rowIndex === 0, spans: [{ text }] })),
    })),
  };
}
