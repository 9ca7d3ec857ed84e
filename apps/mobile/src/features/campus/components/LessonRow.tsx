import type { Lesson } from '@hoverbook/core/course';
import { Badge, Icon, ListRow, Row, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { campusStrings } from '../campus.strings';
import { isLessonLocked } from '../course.rules';
import { ICON_BY_CONTENT_KIND } from './lesson-icons';
import { useDueBadge } from './useDueBadge';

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
