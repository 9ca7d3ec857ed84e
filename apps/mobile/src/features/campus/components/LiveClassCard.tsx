import type { Course, LiveClass } from '@hoverbook/core/course';
import { MINUTE_MS } from '@hoverbook/core/time';
import {
  Button,
  defineStyles,
  radius,
  Row,
  spacing,
  Stack,
  Text,
  ThemeProvider,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { getDeviceTimeZone } from '../../../platform/device-time-zone';
import { useNow } from '../../../platform/useNow';
import { campusStrings } from '../campus.strings';
import { findNextLiveClass } from '../course.rules';
import { useJoinClass } from '../useCampusActions';
import { CardGradient } from './CardGradient';

const MAX_COUNTDOWN_MIN = 180;
const NO_BREAK_DASH = '–\u2060';

function LiveClassDetails({
  liveClass,
  nowMs,
}: {
  liveClass: LiveClass;
  nowMs: number;
}): ReactNode {
  const t = useStrings(campusStrings);
  const styles = useStyles();
  const { formatDuration, formatRelativeDay, formatTime } = useFormatter();
  const joinAction = useJoinClass(liveClass);
  const { title, startAt, endAt } = liveClass;
  const timeZone = getDeviceTimeZone();
  const startText = `${formatRelativeDay(startAt, timeZone, nowMs)}, ${formatTime(startAt, timeZone)}`;

  function describeCountdown(): string {
    const remainingMin = Math.ceil((Date.parse(startAt) - nowMs) / MINUTE_MS);
    if (remainingMin <= 0) return t('liveNow');
    if (remainingMin > MAX_COUNTDOWN_MIN) return t('nextLiveClass');
    return t('nextLiveClassIn', { duration: formatDuration(remainingMin) });
  }

  return (
    <Stack gap="xs" style={styles.card}>
      <CardGradient />
      <Text variant="caption" color="onSolid">
        {describeCountdown()}
      </Text>
      <Text variant="heading" color="onSolid" numberOfLines={3}>
        {title}
      </Text>
      <Row gap="md" style={styles.footer}>
        <Text color="onSolid" fill>
          {endAt ? `${startText}${NO_BREAK_DASH}${formatTime(endAt, timeZone)}` : startText}
        </Text>
        <Button variant="tint" size="small" icon="video" label={t('join')} {...joinAction} />
      </Row>
    </Stack>
  );
}

/** Shows the next live class of `courses`, if there is one, in the same colours in both schemes. */
export function LiveClassCard({ courses }: { courses: Course[] }): ReactNode {
  const nowMs = useNow(MINUTE_MS);
  const liveClass = findNextLiveClass(courses, nowMs);
  if (!liveClass) return null;
  return (
    <ThemeProvider scheme="light">
      <LiveClassDetails liveClass={liveClass} nowMs={nowMs} />
    </ThemeProvider>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.brand.solid,
    overflow: 'hidden',
  },
  footer: { marginTop: spacing.sm },
}));
