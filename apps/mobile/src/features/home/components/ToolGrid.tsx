import {
  type Accent,
  defineStyles,
  Icon,
  type IconName,
  Pressable,
  radius,
  spacing,
  Text,
  useTheme,
} from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { StringKey } from '../../../i18n/strings';
import { useStrings } from '../../../i18n/useLocale';
import { type AppNavigation, useAppNavigation } from '../../../navigation/useAppNavigation';
import { homeStrings } from '../home.strings';

/** Above this font scale the labels need a grid of two columns. */
const MAX_FOUR_COLUMN_FONT_SCALE = 1.3;

interface Tool {
  labelKey: StringKey<typeof homeStrings>;
  icon: IconName;
  accent: Accent;
  openTool: (navigation: AppNavigation) => void;
}

const TOOLS: readonly Tool[] = [
  {
    labelKey: 'tool.weather',
    icon: 'weather-windy',
    accent: 'blue',
    openTool: (navigation) => navigation.navigate('Weather'),
  },
  {
    labelKey: 'tool.zones',
    icon: 'map-marker-radius',
    accent: 'red',
    openTool: (navigation) => navigation.navigate('Zones'),
  },
  {
    labelKey: 'tool.traffic',
    icon: 'airplane',
    accent: 'violet',
    openTool: (navigation) => navigation.navigate('Traffic'),
  },
  {
    labelKey: 'tool.checklists',
    icon: 'clipboard-check',
    accent: 'green',
    openTool: (navigation) => navigation.navigate('Checklists'),
  },
  {
    labelKey: 'tool.risk',
    icon: 'shield-alert',
    accent: 'amber',
    openTool: (navigation) => navigation.navigate('RiskAssessments', { kind: 'matrix' }),
  },
  {
    labelKey: 'tool.sora',
    icon: 'stairs',
    accent: 'teal',
    openTool: (navigation) => navigation.navigate('RiskAssessments', { kind: 'sora' }),
  },
  {
    labelKey: 'tool.glossary',
    icon: 'book-open-page-variant',
    accent: 'pink',
    openTool: (navigation) => navigation.navigate('Glossary'),
  },
  {
    labelKey: 'tool.drones',
    icon: 'quadcopter',
    accent: 'slate',
    openTool: (navigation) => navigation.navigate('Drones'),
  },
];

export function ToolGrid(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useStrings(homeStrings);
  const navigation = useAppNavigation();
  const width = useWindowDimensions().fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? '50%' : '25%';
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ labelKey, icon, accent, openTool }) => (
        <View key={labelKey} style={[styles.cell, { width }]}>
          <Pressable
            aria-label={t(labelKey)}
            onPress={() => openTool(navigation)}
            style={styles.tile}
          >
            <Icon name={icon} size={26} tintColor={colors.accent[accent]} />
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {t(labelKey)}
            </Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 12 },
}));
