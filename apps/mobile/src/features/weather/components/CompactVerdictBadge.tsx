import type { Verdict } from '@hoverbook/core/verdict';
import { Icon, radius, spacing, Stack, Text, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { APPEARANCE_BY_VERDICT } from '../../../components/verdict-appearance';
import { verdictStrings } from '../../../components/verdict.strings';
import { useStrings } from '../../../i18n/useLocale';

/** The icon above the word, for a row that is too narrow for `VerdictBadge`. */
export function CompactVerdictBadge({ verdict }: { verdict: Verdict }): ReactNode {
  const t = useStrings(verdictStrings);
  const { icon, tone } = APPEARANCE_BY_VERDICT[verdict];
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <Stack gap="none" align="center" fill style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="label" weight="semibold" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {t(verdict)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  badge: { marginLeft: spacing.sm, paddingVertical: 3, borderRadius: radius.badge },
});
