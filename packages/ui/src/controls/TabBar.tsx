import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { defineStyles } from '../theme/theme';
import { FLOATING_SHADOW, radius, spacing } from '../theme/tokens';

export const TAB_BAR_HEIGHT = 62;

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: IconName }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

/** The pill alone: the caller positions it. */
export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({ key, label, icon }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'brand' : 'tertiary';
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => onSelect(key)}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Icon name={icon} size={23} color={color} />
            <Text
              variant="label"
              weight="semibold"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, scheme }) => ({
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 3,
    // A shadow does not show on a dark background.
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.divider : colors.surfaceElevated,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.full,
  },
  activeTab: { backgroundColor: colors.brand.tint },
}));
