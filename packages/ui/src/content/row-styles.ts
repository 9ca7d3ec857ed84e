import { StyleSheet } from 'react-native';
import { radius, spacing } from '../theme/tokens';

export const rowStyles = StyleSheet.create({
  // The negative margin extends the press tint past the content, which the parent pads.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radius.tile,
  },
});
