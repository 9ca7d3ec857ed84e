import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from './pdf-printer';

const A4_SIZE_PT = { width: 595, height: 842 };

export const pdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android's web view otherwise applies the system font scale, which overflows the pages.
      textZoom: 100,
    });
    return uri;
  },
};
