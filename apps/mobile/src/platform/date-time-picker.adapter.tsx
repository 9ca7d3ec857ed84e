import { DAY_MS } from '@hoverbook/core/time';
import { useTheme } from '@hoverbook/ui';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Language } from '../i18n/language';
import { useLanguage } from '../i18n/useLocale';
import type { DateTimePickerProps } from './date-time-picker';
import { DateTimeSheet } from './DateTimeSheet';

/** Both locales use the 24-hour clock and start the week on Monday. */
const LOCALE_BY_LANGUAGE: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

interface SharedOptions {
  mode: DateTimePickerProps['mode'];
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getSharedOptions({
  mode,
  minWallClockMs,
  maxWallClockMs,
}: DateTimePickerProps): SharedOptions {
  // Limits cover whole days: iOS clamps the time of day to them, and the library throws if the
  // minimum exceeds the maximum, as wall-clock times can in a repeated daylight-saving hour.
  const toLimit = (limitMs: number | undefined, timeOfDayMs: number): Date | undefined =>
    mode === 'date' && limitMs !== undefined
      ? new Date(Math.floor(limitMs / DAY_MS) * DAY_MS + timeOfDayMs)
      : undefined;
  return {
    mode,
    timeZoneName: 'UTC',
    minimumDate: toLimit(minWallClockMs, 0),
    maximumDate: toLimit(maxWallClockMs, DAY_MS - 1),
  };
}

function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, wallClockMs, onConfirm, onCancel } = props;
  // The library's component reopens the dialog on every render, which resets the selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getSharedOptions(props),
      value: new Date(wallClockMs),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date.getTime()),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const language = useLanguage();
  return (
    <DateTimeSheet
      {...props}
      renderControl={(draftMs, setDraftMs) => (
        <NativePicker
          {...getSharedOptions(props)}
          value={new Date(draftMs)}
          display={props.mode === 'date' ? 'inline' : 'spinner'}
          locale={LOCALE_BY_LANGUAGE[language]}
          themeVariant={scheme}
          accentColor={colors.brand.text}
          onValueChange={(_event, date) => setDraftMs(date.getTime())}
          style={styles.picker}
        />
      )}
    />
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
