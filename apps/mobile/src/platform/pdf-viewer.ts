import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}

/**
 * iOS renders a PDF in a view that fills its parent. Android's web view cannot, so the file opens
 * in another app, and `openFile` rejects if none is installed.
 */
export type PdfViewer =
  | { kind: 'inline'; View: ComponentType<PdfViewProps> }
  | { kind: 'external'; openFile: (uri: string) => Promise<void> };
