import { BRAND_MARK, COLORS_BY_SCHEME } from '@hoverbook/ui';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { createOutlinePath } from '../../log-import/outline.rules';
import {
  MARK_SIZE_PX,
  SAFE_TOP_PX,
  STORY_HEIGHT_PX,
  STORY_MARGIN_PX,
  STORY_WIDTH_PX,
} from '../story-canvas';

const { light, dark } = COLORS_BY_SCHEME;
const CENTER = { x: STORY_WIDTH_PX / 2, y: 750 };
const TRACK_SIZE_PX = 660;
const EMBLEM_SIZE_PX = 300;
const RING_RADII_PX = [280, 440, 600, 760];

const BRAND_STOPS = [
  { offset: 0, stopColor: dark.brand.solid },
  { offset: 0.4, stopColor: light.brand.solid },
  { offset: 1, stopColor: dark.brand.tint },
];

/** Darkens the photo behind the wordmark and the figures, so that white text stays legible. */
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0.6 },
  { offset: 0.2, stopOpacity: 0.34 },
  { offset: 0.42, stopOpacity: 0.2 },
  { offset: 0.54, stopOpacity: 0.3 },
  { offset: 0.7, stopOpacity: 0.6 },
  { offset: 1, stopOpacity: 0.85 },
].map((stop) => ({ ...stop, stopColor: dark.background }));

function BrandMark({ x, y, sizePx }: { x: number; y: number; sizePx: number }): ReactNode {
  return (
    <Path
      d={BRAND_MARK.path}
      strokeWidth={BRAND_MARK.strokeWidth}
      transform={`translate(${x} ${y}) scale(${sizePx / BRAND_MARK.viewBoxSize})`}
    />
  );
}

function Track({ outline }: { outline: readonly number[] }): ReactNode {
  const pathData = createOutlinePath(outline, TRACK_SIZE_PX);
  const [startX = 0, startY = 0] = outline;
  return (
    <G transform={`translate(${CENTER.x - TRACK_SIZE_PX / 2} ${CENTER.y - TRACK_SIZE_PX / 2})`}>
      <Path d={pathData} stroke={dark.background} strokeOpacity={0.2} strokeWidth={26} />
      <Path d={pathData} strokeWidth={13} />
      <Circle
        cx={startX * TRACK_SIZE_PX}
        cy={startY * TRACK_SIZE_PX}
        r={22}
        fill={light.brand.solid}
        strokeWidth={12}
      />
    </G>
  );
}

interface StoryArtworkProps {
  outline: readonly number[];
  isOverPhoto: boolean;
}

export function StoryArtwork({ outline, isOverPhoto }: StoryArtworkProps): ReactNode {
  const gradientId = useId();
  const hasTrack = outline.length > 0;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${STORY_WIDTH_PX} ${STORY_HEIGHT_PX}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {(isOverPhoto ? SCRIM_STOPS : BRAND_STOPS).map((stop) => (
            <Stop key={stop.offset} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={STORY_WIDTH_PX} height={STORY_HEIGHT_PX} fill={`url(#${gradientId})`} />
      <G fill="none" stroke={light.textOnSolid} strokeLinecap="round" strokeLinejoin="round">
        {!isOverPhoto &&
          RING_RADII_PX.map((radiusPx) => (
            <Circle
              key={radiusPx}
              cx={CENTER.x}
              cy={CENTER.y}
              r={radiusPx}
              strokeOpacity={0.1}
              strokeWidth={3}
            />
          ))}
        <BrandMark x={STORY_MARGIN_PX} y={SAFE_TOP_PX} sizePx={MARK_SIZE_PX} />
        {hasTrack && <Track outline={outline} />}
        {!hasTrack && !isOverPhoto && (
          <BrandMark
            x={CENTER.x - EMBLEM_SIZE_PX / 2}
            y={CENTER.y - EMBLEM_SIZE_PX / 2}
            sizePx={EMBLEM_SIZE_PX}
          />
        )}
      </G>
    </Svg>
  );
}
