import { radius, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPEARANCE_BY_VERDICT } from '../../../components/verdict-appearance';
import type { HourAssessment } from '../verdict.rules';

interface VerdictStripProps {
  hours: readonly HourAssessment[];
  size: 'small' | 'large';
}

/** One segment per hour in the colour of its verdict. Night and Unknown hours are dimmed. */
export function VerdictStrip({ hours, size }: VerdictStripProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.strip, styles[size]]}>
      {hours.map(({ startMs, verdict, hour }) => (
        <View
          key={startMs}
          style={[
            styles.segment,
            size === 'large' && styles.largeSegment,
            (hour.isNight || verdict === 'unknown') && styles.dimmed,
            { backgroundColor: colors[APPEARANCE_BY_VERDICT[verdict].tone].solid },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignSelf: 'stretch' },
  small: { height: 4, borderRadius: radius.full, overflow: 'hidden' },
  large: { height: 20, gap: 3 },
  segment: { flex: 1 },
  largeSegment: { borderRadius: 5 },
  dimmed: { opacity: 0.35 },
});
