import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { radius, spacing, type Tone } from '../theme/tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.badge },
  label: { fontSize: 12 },
});
