import { type ReactNode, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { IsOnSurfaceContext, useLayerFill } from '../theme/layer';
import { radius, type Spacing, spacing } from '../theme/tokens';

interface CardProps extends ViewProps {
  gap?: Spacing;
  /** Makes the whole card a button. */
  onPress?: () => void;
}

export function Card({ gap = 'md', onPress, style, children, ...viewProps }: CardProps): ReactNode {
  const cardStyle = [styles.card, { gap: spacing[gap], backgroundColor: useLayerFill() }, style];
  const isOnSurface = use(IsOnSurfaceContext);
  return (
    <IsOnSurfaceContext value={!isOnSurface}>
      {onPress ? (
        <Pressable onPress={onPress} style={cardStyle} {...viewProps}>
          {children}
        </Pressable>
      ) : (
        <View style={cardStyle} {...viewProps}>
          {children}
        </View>
      )}
    </IsOnSurfaceContext>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radius.card } });
