import { MINUTE_MS } from '@hoverbook/core/time';
import {
  Button,
  Callout,
  Card,
  EmptyState,
  IconButton,
  ProgressBar,
  Row,
  Text,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useNow } from '../../platform/useNow';
import { useCampusContent } from './campus.store';
import { campusStrings } from './campus.strings';
import { LiveClassCard } from './components/LiveClassCard';
import { ModuleSection } from './components/ModuleSection';
import { SyncNotice } from './components/SyncNotice';
import { findFirstPendingLesson, listCourseLessons, listLessons } from './course.rules';
import { useOpenCampusPage } from './useCampusActions';
import { useCampusSync } from './useCampusSync';

export function CourseScreen({ route }: ScreenProps<'Course'>): ReactNode {
  const t = useStrings(campusStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const openCampusPage = useOpenCampusPage();
  const nowMs = useNow(MINUTE_MS);
  const { failure, refresh } = useCampusSync();
  const content = useCampusContent();
  const course = content?.courses.find(({ id }) => id === route.params.courseId);
  if (!content || !course) return <MissingRecordScreen title={t('course')} />;

  const lessons = listCourseLessons(content, course.id);
  const pendingLesson = findFirstPendingLesson(lessons);
  const trackedLessons = lessons.filter((lesson) => lesson.completion !== 'none');
  const doneCount = trackedLessons.filter((lesson) => lesson.done).length;

  return (
    <Screen
      title={t('course')}
      onRefresh={refresh}
      actions={
        <IconButton
          icon="open-in-new"
          label={t('openOnCampus')}
          onPress={() => openCampusPage(course.campusUrl)}
        />
      }
      footer={
        pendingLesson && (
          <Button
            label={tCommon('continue')}
            onPress={() => navigation.navigate('Lesson', { lessonId: pendingLesson.id })}
          />
        )
      }
    >
      <SyncNotice failure={failure} />
      {course.hasSyncError && !failure && (
        <Callout
          message={t('courseOutdated')}
          action={{ label: tCommon('tryAgain'), onPress: refresh }}
        />
      )}
      <Card>
        <Text role="heading" variant="heading">
          {course.title}
        </Text>
        {course.progressPct !== null && (
          <>
            <ProgressBar fraction={course.progressPct / 100} label={t('courseProgress')} />
            <Row>
              <Text variant="caption" color="tertiary" fill>
                {trackedLessons.length > 0 &&
                  t('doneCount', { done: doneCount, total: trackedLessons.length })}
              </Text>
              <Text variant="rowTitle">{t('percent', { value: course.progressPct })}</Text>
            </Row>
          </>
        )}
      </Card>
      <LiveClassCard courses={[course]} />
      {course.modules.map((module) => (
        <ModuleSection
          key={module.id}
          module={module}
          lessons={listLessons(content, module.lessonIds)}
          nowMs={nowMs}
        />
      ))}
      {course.modules.length === 0 && (
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t('noLessonsTitle')}
          message={t('noLessonsMessage')}
        />
      )}
    </Screen>
  );
}
