import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useCampusContent } from './campus.store';
import { campusStrings } from './campus.strings';
import { CertificateView } from './components/CertificateView';

export function CertificateScreen({ route }: ScreenProps<'Certificate'>): ReactNode {
  const t = useStrings(campusStrings);
  const certificate = useCampusContent()?.certificates.find(
    ({ id }) => id === route.params.certificateId,
  );
  if (!certificate) return <MissingRecordScreen title={t('kind.certificate')} />;
  return (
    <CertificateView id={certificate.id} title={certificate.title} campusUrl={certificate.pdfUrl} />
  );
}
