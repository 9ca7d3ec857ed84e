import { createContext, type ReactNode, use, useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { IsOnSurfaceContext } from '../theme/layer';
import { ThemeProvider, useTheme } from '../theme/theme';
import { OverlayRegistryContext } from './OverlayHost';

export interface OverlayScope {
  /** False hides the scope's overlays, for example while another screen covers it. */
  isActive: boolean;
  /** Provides again the contexts that the content loses by rendering in the host. */
  wrapContent: (content: ReactNode) => ReactNode;
}

export const OverlayScopeContext = createContext<OverlayScope>({
  isActive: true,
  wrapContent: (content) => content,
});

interface PortalProps {
  /** Announced by screen readers. */
  title: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Renders `children` in the `OverlayHost`. Every opening mounts them with fresh state. */
export function Overlay({ isOpen, ...portalProps }: PortalProps & { isOpen: boolean }): ReactNode {
  const { isActive } = use(OverlayScopeContext);
  return isOpen && isActive ? <Portal {...portalProps} /> : null;
}

function Portal({ title, onRequestClose, children }: PortalProps): ReactNode {
  const registry = use(OverlayRegistryContext);
  if (!registry) throw new Error('An overlay was rendered outside UiProvider');
  const scope = use(OverlayScopeContext);
  const { scheme } = useTheme();
  const id = useId();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      registry.closeOverlay(id);
    };
  }, [registry, id]);

  // A layout effect updates the host in the same frame, so a controlled input keeps its cursor.
  useLayoutEffect(() => {
    const element = (
      <OverlayScopeContext value={scope}>
        <ThemeProvider scheme={scheme}>
          <IsOnSurfaceContext value>{scope.wrapContent(children)}</IsOnSurfaceContext>
        </ThemeProvider>
      </OverlayScopeContext>
    );
    registry.openOverlay(id, { element, onRequestClose });
  }, [registry, id, scope, scheme, children, onRequestClose]);

  return null;
}
