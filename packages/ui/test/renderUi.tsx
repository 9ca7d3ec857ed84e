import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { UiProvider } from '../src';

const LABELS = {
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  decrease: 'Decrease',
  increase: 'Increase',
  loading: 'Loading',
  resizePanel: 'Resize',
  toggleSign: 'Toggle sign',
};

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <UiProvider scheme="light" labels={LABELS}>
        {children}
      </UiProvider>
    </GestureHandlerRootView>
  );
}

export function renderUi(element) {
  return renderAsync(element, { wrapper: Providers });
}
