import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderUi } from '../../test/renderUi';
import {
  ActionSheet,
  Button,
  MapSheet,
  OptionsSheet,
  OverlayScopeContext,
  Sheet,
  showToast,
  Text,
  TextField,
  useConfirm,
} from '..';

function SheetTrigger({ renderSheet }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {renderSheet({ isOpen, onClose: () => setIsOpen(false), title: 'Title' })}
    </>
  );
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
}

async function openSheet(renderSheet) {
  await renderUi(<SheetTrigger renderSheet={renderSheet} />);
  await pressButton('Open');
}

function renderTextSheet(props) {
  return (
    <Sheet {...props}>
      <Text>Content</Text>
    </Sheet>
  );
}

describe('Sheet', () => {
  it('shows its content when opened', async () => {
    await openSheet(renderTextSheet);

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('unmounts its content when closed', async () => {
    await openSheet(renderTextSheet);

    await pressButton('Close');

    expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull();
  });

  it('hides the screen behind it from screen readers', async () => {
    await openSheet(renderTextSheet);

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('closes on the Android back button or the VoiceOver escape gesture', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet(renderTextSheet);

    if (Platform.OS === 'android') act(() => void addEventListener.mock.lastCall[1]());
    else fireEvent(screen.getByText('Content'), 'accessibilityEscape');

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('stays hidden while its scope is inactive', async () => {
    await openSheet((props) => (
      <OverlayScopeContext value={{ isActive: false, wrapContent: (content) => content }}>
        {renderTextSheet(props)}
      </OverlayScopeContext>
    ));

    expect(screen.queryByText('Content')).toBeNull();
  });

  it('updates a field whose state lives outside it', async () => {
    function NameSheet(props) {
      const [name, setName] = useState('');
      return (
        <Sheet {...props}>
          <TextField label="Name" value={name} onChangeText={setName} />
        </Sheet>
      );
    }
    await openSheet((props) => <NameSheet {...props} />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'North field');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('North field');
  });
});

describe('OptionsSheet', () => {
  it('reports the selected value and closes', async () => {
    const onChange = jest.fn();
    const options = [{ value: 'kt', label: 'Knots' }];
    await openSheet((props) => (
      <OptionsSheet {...props} options={options} value={null} onChange={onChange} />
    ));

    fireEvent.press(screen.getByRole('radio', { name: 'Knots' }));

    expect(onChange).toHaveBeenCalledWith('kt');
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('ActionSheet', () => {
  it('runs the selected action and closes', async () => {
    const onPress = jest.fn();
    await openSheet((props) => (
      <ActionSheet {...props} actions={[{ label: 'Rename', icon: 'pencil', onPress }]} />
    ));

    await pressButton('Rename');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Rename')).toBeNull();
  });
});

describe('MapSheet', () => {
  it('rests at restingFraction of its container when the content is taller', async () => {
    const onHeightChange = jest.fn();
    await renderUi(
      <MapSheet title="Title" restingFraction={0.5} onHeightChange={onHeightChange}>
        <Text>Content</Text>
      </MapSheet>,
    );

    fireEvent(screen.getByText('Content'), 'layout', { nativeEvent: { layout: { height: 5000 } } });

    // The window of the Jest presets is 1334 points high.
    expect(onHeightChange).toHaveBeenLastCalledWith(667);
  });
});

describe('useConfirm', () => {
  function DeleteButton({ onAnswer }) {
    const confirm = useConfirm();
    const requestDeletion = () => confirm({ title: 'Delete?', confirmLabel: 'Yes' }).then(onAnswer);
    return <Button label="Delete" onPress={requestDeletion} />;
  }

  it.each([
    ['Yes', true],
    ['Cancel', false],
  ])('resolves a press on %s to %s', async (buttonName, expectedAnswer) => {
    const onAnswer = jest.fn();
    await renderUi(<DeleteButton onAnswer={onAnswer} />);
    await pressButton('Delete');

    await pressButton(buttonName);

    expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
  });

  it('returns to the sheet that it was opened from', async () => {
    await openSheet((props) => (
      <Sheet {...props}>
        <DeleteButton onAnswer={jest.fn()} />
      </Sheet>
    ));
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  it('replaces the current toast', async () => {
    await renderUi(<Text>Screen</Text>);

    act(() => showToast('Saved'));
    act(() => showToast('Failed', 'error'));

    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
