import { IconTile, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createOutlinePath } from '../outline.rules';

interface OutlineTileProps {
  /** An empty outline shows a file icon. */
  outline: readonly number[];
  size?: number;
}

export function OutlineTile({ outline, size = 40 }: OutlineTileProps): ReactNode {
  const { colors } = useTheme();
  if (outline.length === 0) return <IconTile icon="file-chart-outline" size={size} />;
  return (
    <IconTile tone="brand" size={size}>
      <Svg width={size} height={size} testID="track-outline">
        <Path
          d={createOutlinePath(outline, size, size * 0.18)}
          fill="none"
          stroke={colors.brand.text}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </IconTile>
  );
}
