import { toIsoInstant } from '@hoverbook/core/time';
import { fontFamilies, radius, spacing, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/platform/date-time-picker';
import { DateTimeSheet } from '../../src/platform/DateTimeSheet';

/** The part of an ISO 8601 instant that the input of each mode edits. */
const ISO_RANGE_BY_MODE = { date: [0, 10], time: [11, 16] } as const;

export function WebDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, wallClockMs } = props;
  const { minWallClockMs, maxWallClockMs } = mode === 'date' ? props : {};
  const { scheme, colors } = useTheme();
  const [start, end] = ISO_RANGE_BY_MODE[mode];

  function formatInputValue(valueMs: number | undefined): string | undefined {
    return valueMs === undefined ? undefined : toIsoInstant(valueMs).slice(start, end);
  }

  function parseInputValue(value: string): number {
    const instant = toIsoInstant(wallClockMs);
    return Date.parse(instant.slice(0, start) + value + instant.slice(end));
  }

  return (
    <DateTimeSheet
      {...props}
      renderControl={(_draftMs, setDraftMs) => (
        <input
          type={mode}
          aria-label={title}
          required
          defaultValue={formatInputValue(wallClockMs)}
          min={formatInputValue(minWallClockMs)}
          max={formatInputValue(maxWallClockMs)}
          onChange={({ target }) => {
            const valueMs = parseInputValue(target.value);
            if (target.validity.valid && !Number.isNaN(valueMs)) setDraftMs(valueMs);
          }}
          style={{
            padding: spacing.lg,
            border: 0,
            borderRadius: radius.button,
            background: colors.surfaceInset,
            color: colors.textPrimary,
            colorScheme: scheme,
            font: `20px ${fontFamilies.semibold}`,
          }}
        />
      )}
    />
  );
}
