import type { Lesson } from '@hoverbook/core/course';
import { MINUTE_MS } from '@hoverbook/core/time';
import { Badge, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useNow } from '../../../platform/useNow';
import { campusStrings } from '../campus.strings';
import { useReadOnlyReason } from '../useCampusSync';
import { ICON_BY_CONTENT_KIND } from './lesson-icons';
import { SyncNotice } from './SyncNotice';
import { useDueBadge } from './useDueBadge';

export function LessonHeading({ lesson }: { lesson: Lesson }): ReactNode {
  const t = useStrings(campusStrings);
  const readOnlyReason = useReadOnlyReason();
  const nowMs = useNow(MINUTE_MS);
  const dueBadge = useDueBadge(lesson, nowMs);
  const { kind } = lesson.content;
  return (
    <Stack>
      <SyncNotice failure={readOnlyReason} />
      <Row wrap>
        <Badge tone="brand" icon={ICON_BY_CONTENT_KIND[kind]} label={t(`kind.${kind}`)} />
        {dueBadge && <Badge {...dueBadge} />}
        {lesson.done && <Badge tone="success" icon="check" label={t('done')} />}
      </Row>
      <Text role="heading" variant="title">
        {lesson.title}
      </Text>
    </Stack>
  );
}
