import { defineStyles, MIN_TOUCH_TARGET, Pressable, radius, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { describeBestWindow } from '../outlook.presenter';
import type { Outlook, OutlookDay } from '../outlook.rules';
import type { HourAssessment } from '../verdict.rules';
import { weatherStrings } from '../weather.strings';
import { VerdictStrip } from './VerdictStrip';

interface DayChipsProps {
  outlook: Outlook;
  selectedDate: string;
  onSelect: (date: string) => void;
}

function selectStripHours({ hours }: OutlookDay): HourAssessment[] {
  const daylightHours = hours.filter(({ hour }) => !hour.isNight);
  return daylightHours.length > 0 ? daylightHours : hours;
}

export function DayChips({ outlook, selectedDate, onSelect }: DayChipsProps): ReactNode {
  const styles = useStyles();
  const t = useStrings(weatherStrings);
  const formatter = useFormatter();
  const minWidth = MIN_TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('days')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {outlook.days.map((day) => {
        const isSelected = day.date === selectedDate;
        return (
          <Pressable
            key={day.date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatter.formatLocalDate(day.date, 'fullDate')}
            accessibilityHint={describeBestWindow(day.bestWindow, outlook.timeZone, formatter)}
            onPress={() => onSelect(day.date)}
            style={[styles.chip, { minWidth }, isSelected && styles.selectedChip]}
          >
            <Text variant="label" color={isSelected ? 'inverse' : 'tertiary'}>
              {formatter.formatLocalDate(day.date, 'shortWeekday')}
            </Text>
            <Text variant="rowTitle" color={isSelected ? 'inverse' : 'primary'} style={styles.date}>
              {formatter.formatLocalDate(day.date, 'dayOfMonth')}
            </Text>
            <VerdictStrip hours={selectStripHours(day)} size="small" />
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.gutter },
  chip: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 7,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.surfaceInverse },
  date: { marginBottom: spacing.xs },
}));
