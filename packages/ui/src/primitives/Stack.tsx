import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { type Spacing, spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layoutStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fill && styles.fill, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ wrap = false, style, ...stackProps }: RowProps): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
