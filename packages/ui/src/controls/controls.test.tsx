import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderUi } from '../../test/renderUi';
import {
  Button,
  ChipGroup,
  NumberField,
  SearchField,
  SkeletonList,
  Stepper,
  SwipeToConfirm,
  SwitchRow,
} from '..';

describe('Button', () => {
  it.each([
    [{}, 1],
    [{ isLoading: true }, 0],
    [{ isDisabled: true }, 0],
  ])('with %j calls onPress %i times', async (props, expectedCallCount) => {
    const onPress = jest.fn();
    await renderUi(<Button label="Save" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('SwipeToConfirm', () => {
  async function renderSwipe() {
    const onConfirm = jest.fn();
    await renderUi(<SwipeToConfirm label="Start" gestureTestId="swipe" onConfirm={onConfirm} />);
    return onConfirm;
  }

  async function dragThumb(translationX, endState = State.END) {
    await act(async () => {
      fireGestureHandler(getByGestureTestId('swipe'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: endState, translationX },
      ]);
    });
  }

  it('confirms once for two full swipes in quick succession', async () => {
    const onConfirm = await renderSwipe();

    await dragThumb(1000);
    await dragThumb(1000);

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('ignores a partial swipe', async () => {
    const onConfirm = await renderSwipe();

    await dragThumb(80);

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('ignores a swipe that the system cancels', async () => {
    const onConfirm = await renderSwipe();

    await dragThumb(1000, State.CANCELLED);

    expect(onConfirm).not.toHaveBeenCalled();
  });

  it.each(['accessibilityAction', 'accessibilityTap'])('confirms on %s', async (eventName) => {
    const onConfirm = await renderSwipe();

    fireEvent(screen.getByRole('button', { name: 'Start' }), eventName);

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });
});

describe('NumberField', () => {
  it.each([
    ['2,5', '-2,5'],
    ['-10', '10'],
    ['−10', '10'],
    ['', '-'],
  ])('toggles the sign of "%s" to "%s"', async (value, expectedText) => {
    const onChangeText = jest.fn();
    await renderUi(
      <NumberField label="Minimum" isSigned value={value} onChangeText={onChangeText} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Toggle sign' }));

    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  });
});

describe('SearchField', () => {
  it('clears its text', async () => {
    const onChangeText = jest.fn();
    await renderUi(<SearchField label="Search" value="solar" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('Stepper', () => {
  it('clamps a step to max', async () => {
    const onChange = jest.fn();
    await renderUi(
      <Stepper label="Height" value={115} min={10} max={120} step={10} onChange={onChange} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Increase: Height' }));

    expect(onChange).toHaveBeenCalledWith(120);
  });
});

describe('accessibility state', () => {
  it('marks the selected chip as checked', async () => {
    const options = [
      { value: true, label: 'Yes' },
      { value: false, label: 'No' },
    ];
    await renderUi(
      <ChipGroup label="Answer" options={options} value={false} onChange={jest.fn()} />,
    );

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('No');
  });

  it('exposes a switch row as one switch', async () => {
    await renderUi(<SwitchRow label="Required" value onChange={jest.fn()} />);

    expect(screen.getByRole('switch', { name: 'Required' })).toBeChecked();
  });

  it('exposes a skeleton list as one loading indicator', async () => {
    await renderUi(<SkeletonList />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeBusy();
  });
});
