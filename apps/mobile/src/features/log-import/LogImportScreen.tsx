import { IconButton } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { ImportFooter } from './components/ImportFooter';
import { ImportIntro } from './components/ImportIntro';
import { ImportProgress } from './components/ImportProgress';
import { ImportResultList } from './components/ImportResultList';
import { LogSources } from './components/LogSources';
import { importStrings } from './import-screen.strings';
import { useLogImportScreen } from './useLogImportScreen';

export function LogImportScreen({ route }: ScreenProps<'LogImport'>): ReactNode {
  const t = useStrings(importStrings);
  const model = useLogImportScreen(route.params?.flightId);
  const { status, progress } = model;
  const hasResults = status !== 'idle' && status !== 'reading';
  const canAddFiles = (status === 'reviewing' || status === 'saved') && !model.isSaving;

  return (
    <Screen
      title={t('title')}
      actions={
        canAddFiles && <IconButton icon="plus" label={t('addFiles')} onPress={model.chooseFiles} />
      }
      body={hasResults ? 'fixed' : 'scroll'}
      footer={<ImportFooter model={model} />}
    >
      {status === 'idle' && (
        <>
          <ImportIntro />
          <LogSources />
        </>
      )}
      {progress && <ImportProgress progress={progress} />}
      {hasResults && <ImportResultList model={model} />}
    </Screen>
  );
}
