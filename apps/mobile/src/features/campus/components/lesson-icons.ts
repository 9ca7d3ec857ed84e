import type { LessonContent } from '@hoverbook/core/course';
import type { IconName } from '@hoverbook/ui';

export const ICON_BY_CONTENT_KIND: Record<LessonContent['kind'], IconName> = {
  article: 'book-open-page-variant-outline',
  note: 'note-text-outline',
  file: 'file-document-outline',
  link: 'link-variant',
  video: 'play-circle-outline',
  'interactive-video': 'play-circle-outline',
  assignment: 'calendar-clock',
  quiz: 'format-list-checks',
  'live-class': 'video-outline',
  certificate: 'certificate-outline',
  'campus-page': 'open-in-new',
};
