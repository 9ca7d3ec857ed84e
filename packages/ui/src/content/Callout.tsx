import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing, type Tone } from '../theme/tokens';

const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: 'information',
  brand: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole callout a button with a chevron. Use this or `action`. */
  onPress?: () => void;
  /** A named next step below the message. */
  action?: { label: string; onPress: () => void };
}

export function Callout({
  message,
  title,
  tone = 'warning',
  icon = ICON_BY_TONE[tone],
  onPress,
  action,
}: CalloutProps): ReactNode {
  const style = [styles.callout, { backgroundColor: useTheme().colors[tone].tint }];
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <Stack gap="xxs" fill>
        {title ? (
          <Text variant="callout" weight="semibold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="callout" weight={title ? 'regular' : 'medium'} color={tone}>
          {message}
        </Text>
        {action && (
          <Pressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="callout" weight="bold" color={tone}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} color={tone} />
          </Pressable>
        )}
      </Stack>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      aria-label={title ? `${title}, ${message}` : message}
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon name="chevron-right" size={20} color={tone} style={styles.chevron} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  chevron: { alignSelf: 'center', marginRight: -spacing.xs },
});
