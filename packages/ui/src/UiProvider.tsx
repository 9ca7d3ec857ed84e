import type { ReactNode } from 'react';
import { type UiLabels, UiLabelsContext } from './labels';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { ToastHost } from './overlays/ToastHost';
import { ThemeProvider } from './theme/theme';
import type { ColorScheme } from './theme/tokens';

interface UiProviderProps {
  scheme: ColorScheme;
  labels: UiLabels;
  children: ReactNode;
}

/**
 * Provides the theme and hosts sheets, dialogs and toasts. Render it inside the gesture, safe-area
 * and keyboard providers, and inside every context that the content of a sheet reads.
 */
export function UiProvider({ scheme, labels, children }: UiProviderProps): ReactNode {
  return (
    <ThemeProvider scheme={scheme}>
      <UiLabelsContext value={labels}>
        <ConfirmProvider>{children}</ConfirmProvider>
        <ToastHost />
      </UiLabelsContext>
    </ThemeProvider>
  );
}
