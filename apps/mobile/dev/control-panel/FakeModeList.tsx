import { Card, Chip, Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { type FakeMode, type FakeModes, type FakeName, MODES_BY_FAKE } from '../fake-modes';

const LABEL_BY_FAKE: Record<FakeName, string> = {
  network: 'Network',
  weather: 'Weather forecast',
  kp: 'Kp index',
  traffic: 'Air traffic',
  auth: 'Sign-in',
  campus: 'Campus',
  cloudBackup: 'Cloud backup',
  mediaStore: 'Media store',
  gps: 'GPS',
  camera: 'Camera',
  storage: 'Saving records',
  files: 'Stored files',
  pickedFiles: 'Picked files',
  sharing: 'Sharing',
  assets: 'Bundled data',
};
const FAKE_NAMES = Object.keys(LABEL_BY_FAKE) as FakeName[];

const LABEL_BY_MODE: Record<FakeMode, string> = {
  normal: 'Normal',
  offline: 'Offline',
  slow: 'Slow',
  failing: 'Failing',
  denied: 'Denied',
};

export function FakeModeList({ modes }: { modes: FakeModes }): ReactNode {
  const selection = useStore(modes.store);
  return (
    <Card gap="lg">
      {FAKE_NAMES.map((fakeName) => (
        <Stack key={fakeName} gap="xs">
          <Text variant="rowTitle">{LABEL_BY_FAKE[fakeName]}</Text>
          <Row wrap gap="xs">
            {MODES_BY_FAKE[fakeName].map((mode) => (
              <Chip
                key={mode}
                label={LABEL_BY_MODE[mode]}
                aria-label={`${LABEL_BY_FAKE[fakeName]}: ${LABEL_BY_MODE[mode]}`}
                isSelected={mode === (selection[fakeName] ?? 'normal')}
                onPress={() => modes.setMode(fakeName, mode)}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}
