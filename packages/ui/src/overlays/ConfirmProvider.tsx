import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { Button } from '../controls/Button';
import { useUiLabels } from '../labels';
import { ThemeProvider, useTheme } from '../theme/theme';
import type { ColorScheme } from '../theme/tokens';
import { Dialog } from './Dialog';
import { OverlayHost } from './OverlayHost';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  /** The caller's scheme, or `null` to follow the app's. */
  scheme: ColorScheme | null;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<((request: ConfirmRequest) => void) | null>(null);

/** Encloses the overlay host, so that the content of a sheet can also call `useConfirm`. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const labels = useUiLabels();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const { scheme } = useTheme();
  const showRequest = useCallback(
    (next: ConfirmRequest) => setRequest(next.scheme === scheme ? { ...next, scheme: null } : next),
    [scheme],
  );

  // Cancels a request that a newer one replaces. An answered promise ignores this call.
  useEffect(() => () => request?.resolve(false), [request]);

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={showRequest}>
      <OverlayHost>
        {children}
        {request && (
          <ThemeProvider scheme={request.scheme ?? scheme}>
            <Dialog
              isOpen
              title={request.title}
              message={request.message}
              onClose={() => answerRequest(false)}
            >
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'solid'}
                onPress={() => answerRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? labels.cancel}
                variant="neutral"
                onPress={() => answerRequest(false)}
              />
            </Dialog>
          </ThemeProvider>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showRequest = use(ConfirmContext);
  if (!showRequest) throw new Error('useConfirm was called outside UiProvider');
  const { scheme } = useTheme();
  return useCallback(
    (options) => new Promise((resolve) => showRequest({ ...options, scheme, resolve })),
    [showRequest, scheme],
  );
}
