/** At 4 bytes a character, the name stays within the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N} ._,()-]+/gu;

function splitFileName(fileName: string): { baseName: string; extension: string } {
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

/** Appends " (2)", " (3)" and so on until the name is not in `existingNames`. */
export function findUnusedFileName(fileName: string, existingNames: readonly string[]): string {
  const { baseName, extension } = splitFileName(fileName);
  let candidate = fileName;
  for (let suffix = 2; existingNames.includes(candidate); suffix += 1) {
    candidate = `${baseName} (${suffix})${extension}`;
  }
  return candidate;
}
