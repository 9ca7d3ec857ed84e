import { EmptyState } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useCampusContent, useLesson } from './campus.store';
import { campusStrings } from './campus.strings';
import { ActivityLesson } from './components/ActivityLesson';
import { ArticleLesson } from './components/ArticleLesson';
import { CertificateView } from './components/CertificateView';
import { isLessonLocked } from './course.rules';
import { useCampusSync } from './useCampusSync';
import { VideoLesson } from './video/VideoLesson';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const t = useStrings(campusStrings);
  const lesson = useLesson(route.params.lessonId);
  const course = useCampusContent()?.courses.find(({ id }) => id === lesson?.courseId);
  useCampusSync();

  if (!lesson || !course) return <MissingRecordScreen title={t('lesson')} />;
  const { id, title, content } = lesson;
  if (isLessonLocked(lesson)) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock-outline"
          title={t('locked')}
          message={lesson.lockReason || t('lockedMessage')}
        />
      </Screen>
    );
  }
  if (lesson.type === 'video') return <VideoLesson lesson={lesson} />;
  if (content.kind === 'certificate')
    return <CertificateView id={id} title={title} campusUrl={lesson.campusUrl} />;
  if ('blocks' in content)
    return <ArticleLesson courseTitle={course.title} lesson={lesson} blocks={content.blocks} />;
  return <ActivityLesson courseTitle={course.title} lesson={lesson} />;
}
