import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker, PickedFile } from '../../src/platform/document-picker';
import { sanitizeFileName } from '../../src/platform/file-name';
import type { PdfPrinter } from '../../src/platform/pdf-printer';
import type { PdfViewer } from '../../src/platform/pdf-viewer';
import type { ShareSheet } from '../../src/platform/share-sheet';
import { createMemoryReadHandle, createMemoryWriteHandle, toBytes } from '../memory-file-handles';

const HTML_MIME_TYPE = 'text/html';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = sanitizeFileName(fileName);
  link.click();
}

function openPrintDialog(htmlUri: string): void {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.src = htmlUri;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

/** A browser creates a PDF only in its print dialog, so the file stays HTML until it is shared. */
export const webPdfPrinter: PdfPrinter = {
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: HTML_MIME_TYPE })),
};

export const webShareSheet: ShareSheet = {
  async shareFile(uri, { fileName }) {
    const blob = await (await fetch(uri)).blob();
    if (blob.type === HTML_MIME_TYPE) openPrintDialog(uri);
    else downloadBlob(blob, fileName);
  },
  shareContent: async (content, { fileName, mimeType }) =>
    downloadBlob(new Blob([toBytes(content)], { type: mimeType }), fileName),
};

export const webPdfViewer: PdfViewer = {
  kind: 'inline',
  View: ({ uri, accessibilityLabel }) => (
    <iframe
      title={accessibilityLabel}
      src={`${uri}#toolbar=0&view=FitH`}
      style={{ flex: 1, border: 0 }}
    />
  ),
};

function toPickedFile(file: File): PickedFile {
  const readBytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes,
    openReadHandle: async () => createMemoryReadHandle(await readBytes()),
  };
}

/** The picked directory is the browser's download directory. */
export const webDocumentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return assets?.flatMap(({ file }) => (file ? toPickedFile(file) : [])) ?? [];
  },
  pickDirectory: async () => ({
    createFile: async (fileName, mimeType) =>
      createMemoryWriteHandle((bytes) => webShareSheet.shareContent(bytes, { fileName, mimeType })),
  }),
};
