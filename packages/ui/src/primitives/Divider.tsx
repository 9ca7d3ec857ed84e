import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../theme/theme';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles(({ colors }) => ({
  // Translucent, because `colors.divider` is invisible on a dark inset panel.
  divider: { height: 1, backgroundColor: colors.neutral.solid, opacity: 0.24 },
}));
