import { EmptyState, IconButton, radius, showToast, Skeleton, SkeletonGroup } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { campusStrings } from '../campus.strings';
import { useAccountFile } from '../useAccountFile';
import { FailureState } from './FailureState';

export const PDF_MIME_TYPE = 'application/pdf';

interface DocumentViewProps {
  title: string;
  campusUrl: string;
  path: string;
  fileName: string;
  mimeType: string;
  download: () => Promise<Uint8Array>;
}

/** Downloads a document once, shows it if the platform can, and shares it. */
export function DocumentView({
  title,
  campusUrl,
  path,
  fileName,
  mimeType,
  download,
}: DocumentViewProps): ReactNode {
  const t = useStrings(campusStrings);
  const tCommon = useStrings(commonStrings);
  const { pdfViewer, shareSheet } = useDependencies();
  const { uri, failure, retry } = useAccountFile(path, download);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  if (!uri) {
    return (
      <Screen title={title}>
        {failure ? (
          <FailureState
            title={t('downloadFailedTitle')}
            failure={failure}
            campusUrl={campusUrl}
            onRetry={retry}
          />
        ) : (
          <SkeletonGroup>
            <Skeleton height={260} borderRadius={radius.card} />
          </SkeletonGroup>
        )}
      </Screen>
    );
  }

  const shareAction = {
    icon: 'export-variant' as const,
    label: tCommon('share'),
    onPress: (): Promise<void> =>
      shareSheet
        .shareFile(uri, { fileName, mimeType })
        .catch(() => showToast(t('shareFailed'), 'error')),
  };
  const isPdf = mimeType === PDF_MIME_TYPE;
  if (isPdf && pdfViewer.kind === 'inline' && !hasViewerFailed) {
    return (
      <Screen title={title} body="fixed" actions={<IconButton {...shareAction} />}>
        <pdfViewer.View
          uri={uri}
          accessibilityLabel={title}
          onError={() => setHasViewerFailed(true)}
        />
      </Screen>
    );
  }

  const openAction =
    isPdf && pdfViewer.kind === 'external'
      ? {
          label: t('openDocument'),
          onPress: (): Promise<void> =>
            pdfViewer.openFile(uri).catch(() => showToast(t('openFailed'), 'error')),
        }
      : undefined;
  return (
    <Screen title={title}>
      <EmptyState
        icon="file-check-outline"
        tone="brand"
        title={title}
        message={t('savedOnPhone')}
        action={openAction ?? shareAction}
        secondaryAction={openAction && shareAction}
      />
    </Screen>
  );
}
