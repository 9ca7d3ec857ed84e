import type { FileContent } from './file-store';

export interface SharedFileOptions {
  /** With its extension. It can contain user text: `sanitizeFileName` is applied to it. */
  fileName: string;
  mimeType: string;
}

/** Both functions also resolve when the user dismisses the sheet without sharing. */
export interface ShareSheet {
  shareFile: (uri: string, options: SharedFileOptions) => Promise<void>;
  shareContent: (content: FileContent, options: SharedFileOptions) => Promise<void>;
}
