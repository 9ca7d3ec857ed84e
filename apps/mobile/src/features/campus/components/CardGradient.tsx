import { useTheme } from '@hoverbook/ui';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

/** Darkens its parent towards the bottom right corner. */
export function CardGradient(): ReactNode {
  const { surfaceInverse } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={surfaceInverse} stopOpacity={0} />
            <Stop offset="1" stopColor={surfaceInverse} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
