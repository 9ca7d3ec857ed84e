import { showToast } from '@hoverbook/ui';
import { type RefObject, useRef, useState } from 'react';
import { useFormatter, useStrings } from '../i18n/useLocale';
import type { SharedFileOptions } from '../platform/share-sheet';
import { useDependencies } from '../platform/useDependencies';
import { type CsvRow, serializeCsv } from './csv';
import type { PdfDocument } from './document';
import { exportStrings } from './export.strings';
import { createFileOptions, type ExportFormat, printDocument } from './file-export.service';

/** The parts of a file name. Put user text last, because a long name is cut at its end. */
type NameParts = readonly string[];
type Builder<T> = () => T | Promise<T>;

/** A failed export shows a toast. A call while another export runs is ignored. */
interface FileExport {
  busyFormat: ExportFormat | null;
  sharePdf: (nameParts: NameParts, buildDocument: Builder<PdfDocument>) => void;
  shareCsv: (nameParts: NameParts, buildRows: () => CsvRow[]) => void;
  shareText: (nameParts: NameParts, format: ExportFormat, buildText: Builder<string>) => void;
  sharePng: (nameParts: NameParts, viewRef: RefObject<unknown>) => void;
}

function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useFileExport(): FileExport {
  const dependencies = useDependencies();
  const { shareSheet, viewCapture } = dependencies;
  const formatter = useFormatter();
  const t = useStrings(exportStrings);
  const [busyFormat, setBusyFormat] = useState<ExportFormat | null>(null);
  const isRunningRef = useRef(false);

  async function runExport(
    nameParts: NameParts,
    format: ExportFormat,
    shareFile: (options: SharedFileOptions) => Promise<void>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setBusyFormat(format);
    try {
      // Building a long document blocks the JavaScript thread, so the busy state renders first.
      await waitForNextFrame();
      await shareFile(createFileOptions(nameParts, format));
    } catch {
      showToast(t('exportFailed'), 'error');
    } finally {
      isRunningRef.current = false;
      setBusyFormat(null);
    }
  }

  const shareText: FileExport['shareText'] = (nameParts, format, buildText) =>
    void runExport(nameParts, format, async (options) =>
      shareSheet.shareContent(await buildText(), options),
    );

  return {
    busyFormat,
    shareText,
    shareCsv: (nameParts, buildRows) =>
      shareText(nameParts, 'csv', () => serializeCsv(buildRows(), formatter.language)),
    sharePdf: (nameParts, buildDocument) =>
      void runExport(nameParts, 'pdf', async (options) => {
        const uri = await printDocument(dependencies, await buildDocument(), formatter);
        await shareSheet.shareFile(uri, options);
      }),
    sharePng: (nameParts, viewRef) =>
      void runExport(nameParts, 'png', async (options) =>
        shareSheet.shareFile(await viewCapture.capturePng(viewRef), options),
      ),
  };
}
