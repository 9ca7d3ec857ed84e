import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { renderUi } from '../test/renderUi';
import { Field, ProgressBar, Text } from '.';

it('passes aria-live on text to the native live region', async () => {
  await renderUi(<Text aria-live="polite">3</Text>);

  expect(screen.getByText('3')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('announces a field error on iOS, which has no live regions', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  await renderUi(<Field label="Name" error="Required" />);

  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Name: Required'] : [],
  );
});

it('reports a progress of 0 out of 0 as 0 %', async () => {
  await renderUi(<ProgressBar label="Progress" fraction={0 / 0} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 0 });
});

it('gives text that shrinks to fit no fixed line height', async () => {
  await renderUi(<Text adjustsFontSizeToFit>Logbook</Text>);

  expect(StyleSheet.flatten(screen.getByText('Logbook').props.style).lineHeight).toBeUndefined();
});
