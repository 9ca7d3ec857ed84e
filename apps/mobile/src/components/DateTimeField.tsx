import { fromWallClockMs, MINUTE_MS, toWallClockMs } from '@hoverbook/core/time';
import { Field, type FieldProps, Row, SelectBox } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../i18n/useLocale';
import { useDependencies } from '../platform/useDependencies';
import { componentStrings } from './components.strings';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time' | 'datetime';
  /** Epoch milliseconds. */
  value: number | null;
  onChange: (epochMs: number) => void;
  /** The IANA zone in which the value is shown and picked. */
  timeZone: string;
  /** The limits restrict the date only. The form validates the time of day. */
  minMs?: number;
  maxMs?: number;
}

interface OpenPicker {
  mode: 'date' | 'time';
  wallClockMs: number;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  timeZone,
  minMs,
  maxMs,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker, getNowMs } = useDependencies();
  const t = useStrings(componentStrings);
  const formatter = useFormatter();
  const [openPicker, setOpenPicker] = useState<OpenPicker | null>(null);
  const { label, error } = fieldProps;

  function showPicker(pickerMode: OpenPicker['mode']): void {
    const wallClockMs = toWallClockMs(value ?? getNowMs(), timeZone);
    Keyboard.dismiss();
    setOpenPicker({ mode: pickerMode, wallClockMs: wallClockMs - (wallClockMs % MINUTE_MS) });
  }

  function confirmPicker(wallClockMs: number): void {
    // An unchanged value keeps its seconds and its side of a repeated daylight-saving hour.
    const isUnchanged = value !== null && wallClockMs === openPicker?.wallClockMs;
    setOpenPicker(null);
    if (!isUnchanged) onChange(fromWallClockMs(wallClockMs, timeZone));
  }

  return (
    <Field {...fieldProps}>
      <Row wrap align="stretch">
        {mode !== 'time' && (
          <SelectBox
            label={mode === 'datetime' ? t('dateOf', { label }) : label}
            value={value === null ? null : formatter.formatDate(value, timeZone)}
            placeholder={t('chooseDate')}
            icon="calendar-blank-outline"
            isInvalid={Boolean(error)}
            onPress={() => showPicker('date')}
            style={styles.box}
          />
        )}
        {mode !== 'date' && (
          <SelectBox
            label={mode === 'datetime' ? t('timeOf', { label }) : label}
            value={value === null ? null : formatter.formatTime(value, timeZone)}
            placeholder={t('chooseTime')}
            icon="clock-outline"
            isInvalid={Boolean(error)}
            onPress={() => showPicker('time')}
            style={styles.box}
          />
        )}
      </Row>
      {openPicker && (
        <DateTimePicker
          {...openPicker}
          title={label}
          minWallClockMs={minMs === undefined ? undefined : toWallClockMs(minMs, timeZone)}
          maxWallClockMs={maxMs === undefined ? undefined : toWallClockMs(maxMs, timeZone)}
          onConfirm={confirmPicker}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1, flexShrink: 1 } });
