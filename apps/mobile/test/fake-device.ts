import { randomUUID } from 'node:crypto';
import type { TownRow } from '@hoverbook/core/reference-asset';
import { Platform } from 'react-native';
import { createFakeGps, FAKE_GPS_COORDINATES } from '../dev/fakeGps';
import { alwaysOnlineNetwork } from '../dev/fakeNetworkStatus';
import { createFakeSecureStore } from '../dev/fakeSecureStore';
import {
  createMemoryPickedFile,
  createMemoryWriteHandle,
  toBytes,
} from '../dev/memory-file-handles';
import { createMemoryFileStore, MEMORY_URI_PREFIX } from '../dev/memory-file-store';
import type { DeviceDependencies } from '../src/platform/app-dependencies';
import type { AssetName } from '../src/platform/asset-loader';
import { sanitizeFileName } from '../src/platform/file-name';
import type { FileContent } from '../src/platform/file-store';
import { validateWebUrl } from '../src/platform/link-opener';
import type { SharedFileOptions } from '../src/platform/share-sheet';
import type { VideoPlayer } from '../src/platform/video-player';
import type { DeviceStorage } from '../src/storage/key-value-store';
import { diskAssetLoader } from './disk-asset-loader';
import {
  createFakeDateTimePicker,
  createFakeVideoPlayer,
  FakeMapView,
  FakePdfView,
} from './fake-views';
import { MemoryKeyValueStore } from './memory-storage';

/** A test sets the inputs before the app reads them, and asserts on the outputs. */
export class FakeDeviceState {
  gpsCoordinates = FAKE_GPS_COORDINATES;
  pickedFiles: { name: string; bytes: Uint8Array }[] = [];
  pickedPhotoCount = 1;
  pickedWallClockMs: number | null = null;
  isDirectoryPickerCancelled = false;

  /** The content of a printed PDF is its HTML. */
  readonly sharedFiles: (SharedFileOptions & { bytes: Uint8Array; text: string })[] = [];
  /** The files written to the picked directory, by name. */
  readonly exportedFiles = new Map<string, Uint8Array>();
  /** Web URLs, the URIs of PDFs opened on Android, and `app-settings:`. */
  readonly openedUrls: string[] = [];
  readonly videoPlayers: VideoPlayer[] = [];
}

let iberianTownsText: string | undefined;

/** Every launch parses the towns, so tests get only those of Spain and Portugal. */
async function readAssetText(name: AssetName): Promise<string> {
  if (name !== 'reference-data/towns.bin') return diskAssetLoader.readText(name);
  if (iberianTownsText === undefined) {
    const rows: TownRow[] = JSON.parse(await diskAssetLoader.readText(name));
    iberianTownsText = JSON.stringify(
      rows.filter(([, countryCode]) => ['ES', 'PT'].includes(countryCode)),
    );
  }
  return iberianTownsText;
}

export function createFakeDevice(
  state: FakeDeviceState,
  storage: DeviceStorage,
  getNowMs: () => number,
): DeviceDependencies {
  const temporaryContentByUri = new Map<string, FileContent>();
  const files = createMemoryFileStore({ readUri });

  function createTemporaryUri(content: FileContent): string {
    const uri = `memory://temporary/${temporaryContentByUri.size}`;
    temporaryContentByUri.set(uri, content);
    return uri;
  }

  /** The content of an unknown URI is the URI itself. */
  async function readUri(uri: string): Promise<FileContent> {
    if (uri.startsWith(MEMORY_URI_PREFIX))
      return files.readBytes(uri.slice(MEMORY_URI_PREFIX.length));
    return temporaryContentByUri.get(uri) ?? uri;
  }

  async function shareContent(content: FileContent, { fileName, mimeType }: SharedFileOptions) {
    const bytes = toBytes(content);
    const text = Buffer.from(bytes).toString();
    state.sharedFiles.push({ fileName: sanitizeFileName(fileName), mimeType, bytes, text });
  }

  async function recordOpenedUrl(url: string) {
    state.openedUrls.push(url);
  }

  const createPhotoUri = () => createTemporaryUri(`photo ${temporaryContentByUri.size}`);

  return {
    storage,
    getNowMs,
    createId: randomUUID,
    network: alwaysOnlineNetwork,
    gps: createFakeGps(getNowMs, () => state.gpsCoordinates),
    files,
    assets: { ...diskAssetLoader, readText: readAssetText },
    secureStore: createFakeSecureStore(new MemoryKeyValueStore()),
    documentPicker: {
      pickFiles: async () =>
        state.pickedFiles.map(({ name, bytes }) => createMemoryPickedFile(name, bytes)),
      async pickDirectory() {
        if (state.isDirectoryPickerCancelled) return null;
        return {
          createFile: async (fileName) =>
            createMemoryWriteHandle((bytes) => state.exportedFiles.set(fileName, bytes)),
        };
      },
    },
    photoPicker: {
      getCameraPermission: async () => 'granted',
      requestCameraPermission: async () => 'granted',
      takePhoto: async () => createPhotoUri(),
      pickPhotos: async (maxCount) =>
        Array.from({ length: Math.min(maxCount, state.pickedPhotoCount) }, createPhotoUri),
    },
    imageScaler: {
      downscaleToFile: async (uri) => createTemporaryUri(await readUri(uri)),
      downscaleToDataUri: async (uri) =>
        `data:image/jpeg;base64,${Buffer.from(toBytes(await readUri(uri))).toString('base64')}`,
    },
    pdfPrinter: { printToFile: async (html) => createTemporaryUri(html) },
    pdfViewer:
      Platform.OS === 'android'
        ? { kind: 'external', openFile: recordOpenedUrl }
        : { kind: 'inline', View: FakePdfView },
    shareSheet: {
      shareContent,
      shareFile: async (uri, options) => shareContent(await readUri(uri), options),
    },
    viewCapture: { capturePng: async () => createTemporaryUri('captured view') },
    links: {
      openInAppBrowser: async (url) => recordOpenedUrl(validateWebUrl(url)),
      openExternalUrl: async (url) => recordOpenedUrl(validateWebUrl(url)),
      openAppSettings: () => recordOpenedUrl('app-settings:'),
    },
    createVideoPlayer() {
      const player = createFakeVideoPlayer();
      state.videoPlayers.push(player);
      return player;
    },
    DateTimePicker: createFakeDateTimePicker(() => state.pickedWallClockMs),
    MapView: FakeMapView,
  };
}
