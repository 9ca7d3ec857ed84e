import type { Lesson, LessonContent } from '@hoverbook/core/course';
import { DAY_MS, toLocalDate } from '@hoverbook/core/time';
import { Badge, Icon, type IconName, ListRow, Row, Text, type Tone } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { campusStrings } from '../campus.strings';
import { isLessonLocked, isLessonPending } from '../course.rules';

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

function useDueBadge(lesson: Lesson, nowMs: number): { label: string; tone: Tone } | null {
  const t = useStrings(campusStrings);
  const { formatDate, language } = useFormatter();
  const { dueAt } = lesson;
  if (dueAt === null || !isLessonPending(lesson)) return null;
  if (Date.parse(dueAt) < nowMs) return { label: t('overdue'), tone: 'danger' };

  const timeZone = getDeviceTimeZone();
  const dayCount =
    (Date.parse(toLocalDate(dueAt, timeZone)) - Date.parse(toLocalDate(nowMs, timeZone))) / DAY_MS;
  if (dayCount <= 1)
    return { label: t(dayCount === 0 ? 'dueToday' : 'dueTomorrow'), tone: 'warning' };
  const isThisWeek = dayCount < 7;
  const dateText = formatDate(dueAt, timeZone, isThisWeek ? 'weekday' : 'dayMonth');
  // Spanish does not capitalize a weekday inside a sentence.
  const day = language === 'es' ? dateText.toLowerCase() : dateText;
  return { label: t('dueOn', { day }), tone: isThisWeek ? 'warning' : 'neutral' };
}

export function LessonRow({ lesson, nowMs }: { lesson: Lesson; nowMs: number }): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const dueBadge = useDueBadge(lesson, nowMs);
  const { title, content, done } = lesson;

  if (isLessonLocked(lesson)) {
    return (
      <ListRow
        icon="lock-outline"
        tone="neutral"
        title={title}
        titleColor="secondary"
        subtitle={lesson.lockReason || t('lockedMessage')}
      />
    );
  }

  const kindText = t(`kind.${content.kind}`);
  const hasStatus = 'status' in content && content.status !== 'to-do';
  const subtitle = hasStatus ? `${kindText} · ${t(`status.${content.status}`)}` : kindText;
  return (
    <ListRow
      icon={ICON_BY_CONTENT_KIND[content.kind]}
      tone={dueBadge?.tone ?? (done ? 'neutral' : 'brand')}
      title={title}
      aria-label={[title, subtitle, dueBadge?.label, done && t('done')].filter(Boolean).join(', ')}
      trailing={done && <Icon name="check-circle" color="success" />}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      <Row wrap>
        <Text variant="caption" color="tertiary">
          {subtitle}
        </Text>
        {dueBadge && <Badge {...dueBadge} />}
      </Row>
    </ListRow>
  );
}
