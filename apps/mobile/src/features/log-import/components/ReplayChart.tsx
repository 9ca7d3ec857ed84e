import { defineStyles, radius, Row, Stack, Text } from '@hoverbook/ui';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { UNKNOWN_VALUE } from '../../../i18n/quantity-formatter';
import { useStrings } from '../../../i18n/useLocale';
import {
  CHART_INSET,
  type ChartAxis,
  type ChartGeometry,
  createChartGeometry,
} from '../replay/chart-geometry.rules';
import { type ChartField, downsampleSeries } from '../replay/chart-series.rules';
import { findSampleAtTime } from '../replay/replay.rules';
import { replayStrings } from '../replay/replay.strings';
import type { PlaybackProps } from './replay-props';

const BUCKET_COUNT = 150;
const DOT_SIZE = 2 * CHART_INSET;

export interface ChartSeries extends ChartAxis {
  field: ChartField;
  label: string;
  color: string;
  formatValue: (value: number) => string;
}

interface SeriesProps extends PlaybackProps {
  series: ChartSeries;
}

function useCursorValue({ replay, playback, series }: SeriesProps): number | null {
  return useStore(
    playback,
    ({ timeS }) => findSampleAtTime(replay.samples, timeS)?.[series.field] ?? null,
  );
}

function ChartHeader({ isRecorded, ...props }: SeriesProps & { isRecorded: boolean }): ReactNode {
  const t = useStrings(replayStrings);
  const value = useCursorValue(props);
  const { label, formatValue } = props.series;
  const valueText = value === null ? UNKNOWN_VALUE : formatValue(value);
  return (
    <Row accessible aria-label={`${label}: ${isRecorded ? valueText : t('notRecorded')}`}>
      <Text variant="caption" color="tertiary" fill>
        {label}
      </Text>
      {isRecorded ? (
        <Text weight="semibold" isTabular>
          {valueText}
        </Text>
      ) : (
        <Text variant="caption" color="tertiary">
          {t('notRecorded')}
        </Text>
      )}
    </Row>
  );
}

/** Drawn with views above the SVG, so that moving it does not rasterize the paths again. */
function ChartCursor({ geometry, ...props }: SeriesProps & { geometry: ChartGeometry }): ReactNode {
  const styles = useStyles();
  const value = useCursorValue(props);
  const translateX = useStore(props.playback, ({ timeS }) => geometry.timeScale(timeS));
  return (
    <View testID="chart-cursor" style={[styles.cursor, { transform: [{ translateX }] }]}>
      <View style={styles.cursorLine} />
      {value !== null && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: props.series.color,
              transform: [{ translateY: geometry.valueScale(value) }],
            },
          ]}
        />
      )}
    </View>
  );
}

/** Does not subscribe to `playback`: scrubbing renders only the header and the cursor. */
export function ReplayChart({
  width,
  height,
  ...props
}: SeriesProps & { width: number; height: number }): ReactNode {
  const { samples, durationS } = props.replay;
  const { field, includesZero, minSpan, color } = props.series;
  const points = useMemo(() => downsampleSeries(samples, field, BUCKET_COUNT), [samples, field]);
  const geometry = useMemo(
    () => createChartGeometry(points, { durationS, width, height, includesZero, minSpan }),
    [points, durationS, width, height, includesZero, minSpan],
  );
  const isRecorded = points.length > 0;

  return (
    <Stack gap="none">
      <ChartHeader isRecorded={isRecorded} {...props} />
      {isRecorded && (
        <View>
          <Svg width={width} height={height}>
            <Path d={geometry.areaPath} fill={color} fillOpacity={0.13} />
            <Path
              d={geometry.linePath}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <ChartCursor geometry={geometry} {...props} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  cursorLine: { flex: 1, width: 1, backgroundColor: colors.textTertiary },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surfaceElevated,
  },
}));
