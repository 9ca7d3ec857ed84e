import {
  Callout,
  defineStyles,
  IconButton,
  type IconName,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  spacing,
  SwitchRow,
  Text,
  type Tone,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SAMPLE_ACCOUNT } from '../../../functions/dev/sample-campus/sample-account';
import type { DevSession } from '../dev-session';
import { FakeModeList } from './FakeModeList';

interface PanelAction {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  execute: (session: DevSession) => unknown;
}

const ACTIONS: PanelAction[] = [
  {
    icon: 'database-plus',
    title: 'Load sample data',
    subtitle: 'Drones, flights, sites and reports',
    execute: (session) => session.loadSamples(['default']),
  },
  {
    icon: 'file-import',
    title: 'Import sample flight records',
    subtitle: 'Then tap Choose files',
    execute: (session) => session.offerSampleLogs(),
  },
  {
    icon: 'restart',
    title: 'Restart the app',
    subtitle: 'Keeps everything that is saved',
    execute: (session) => session.restartApp(),
  },
  {
    icon: 'trash-can-outline',
    tone: 'danger',
    title: 'Clear all data',
    subtitle: 'Back to a fresh install',
    execute: (session) => session.clearData(),
  },
];

interface ControlPanelProps {
  session: DevSession;
  onClose: () => void;
}

export function ControlPanel({ session, onClose }: ControlPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { preferences } = useStore(session.store);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(execute: PanelAction['execute']): Promise<void> {
    setIsBusy(true);
    try {
      await execute(session);
      onClose();
    } catch (error) {
      setErrorMessage(String(error));
      setIsBusy(false);
    }
  }

  return (
    <View
      role="dialog"
      aria-label="Control panel"
      style={[styles.panel, { paddingTop: insets.top }]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="title" fill>
          Control panel
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {errorMessage && <Callout tone="danger" message={errorMessage} />}
        <ListCard>
          {ACTIONS.map(({ execute, ...rowProps }) => (
            <ListRow
              key={rowProps.title}
              tone="brand"
              {...rowProps}
              isDisabled={isBusy}
              onPress={() => runAction(execute)}
            />
          ))}
        </ListCard>
        <Callout
          tone="brand"
          icon="school"
          title="Campus test login"
          message={`${SAMPLE_ACCOUNT.username} / ${SAMPLE_ACCOUNT.password}`}
        />
        <SectionHeader title="Real sources" />
        <ListCard>
          <SwitchRow
            label="Live weather"
            description="From Open-Meteo and NOAA"
            value={preferences.hasLiveWeather}
            onChange={(hasLiveWeather) => session.updatePreferences({ hasLiveWeather })}
          />
          <SwitchRow
            label="This device’s GPS"
            description="Otherwise a field near Madrid"
            value={preferences.hasDeviceGps}
            onChange={(hasDeviceGps) => session.updatePreferences({ hasDeviceGps })}
          />
        </ListCard>
        <SectionHeader title="Simulated conditions" />
        <ListCard>
          <SwitchRow
            label="Media store"
            description="Backs up photos to a fake. Releases have none."
            value={preferences.hasMediaStore}
            onChange={(hasMediaStore) => session.updatePreferences({ hasMediaStore })}
          />
        </ListCard>
        <FakeModeList modes={session.modes} />
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.md, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
