import { toLocalDate } from '@hoverbook/core/time';
import { ChipGroup, Stack } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { DateTimeField } from '../../components/DateTimeField';
import { useStrings } from '../../i18n/useLocale';
import { useToday } from '../../platform/useToday';
import {
  createPresetRange,
  DATE_RANGE_PRESETS,
  findMatchingPreset,
  setRangeBound,
} from './date-range.rules';
import { dateRangeStrings } from './date-range.strings';
import type { DateRange } from './flight.rules';

const CHOICES = [...DATE_RANGE_PRESETS, 'custom'] as const;
const BOUNDS = ['fromDate', 'toDate'] as const;

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeField({ value, onChange }: DateRangeFieldProps): ReactNode {
  const t = useStrings(dateRangeStrings);
  const today = useToday();
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>(
    () => findMatchingPreset(value, today) ?? 'custom',
  );

  return (
    <Stack>
      <ChipGroup
        label={t('dates')}
        options={CHOICES.map((option) => ({ value: option, label: t(option) }))}
        value={choice}
        onChange={(nextChoice) => {
          setChoice(nextChoice);
          if (nextChoice !== 'custom') onChange(createPresetRange(nextChoice, today));
        }}
      />
      {choice === 'custom' &&
        BOUNDS.map((bound) => (
          <DateTimeField
            key={bound}
            label={t(bound)}
            mode="date"
            timeZone="UTC"
            value={value[bound] === null ? null : Date.parse(value[bound])}
            onChange={(epochMs) =>
              onChange(setRangeBound(value, bound, toLocalDate(epochMs, 'UTC')))
            }
          />
        ))}
    </Stack>
  );
}
