import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { PdfDocument } from '../src/export/document';
import { renderDocument } from '../src/export/document-html';
import { loadDocumentFonts } from '../src/export/file-export.service';
import { DEFAULT_SETTINGS } from '../src/features/settings/settings.schema';
import { createFormatter, type Formatter } from '../src/i18n/formatter';
import { TEST_NOW } from './builders';
import { diskAssetLoader } from './disk-asset-loader';
import type { PrintedPdf } from './print-pdf';

const PRINT_SCRIPT_PATH = path.join(__dirname, 'print-pdf.ts');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export const TEST_FORMATTERS = {
  en: createFormatter('en', DEFAULT_SETTINGS),
  es: createFormatter('es', DEFAULT_SETTINGS),
};

export const FULL_DISCLAIMER = {
  en: 'Zone and regulation information is for guidance only and comes from public sources. It does not replace checking with the aviation authority or getting the permissions an operation needs. The pilot is always responsible for the flight.',
  es: 'La información sobre zonas y normativa es solo orientativa y procede de fuentes públicas. No sustituye la consulta a la autoridad aeronáutica ni la obtención de los permisos que requiera la operación. El piloto es siempre responsable del vuelo.',
};

/** Prints `html` in Chromium. With PDF_OUTPUT_DIR set, the PDF is also written there. */
async function printHtml(html: string): Promise<PrintedPdf> {
  const execution = promisify(execFile)(process.execPath, ['--import', 'tsx', PRINT_SCRIPT_PATH], {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  execution.child.stdin?.end(html);
  return JSON.parse((await execution).stdout);
}

export async function printTestDocument(
  document: PdfDocument,
  formatter: Formatter,
): Promise<PrintedPdf> {
  const html = renderDocument(document, {
    language: formatter.language,
    creationDate: formatter.formatDate(TEST_NOW, 'UTC'),
    fonts: await loadDocumentFonts(diskAssetLoader),
  });
  return printHtml(html);
}

export async function readPdfPages(html: string): Promise<string[]> {
  return (await printHtml(html)).pageTexts;
}

export async function readDocumentPages(
  document: PdfDocument,
  formatter: Formatter,
): Promise<string[]> {
  return (await printTestDocument(document, formatter)).pageTexts;
}
