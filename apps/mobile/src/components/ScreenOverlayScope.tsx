import { type OverlayScope, OverlayScopeContext } from '@hoverbook/ui';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, use, useMemo } from 'react';

/** Gives a screen's sheets and dialogs its navigation, and hides them while it is not focused. */
export function ScreenOverlayScope({ children }: { children: ReactNode }): ReactNode {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isActive = useIsFocused();
  const scope = useMemo<OverlayScope>(
    () => ({
      isActive,
      wrapContent: (content) => (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{content}</NavigationRouteContext>
        </NavigationContext>
      ),
    }),
    [isActive, navigation, route],
  );
  return <OverlayScopeContext value={scope}>{children}</OverlayScopeContext>;
}
