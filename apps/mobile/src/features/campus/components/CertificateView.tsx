import type { ReactNode } from 'react';
import { useDependencies } from '../../../platform/useDependencies';
import { getCertificatePath } from '../campus.schema';
import { useRefreshCampus } from '../useCampusSync';
import { DocumentView, PDF_MIME_TYPE } from './DocumentView';

interface CertificateViewProps {
  id: string;
  title: string;
  campusUrl: string;
}

export function CertificateView({ id, title, campusUrl }: CertificateViewProps): ReactNode {
  const { campus } = useDependencies();
  const refreshCampus = useRefreshCampus();

  async function downloadCertificate(): Promise<Uint8Array> {
    const pdf = await campus.downloadCertificate(id);
    // The first download issues the certificate, which gives it a date.
    void refreshCampus();
    return pdf;
  }

  return (
    <DocumentView
      title={title}
      campusUrl={campusUrl}
      path={getCertificatePath(id)}
      fileName={`${title}.pdf`}
      mimeType={PDF_MIME_TYPE}
      download={downloadCertificate}
    />
  );
}
