import { unzip } from 'unzipit';
import { z } from 'zod';
import type { MoodleClient } from '../../moodle/moodle.client';

const MAX_ENTRY_BYTES = 4_000_000;

const manifestSchema = z.object({ mainLibrary: z.string() });

/**
 * Returns the parsed `content.json`, or `null` if the package is not an interactive video. It reads
 * by range requests, because the ZIP also holds the whole video.
 */
export async function readInteractiveVideoContent(
  moodle: MoodleClient,
  packageFile: { fileurl: string; filesize: number },
): Promise<unknown> {
  const { entries } = await unzip({
    getLength: async () => packageFile.filesize,
    read: async (offset, byteCount) =>
      new Uint8Array(
        await moodle.downloadFile(packageFile.fileurl, { range: { offset, byteCount } }),
      ),
  });

  function readJsonEntry(name: string): Promise<unknown> {
    const entry = entries[name];
    if (!entry || entry.size > MAX_ENTRY_BYTES) {
      throw new Error(`H5P entry ${name} is missing or larger than ${MAX_ENTRY_BYTES} bytes`);
    }
    return entry.json();
  }

  const { mainLibrary } = manifestSchema.parse(await readJsonEntry('h5p.json'));
  return mainLibrary === 'H5P.InteractiveVideo' ? readJsonEntry('content/content.json') : null;
}
