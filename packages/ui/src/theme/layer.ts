import { createContext, use } from 'react';
import { useTheme } from './theme';

/** True inside a card, sheet or dialog; false on the screen background or an inset panel. */
export const IsOnSurfaceContext = createContext(false);

/** Returns the fill that separates a card, chip or field from the layer behind it. */
export function useLayerFill(): string {
  const { colors } = useTheme();
  return use(IsOnSurfaceContext) ? colors.surfaceInset : colors.surface;
}
