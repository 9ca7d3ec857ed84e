import { spacing, Text, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LookupCellProps {
  text: string;
  isSelected: boolean;
  /** True in the row and the column of the selected cell. */
  isHighlighted?: boolean;
}

export function LookupCell({ text, isSelected, isHighlighted }: LookupCellProps): ReactNode {
  const { colors } = useTheme();
  const unselectedFill = isHighlighted ? colors.brand.tint : colors.surfaceInset;
  return (
    <View
      style={[styles.cell, { backgroundColor: isSelected ? colors.brand.solid : unselectedFill }]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isSelected ? 'onSolid' : 'secondary'}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: 10,
  },
});
