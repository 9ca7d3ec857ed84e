export interface PdfPrinter {
  /** Prints `html` on A4 pages without margins and resolves to the PDF's temporary URI. */
  printToFile: (html: string) => Promise<string>;
}
