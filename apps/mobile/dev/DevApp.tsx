import { ThemeProvider } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '../src/bootstrap/App';
import { ControlPanel } from './control-panel/ControlPanel';
import { type ButtonPlacement, ControlPanelButton } from './control-panel/ControlPanelButton';
import type { DevSession } from './dev-session';

interface DevAppProps {
  session: DevSession;
  buttonPlacement: ButtonPlacement;
}

function SystemThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeProvider scheme={scheme}>{children}</ThemeProvider>;
}

export function DevApp({ session, buttonPlacement }: DevAppProps): ReactNode {
  const { launchCount, dependencies } = useStore(session.store);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isPanelOpen} style={styles.fill}>
        <App key={launchCount} dependencies={dependencies} navigationRef={session.navigationRef} />
      </View>
      {isPanelOpen ? (
        <SystemThemeProvider>
          <ControlPanel session={session} onClose={() => setIsPanelOpen(false)} />
        </SystemThemeProvider>
      ) : (
        <ControlPanelButton
          modes={session.modes}
          placement={buttonPlacement}
          onPress={() => setIsPanelOpen(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
