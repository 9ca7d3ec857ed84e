import { defineStyles, Row, spacing, Text } from '@hoverbook/ui';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

/** The distance from the bottom of the screen to the top of the tab bar or a banner above it. */
export const TabBarInsetContext = createContext(0);

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  /** Icon buttons, a chip or a badge beside the title. */
  actions?: ReactNode;
}

/** The frame of a tab's root screen. */
export function TabScreen({ title, actions, ...bodyProps }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarInset = use(TabBarInsetContext);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.titleRow}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        <Row justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      <ScreenBody bottomInset={tabBarInset} {...bodyProps} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  titleRow: { minHeight: 54, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  actions: { flex: 1, minWidth: 96 },
}));
