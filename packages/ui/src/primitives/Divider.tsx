import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../theme/theme';

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
