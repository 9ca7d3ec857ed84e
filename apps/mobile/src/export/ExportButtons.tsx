import { Button, Row } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n/useLocale';
import type { CsvRow } from './csv';
import type { PdfDocument } from './document';
import { exportStrings } from './export.strings';
import { useFileExport } from './useFileExport';

interface ExportButtonsProps {
  nameParts: readonly string[];
  buildDocument: () => PdfDocument;
  buildRows: () => CsvRow[];
  isPdfDisabled?: boolean;
  isCsvDisabled?: boolean;
}

/** The footer of a screen whose content can be shared as a PDF or a CSV file. */
export function ExportButtons({
  nameParts,
  buildDocument,
  buildRows,
  isPdfDisabled,
  isCsvDisabled,
}: ExportButtonsProps): ReactNode {
  const t = useStrings(exportStrings);
  const { busyFormat, sharePdf, shareCsv } = useFileExport();
  return (
    <Row align="stretch">
      <Button
        variant="tint"
        label="CSV"
        aria-label={t('shareCsv')}
        isLoading={busyFormat === 'csv'}
        isDisabled={isCsvDisabled}
        onPress={() => shareCsv(nameParts, buildRows)}
      />
      <Button
        icon="export-variant"
        label={t('sharePdf')}
        isLoading={busyFormat === 'pdf'}
        isDisabled={isPdfDisabled}
        onPress={() => sharePdf(nameParts, buildDocument)}
        fill
      />
    </Row>
  );
}
