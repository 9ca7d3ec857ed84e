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

/** At 4 bytes a character, the name stays within the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N} ._,()-]+/gu;

export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
  return { baseName: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Returns a single path segment that every file system and URI parser accepts. */
export function sanitizeFileName(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName);
  const safeBaseName = baseName.replace(UNSAFE_CHARACTERS_PATTERN, '-').replace(/^[ .-]+/, '');
  const truncatedBaseName = [...safeBaseName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${truncatedBaseName || 'Hoverbook'}${extension}`;
}
