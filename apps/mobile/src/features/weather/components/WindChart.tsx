import { fontFamilies, spacing, useTheme } from '@hoverbook/ui';
import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Line, Path, Rect, type RectProps, Svg, Text as SvgText } from 'react-native-svg';
import { APPEARANCE_BY_VERDICT } from '../../../components/verdict-appearance';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { Outlook, OutlookDay, Period } from '../outlook.rules';
import type { DroneLimits } from '../verdict.rules';
import { weatherStrings } from '../weather.strings';
import { findPeakKmh, layOutWindChart } from '../wind-chart.rules';

const PLOT_HEIGHT = 100;
const TIME_AXIS_HEIGHT = 18;
const SPEED_AXIS_WIDTH = 22;
const SPEED_TICK_COUNT = 3;
const LABEL_FONT = { fontFamily: fontFamilies.medium, fontSize: 11 };
const LABEL_INSET = 6;
const LABEL_ABOVE_OFFSET = -5;
const LABEL_BELOW_OFFSET = 13;

export const GUST_LINE_OPACITY = 0.6;

interface LimitLine {
  labelKey: 'limit' | 'windLimit' | 'gustLimit';
  speedKmh: number;
  labelOffset: number;
}

function listLimitLines(limits: DroneLimits | null): LimitLine[] {
  if (!limits) return [];
  if (limits.maxWindKmh === limits.maxGustKmh) {
    return [{ labelKey: 'limit', speedKmh: limits.maxWindKmh, labelOffset: LABEL_ABOVE_OFFSET }];
  }
  return [
    { labelKey: 'gustLimit', speedKmh: limits.maxGustKmh, labelOffset: LABEL_ABOVE_OFFSET },
    { labelKey: 'windLimit', speedKmh: limits.maxWindKmh, labelOffset: LABEL_BELOW_OFFSET },
  ];
}

export function WindChart({ outlook, day }: { outlook: Outlook; day: OutlookDay }): ReactNode {
  const t = useStrings(weatherStrings);
  const { speed, formatTime } = useFormatter();
  const { colors } = useTheme();
  const estimatedWidth = useWindowDimensions().width - 2 * (spacing.gutter + spacing.lg);
  const [width, setWidth] = useState(estimatedWidth);
  const plotWidth = Math.max(0, width - SPEED_AXIS_WIDTH);
  const { toX, toY, pathByFactor, labeledHours, nightPeriods, limitLabelAnchor } = layOutWindChart(
    day.hours,
    outlook.limits,
    { width: plotWidth, height: PLOT_HEIGHT },
  );
  const highestTick = speed.toDisplay(toY.invert(LABEL_FONT.fontSize));
  const speedTicks = scaleLinear().domain([0, highestTick]).ticks(SPEED_TICK_COUNT);
  const summary = t('chartSummary', {
    wind: speed.format(findPeakKmh(day.hours, 'wind')),
    gust: speed.format(findPeakKmh(day.hours, 'gust')),
  });

  function getBandProps({ startMs, endMs }: Period): RectProps {
    return { x: toX(startMs), width: toX(endMs) - toX(startMs), height: PLOT_HEIGHT, rx: 8 };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={PLOT_HEIGHT + TIME_AXIS_HEIGHT}>
        {nightPeriods.map((period) => (
          <Rect key={period.startMs} {...getBandProps(period)} fill={colors.background} />
        ))}
        {day.bestWindow && (
          <Rect
            {...getBandProps(day.bestWindow)}
            fill={colors[APPEARANCE_BY_VERDICT[day.bestWindow.verdict].tone].tint}
          />
        )}
        {speedTicks.map((tick) => (
          <SvgText
            key={tick}
            x={width}
            y={toY(speed.toStored(tick)) + 3}
            textAnchor="end"
            fill={colors.textTertiary}
            {...LABEL_FONT}
          >
            {tick}
          </SvgText>
        ))}
        {labeledHours.map(({ startMs }) => (
          <SvgText
            key={startMs}
            x={toX(startMs)}
            y={PLOT_HEIGHT + TIME_AXIS_HEIGHT - 2}
            fill={colors.textTertiary}
            {...LABEL_FONT}
          >
            {formatTime(startMs, outlook.timeZone).slice(0, 2)}
          </SvgText>
        ))}
        <Path
          d={pathByFactor.gust}
          fill="none"
          stroke={colors.brand.text}
          strokeOpacity={GUST_LINE_OPACITY}
          strokeWidth={2}
        />
        <Path d={pathByFactor.wind} fill="none" stroke={colors.brand.text} strokeWidth={2.5} />
        {listLimitLines(outlook.limits).map(({ labelKey, speedKmh, labelOffset }) => (
          <Fragment key={labelKey}>
            <Line
              x2={plotWidth}
              y1={toY(speedKmh)}
              y2={toY(speedKmh)}
              stroke={colors.danger.solid}
              strokeDasharray="4 4"
            />
            <SvgText
              x={limitLabelAnchor === 'start' ? LABEL_INSET : plotWidth - LABEL_INSET}
              textAnchor={limitLabelAnchor}
              y={toY(speedKmh) + labelOffset}
              fill={colors.danger.text}
              {...LABEL_FONT}
            >
              {t(labelKey, { speed: speed.format(speedKmh) })}
            </SvgText>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
