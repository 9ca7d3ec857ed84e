import { EmptyState } from '@hoverbook/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n/useLocale';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { componentStrings } from './components.strings';
import { Screen } from './Screen';

/** Replaces a screen whose route names a record that does not exist. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const t = useStrings(componentStrings);
  const navigation = useAppNavigation();
  // A screen that deletes its own record stays blank during its exit transition.
  const isFocused = useIsFocused();
  return (
    <Screen title={title}>
      {isFocused && (
        <EmptyState
          icon="file-hidden"
          title={t('missingRecordTitle')}
          message={t('missingRecordMessage')}
          action={{ label: t('goBack'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
