import type { Course, Lesson } from '@hoverbook/core/course';
import { normalizeSearchText } from '@hoverbook/core/text';
import { Card, Icon, IconTile, ProgressBar, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { campusStrings } from '../campus.strings';
import { findFirstPendingLesson } from '../course.rules';

const AGRICULTURE_PATTERN = /agr[io]|spray|fumig|fitosanit/;

export function CourseCard({ course, lessons }: { course: Course; lessons: Lesson[] }): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const { title, progressPct } = course;
  const isAgricultural = AGRICULTURE_PATTERN.test(normalizeSearchText(title));
  const progressText = progressPct === null ? null : t('percent', { value: progressPct });

  function describeNextStep(): string {
    const pendingLesson = findFirstPendingLesson(lessons);
    if (pendingLesson) return t('continueLesson', { title: pendingLesson.title });
    if (course.hasSyncError) return t('courseOutdated');
    return progressPct === 100 ? t('courseCompleted') : t('lessonCount', { count: lessons.length });
  }

  const subtitle = describeNextStep();
  return (
    <Card
      aria-label={[title, subtitle, progressText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Course', { courseId: course.id })}
    >
      <Row gap="md">
        <IconTile
          icon={isAgricultural ? 'sprout' : 'quadcopter'}
          tone={isAgricultural ? 'success' : 'brand'}
        />
        <Stack gap="xxs" fill>
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" color="tertiary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Stack>
        {progressText ? (
          <Text variant="rowTitle">{progressText}</Text>
        ) : (
          <Icon name="chevron-right" color="tertiary" />
        )}
      </Row>
      {progressPct !== null && (
        <ProgressBar
          fraction={progressPct / 100}
          label={t('courseProgress')}
          tone={progressPct === 100 ? 'success' : 'brand'}
        />
      )}
    </Card>
  );
}
