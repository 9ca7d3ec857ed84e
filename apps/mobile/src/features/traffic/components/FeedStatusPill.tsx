import { SECOND_MS } from '@hoverbook/core/time';
import {
  defineStyles,
  FLOATING_SHADOW,
  Icon,
  radius,
  Row,
  spacing,
  Text,
  useTheme,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useNow } from '../../../platform/useNow';
import { describeAge } from '../traffic.presenter';
import { trafficStrings } from '../traffic.strings';
import type { TrafficState } from '../useTraffic';

const APPEARANCE_BY_STATUS = {
  live: { tone: 'success', labelKey: 'live' },
  connecting: { tone: 'neutral', labelKey: 'connecting' },
  unavailable: { tone: 'danger', labelKey: 'notLive' },
} as const;

export function FeedStatusPill({ traffic }: { traffic: TrafficState }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useStrings(trafficStrings);
  const nowMs = useNow(SECOND_MS);
  const age = describeAge(nowMs - (traffic.receivedAtMs ?? nowMs), useFormatter());
  const { tone, labelKey } = APPEARANCE_BY_STATUS[traffic.status];
  return (
    <Row style={styles.pill}>
      <Icon name="circle" size={10} tintColor={colors[tone].solid} />
      <Text variant="callout" isTabular numberOfLines={1}>
        {t(labelKey, { age })}
      </Text>
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
}));
