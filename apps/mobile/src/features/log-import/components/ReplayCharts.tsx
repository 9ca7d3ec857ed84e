import { spacing, Stack, useTheme } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { KMH_PER_MS } from '../log-figures.rules';
import type { LogImport } from '../log-import.schema';
import { replayStrings } from '../replay/replay.strings';
import type { PlaybackProps } from './replay-props';
import { type ChartSeries, ReplayChart } from './ReplayChart';

/** A drag scrubs after this horizontal distance; a vertical one is left to the scroll view. */
const SCRUB_THRESHOLD = 4;

interface ReplayChartsProps extends PlaybackProps, Pick<LogImport, 'altitudeReference'> {
  chartHeight: number;
}

export function ReplayCharts({
  replay,
  playback,
  altitudeReference,
  chartHeight,
}: ReplayChartsProps): ReactNode {
  const t = useStrings(replayStrings);
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * spacing.gutter);
  const isSeaLevel = altitudeReference === 'sea_level';

  const allSeries: ChartSeries[] = [
    {
      field: 'altM',
      label: t(isSeaLevel ? 'seaLevelAltitude' : 'altitude'),
      color: colors.brand.text,
      formatValue: (altM) => formatter.height.format(altM),
      includesZero: !isSeaLevel,
      minSpan: 5,
    },
    {
      field: 'speedMs',
      label: t(replay.isSpeedEstimated ? 'estimatedSpeed' : 'speed'),
      color: colors.accent.teal,
      formatValue: (speedMs) => formatter.speed.format(speedMs * KMH_PER_MS),
      includesZero: true,
      minSpan: 2,
    },
    {
      field: 'batteryPct',
      label: t('battery'),
      color: colors.success.solid,
      formatValue: (batteryPct) => `${formatter.formatNumber(batteryPct)} %`,
      includesZero: true,
      minSpan: 100,
    },
  ];

  const seekToTouch = ({ x }: { x: number }): void =>
    playback.getState().seekTo((x / width) * replay.durationS);
  const scrubGesture = Gesture.Race(
    Gesture.Pan()
      .withTestId('replay-charts')
      .runOnJS(true)
      .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
      .onStart(seekToTouch)
      .onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );

  return (
    <GestureDetector gesture={scrubGesture}>
      <View collapsable={false} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Stack gap="sm">
          {allSeries.map((series) => (
            <ReplayChart
              key={series.field}
              series={series}
              replay={replay}
              playback={playback}
              width={width}
              height={chartHeight}
            />
          ))}
        </Stack>
      </View>
    </GestureDetector>
  );
}
