import { UiProvider } from '@hoverbook/ui';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../test/user-actions';
import { createFormatter } from '../i18n/formatter';
import { FormatterContext } from '../i18n/useLocale';
import { DateTimePicker } from './date-time-picker.adapter';

const INITIAL_MS = Date.parse('2027-02-16T09:41:00Z');
const PICKED_MS = Date.parse('2027-02-10T09:41:00Z');
const WHOLE_DAY_LIMITS = {
  minimumDate: new Date('2027-02-10T00:00:00.000Z'),
  maximumDate: new Date('2027-02-16T23:59:59.999Z'),
};
const formatter = createFormatter('en', {
  windUnit: 'kmh',
  distanceUnit: 'metric',
  temperatureUnit: 'celsius',
});

function buildPicker(onConfirm = jest.fn()) {
  return (
    <FormatterContext value={formatter}>
      <UiProvider scheme="light" labels={{ close: 'Close' }}>
        <DateTimePicker
          mode="date"
          title="Take-off"
          wallClockMs={INITIAL_MS}
          minWallClockMs={PICKED_MS}
          maxWallClockMs={INITIAL_MS}
          onConfirm={onConfirm}
          onCancel={jest.fn()}
        />
      </UiProvider>
    </FormatterContext>
  );
}

if (Platform.OS === 'android') {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  beforeEach(() => openDialog.mockClear());

  it('opens the dialog once, in UTC, however often it renders', async () => {
    await renderAsync(buildPicker());

    await screen.rerenderAsync(buildPicker());

    expect(openDialog.mock.calls).toMatchObject([
      [{ timeZoneName: 'UTC', value: new Date(INITIAL_MS) }],
    ]);
  });

  it('extends the limits to whole days', async () => {
    await renderAsync(buildPicker());

    expect(openDialog.mock.lastCall[0]).toMatchObject(WHOLE_DAY_LIMITS);
  });

  it('confirms the value of the dialog', async () => {
    const onConfirm = jest.fn();
    await renderAsync(buildPicker(onConfirm));

    openDialog.mock.lastCall[0].onValueChange({}, new Date(PICKED_MS));

    expect(onConfirm).toHaveBeenCalledWith(PICKED_MS);
  });
} else {
  it('shows the wall clock in UTC', async () => {
    await renderAsync(buildPicker());

    expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date(INITIAL_MS),
    });
  });

  it('extends the limits to whole days', async () => {
    await renderAsync(buildPicker());

    expect(screen.UNSAFE_getByType(NativePicker).props).toMatchObject(WHOLE_DAY_LIMITS);
  });

  it('confirms the picked value once, on Done', async () => {
    const onConfirm = jest.fn();
    await renderAsync(buildPicker(onConfirm));

    fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, new Date(PICKED_MS));
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[PICKED_MS]]);
  });
}
