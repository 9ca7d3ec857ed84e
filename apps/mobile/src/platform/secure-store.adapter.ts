import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { z } from 'zod';
import { parseJson } from '../storage/parse-json';
import type { SecureStore } from './secure-store';

/** 500 code points are at most 2,000 bytes. Some iOS releases refuse values over 2,048 bytes. */
const CHUNK_PATTERN = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Writes alternate between two slots, so an interrupted write leaves the previous value whole. */
const manifestSchema = z.object({ slot: z.literal([0, 1]), chunkCount: z.int().min(0) });
type Manifest = z.infer<typeof manifestSchema>;

/** SecureStore accepts only keys that match /^[\w.-]+$/. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, slot: number, chunkIndex: number): string {
  return `${encodeKey(key)}.${slot}.${chunkIndex}`;
}

function listChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(key, slot, chunkIndex));
}

async function readManifest(key: string): Promise<Manifest | undefined> {
  const text = await getItemAsync(encodeKey(key), OPTIONS);
  return manifestSchema.safeParse(parseJson(text ?? undefined)).data;
}

async function deleteChunks(key: string, manifest: Manifest | undefined): Promise<void> {
  if (!manifest) return;
  await Promise.all(
    listChunkKeys(key, manifest).map((chunkKey) => deleteItemAsync(chunkKey, OPTIONS)),
  );
}

export const secureStore: SecureStore = {
  async getItem(key) {
    const manifest = await readManifest(key);
    if (!manifest) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, manifest).map((chunkKey) => getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  },
  async setItem(key, value) {
    const previousManifest = await readManifest(key);
    const slot = previousManifest?.slot === 0 ? 1 : 0;
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    await Promise.all(
      chunks.map((chunk, chunkIndex) =>
        setItemAsync(getChunkKey(key, slot, chunkIndex), chunk, OPTIONS),
      ),
    );
    await setItemAsync(
      encodeKey(key),
      JSON.stringify({ slot, chunkCount: chunks.length }),
      OPTIONS,
    );
    await deleteChunks(key, previousManifest);
  },
  async removeItem(key) {
    const manifest = await readManifest(key);
    await deleteChunks(key, manifest);
    await deleteItemAsync(encodeKey(key), OPTIONS);
  },
};
