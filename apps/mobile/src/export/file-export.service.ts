import type { Formatter } from '../i18n/formatter';
import type { AppDependencies } from '../platform/app-dependencies';
import type { AssetLoader } from '../platform/asset-loader';
import type { SharedFileOptions } from '../platform/share-sheet';
import type { PdfDocument } from './document';
import { renderDocument } from './document-html';
import type { DocumentFonts } from './document-styles';

const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  csv: 'text/csv',
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
};

export type ExportFormat = keyof typeof MIME_TYPES;

export function createFileOptions(
  nameParts: readonly string[],
  format: ExportFormat,
): SharedFileOptions {
  const baseName = nameParts.filter(Boolean).join(' - ');
  return { fileName: `${baseName}.${format}`, mimeType: MIME_TYPES[format] };
}

export async function loadDocumentFonts(assets: AssetLoader): Promise<DocumentFonts> {
  const [regularBase64, semiBoldBase64] = await Promise.all([
    assets.readBase64('fonts/Inter_400Regular.ttf'),
    assets.readBase64('fonts/Inter_600SemiBold.ttf'),
  ]);
  return { regularBase64, semiBoldBase64 };
}

/** Resolves to the temporary URI of the PDF. */
export async function printDocument(
  { assets, pdfPrinter, getNowMs }: Pick<AppDependencies, 'assets' | 'pdfPrinter' | 'getNowMs'>,
  document: PdfDocument,
  formatter: Formatter,
): Promise<string> {
  const html = renderDocument(document, {
    language: formatter.language,
    creationDate: formatter.formatDate(
      getNowMs(),
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    ),
    fonts: await loadDocumentFonts(assets),
  });
  return pdfPrinter.printToFile(html);
}
