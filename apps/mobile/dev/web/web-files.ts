import { strFromU8 } from 'fflate';
import type { AssetLoader } from '../../src/platform/asset-loader';
import { getBundledAsset } from '../../src/platform/bundled-assets';
import type { FileStore } from '../../src/platform/file-store';
import { createMemoryFileStore } from '../memory-file-store';

type Bytes = Uint8Array<ArrayBuffer>;

async function fetchBytes(uri: string): Promise<Bytes> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`uri (${uri}) returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

export const webAssetLoader: AssetLoader = {
  readText: async (name) => strFromU8(await fetchBytes(getBundledAsset(name).uri)),
  readBase64: async (name) => btoa(strFromU8(await fetchBytes(getBundledAsset(name).uri), true)),
};

const objectUrlByBytes = new WeakMap<Bytes, string>();

function getObjectUrl(path: string, bytes: Bytes = new Uint8Array()): string {
  const type = path.endsWith('.pdf') ? 'application/pdf' : '';
  const objectUrl = objectUrlByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type }));
  objectUrlByBytes.set(bytes, objectUrl);
  return objectUrl;
}

/** Holds files in memory and mirrors them to the Cache API, so that they survive a reload. */
export async function openWebFileStore(): Promise<FileStore> {
  const cache = await caches.open('files');
  const bytesByPath = new Map<string, Bytes>();
  for (const request of await cache.keys()) {
    const content = await (await cache.match(request))?.arrayBuffer();
    if (content) bytesByPath.set(new URL(request.url).pathname.slice(1), new Uint8Array(content));
  }
  return createMemoryFileStore({
    bytesByPath,
    readUri: fetchBytes,
    createUri: getObjectUrl,
    persistFile: (path, bytes) =>
      bytes ? cache.put(`/${path}`, new Response(bytes)) : cache.delete(`/${path}`),
  });
}
