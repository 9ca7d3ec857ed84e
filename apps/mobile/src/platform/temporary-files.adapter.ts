import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** The app's own cache directory, then those in which Expo modules leave the user's content. */
const TEMPORARY_DIRECTORY_NAMES = [
  'temporary',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
] as const;

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns an unwritten file in a directory of its own, so that equal names do not collide. */
export function allocateTemporaryFile(fileName = 'content'): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAMES[0], randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}
