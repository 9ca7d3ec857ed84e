import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { agroFormStrings } from './agro-form.strings';
import { AgroReportForm } from './components/AgroReportForm';

export function AgroReportFormScreen({
  route,
  navigation,
}: ScreenProps<'AgroReportForm'>): ReactNode {
  const t = useStrings(agroFormStrings);
  return (
    <AgroReportForm
      target={route.params}
      title={t('editTitle')}
      onSaved={() => navigation.goBack()}
    />
  );
}
