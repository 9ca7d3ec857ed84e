import type { CampusContent } from '@hoverbook/core/course';
import { MINUTE_MS } from '@hoverbook/core/time';
import { EmptyState, ListCard, ListRow, SectionHeader } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNow } from '../../../platform/useNow';
import { campusStrings } from '../campus.strings';
import { listCourseLessons, listDueLessons } from '../course.rules';
import { CourseCard } from './CourseCard';
import { LessonRow } from './LessonRow';
import { LiveClassCard } from './LiveClassCard';
import { useWebsiteAction } from './useWebsiteAction';

const MAX_DUE_LESSON_COUNT = 5;

export function CourseOverview({ content }: { content: CampusContent }): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const websiteAction = useWebsiteAction();
  const nowMs = useNow(MINUTE_MS);
  const { courses, lessons, certificates } = content;

  return (
    <>
      <LiveClassCard courses={courses} />
      {courses.length > 0 ? (
        <SectionHeader title={t('myCourses')} />
      ) : (
        <EmptyState
          icon="school-outline"
          title={t('noCoursesTitle')}
          message={t('noCoursesMessage')}
          action={websiteAction}
        />
      )}
      {courses.map((course) => (
        <CourseCard
          key={course.id}
          course={course}
          lessons={listCourseLessons(content, course.id)}
        />
      ))}
      <ListCard>
        {listDueLessons(lessons)
          .slice(0, MAX_DUE_LESSON_COUNT)
          .map((lesson) => (
            <LessonRow key={lesson.id} lesson={lesson} nowMs={nowMs} />
          ))}
        <ListRow
          icon="certificate"
          tone="neutral"
          title={t('certificates')}
          subtitle={
            certificates.length > 0
              ? t('earnedCount', { count: certificates.length })
              : t('noCertificatesTitle')
          }
          onPress={() => navigation.navigate('Certificates')}
        />
      </ListCard>
    </>
  );
}
