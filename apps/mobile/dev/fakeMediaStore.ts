import type { MediaStore } from '@hoverbook/core/media-store';
import { applyTimeout } from '@hoverbook/core/timeout';
import type { FakeEnvironment } from './fake-modes';

const TIMEOUT_MS = 10_000;

async function fetchLocalFile(localUri: string): Promise<Uint8Array> {
  const response = await fetch(localUri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Keeps files in memory. Mode `slow` delays a call, `failing` times it out, `denied` refuses it. */
export function createFakeMediaStore(
  { modes }: Pick<FakeEnvironment, 'modes'>,
  readLocalFile: (localUri: string) => Promise<Uint8Array> = fetchLocalFile,
): MediaStore {
  const contentByUrl = new Map<string, Uint8Array>();
  let uploadCount = 0;

  function simulateCall(): Promise<void> {
    if (modes.getMode('mediaStore') !== 'failing') return modes.simulateCall('mediaStore');
    return applyTimeout(new Promise(() => undefined), TIMEOUT_MS);
  }

  return {
    async put(localUri) {
      await simulateCall();
      uploadCount += 1;
      const url = `https://media.example.com/${uploadCount}`;
      contentByUrl.set(url, await readLocalFile(localUri));
      return url;
    },

    async get(url) {
      await simulateCall();
      const content = contentByUrl.get(url);
      if (!content) throw new Error(`No file exists at url (${url})`);
      return content;
    },

    async remove(url) {
      await simulateCall();
      contentByUrl.delete(url);
    },
  };
}
