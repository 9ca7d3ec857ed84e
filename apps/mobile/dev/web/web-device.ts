import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import type { DeviceDependencies } from '../../src/platform/app-dependencies';
import { gps } from '../../src/platform/gps.adapter';
import { imageScaler } from '../../src/platform/image-scaler.adapter';
import { linkOpener } from '../../src/platform/link-opener.adapter';
import { photoPicker } from '../../src/platform/photo-picker.adapter';
import { createDeviceStorage } from '../../src/platform/storage.adapter';
import { viewCapture } from '../../src/platform/view-capture.adapter';
import { alwaysOnlineNetwork } from '../fakeNetworkStatus';
import { createFakeSecureStore } from '../fakeSecureStore';
import { PreviewMap } from './PreviewMap';
import { webDocumentPicker, webPdfPrinter, webPdfViewer, webShareSheet } from './web-documents';
import { openWebFileStore, webAssetLoader } from './web-files';
import { createWebVideoPlayer } from './web-video-player';
import { WebDateTimePicker } from './WebDateTimePicker';

/** Uses the phone's adapter wherever its library also runs in a browser. */
export async function createWebDevice(getNowMs: () => number): Promise<DeviceDependencies> {
  return {
    storage: createDeviceStorage(),
    getNowMs,
    createId: randomUUID,
    network: alwaysOnlineNetwork,
    gps,
    files: await openWebFileStore(),
    assets: webAssetLoader,
    secureStore: createFakeSecureStore(createMMKV({ id: 'secure-store' })),
    documentPicker: webDocumentPicker,
    photoPicker,
    imageScaler,
    pdfPrinter: webPdfPrinter,
    pdfViewer: webPdfViewer,
    shareSheet: webShareSheet,
    viewCapture,
    links: {
      ...linkOpener,
      openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    createVideoPlayer: createWebVideoPlayer,
    DateTimePicker: WebDateTimePicker,
    MapView: PreviewMap,
  };
}
