import { Button, Text } from '@hoverbook/ui';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen } from '@testing-library/react-native';
import { pressButton } from '../../test/user-actions';
import { createFormatter } from '../i18n/formatter';
import { FormatterContext } from '../i18n/useLocale';
import { DependenciesContext } from '../platform/useDependencies';
import { AppUiProvider } from './AppUiProvider';
import { DateTimeField } from './DateTimeField';
import { useDiscardGuard } from './useDiscardGuard';

const FORMATTER = createFormatter('en', {
  windUnit: 'kmh',
  distanceUnit: 'metric',
  temperatureUnit: 'celsius',
});

function renderWithProviders(element) {
  return renderAsync(
    <FormatterContext value={FORMATTER}>
      <AppUiProvider scheme="light">{element}</AppUiProvider>
    </FormatterContext>,
  );
}

describe('DateTimeField', () => {
  /** Picks `wallClock` in a field that shows 09:41:30 in Madrid, and returns its `onChange`. */
  async function pickTime(wallClock) {
    const onChange = jest.fn();
    function DateTimePicker({ onConfirm }) {
      return <Button label="Done" onPress={() => onConfirm(Date.parse(`${wallClock}Z`))} />;
    }
    await renderWithProviders(
      <DependenciesContext value={{ DateTimePicker }}>
        <DateTimeField
          label="Take-off"
          mode="datetime"
          value={Date.parse('2027-02-16T08:41:30Z')}
          timeZone="Europe/Madrid"
          onChange={onChange}
        />
      </DependenciesContext>,
    );
    await pressButton('Take-off, time, 09:41');
    await pressButton('Done');
    return onChange;
  }

  it('interprets the picked time in timeZone', async () => {
    const onChange = await pickTime('2027-02-16T00:30');

    expect(onChange).toHaveBeenCalledWith(Date.parse('2027-02-15T23:30:00Z'));
  });

  it('reports no change when the same minute is confirmed', async () => {
    const onChange = await pickTime('2027-02-16T09:41');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('useDiscardGuard', () => {
  const Stack = createNativeStackNavigator();

  function DirtyForm({ navigation }) {
    const leaveScreen = useDiscardGuard(true);
    return (
      <>
        <Button label="Leave" onPress={navigation.goBack} />
        <Button label="Save" onPress={leaveScreen} />
      </>
    );
  }

  beforeEach(async () => {
    await renderWithProviders(
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="List">{() => <Text>Records</Text>}</Stack.Screen>
          <Stack.Screen name="Form" component={DirtyForm} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
  });

  it('stays on the form after Keep editing', async () => {
    await pressButton('Leave');
    await pressButton('Keep editing');

    expect(screen.getByText('Save')).toBeOnTheScreen();
  });

  it('leaves the form after Discard', async () => {
    await pressButton('Leave');
    await pressButton('Discard');

    expect(screen.getByText('Records')).toBeOnTheScreen();
  });

  it('leaves without confirmation through leaveScreen', async () => {
    await pressButton('Save');

    expect(screen.getByText('Records')).toBeOnTheScreen();
  });
});
