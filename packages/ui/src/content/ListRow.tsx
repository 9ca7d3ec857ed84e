import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable, type PressableProps } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { ForegroundColor } from '../theme/foreground';
import { spacing, type Tone } from '../theme/tokens';
import { IconTile } from './IconTile';
import { rowStyles } from './row-styles';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string | null;
  icon?: IconName;
  /** The tone of the icon tile. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A bold figure at the end of the row. */
  value?: string;
  /** Muted text before the chevron, such as the current value of a setting. */
  detail?: string;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row without `value` or `trailing`. */
  hasChevron?: boolean;
  /** Content below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  value,
  detail,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing,
  children,
  ...pressableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="tertiary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text variant="rowTitle" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {detail ? (
        <Text color="tertiary" align="right" numberOfLines={2} style={styles.value}>
          {detail}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="tertiary" style={styles.chevron} />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={pressableProps.testID} style={rowStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      aria-label={[title, subtitle, value, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyles.row}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xxs },
});
