import { randomUUID } from 'expo-crypto';
import type { DeviceDependencies } from './app-dependencies';
import type { AppSettings } from './app-settings';
import { assetLoader } from './asset-loader.adapter';
import { DateTimePicker } from './date-time-picker.adapter';
import { documentPicker } from './document-picker.adapter';
import { fileStore } from './file-store.adapter';
import { gps } from './gps.adapter';
import { imageScaler } from './image-scaler.adapter';
import { linkOpener } from './link-opener.adapter';
import { createMapView } from './map-view.adapter';
import { createNetworkStatus } from './network-status.adapter';
import { pdfPrinter } from './pdf-printer.adapter';
import { pdfViewer } from './pdf-viewer.adapter';
import { photoPicker } from './photo-picker.adapter';
import { secureStore } from './secure-store.adapter';
import { shareSheet } from './share-sheet.adapter';
import { createDeviceStorage } from './storage.adapter';
import { createVideoPlayer } from './video-player.adapter';
import { viewCapture } from './view-capture.adapter';

export function createDeviceDependencies(settings: AppSettings): DeviceDependencies {
  return {
    storage: createDeviceStorage(),
    getNowMs: Date.now,
    createId: randomUUID,
    network: createNetworkStatus(),
    gps,
    files: fileStore,
    assets: assetLoader,
    secureStore,
    documentPicker,
    photoPicker,
    imageScaler,
    pdfPrinter,
    pdfViewer,
    shareSheet,
    viewCapture,
    links: linkOpener,
    createVideoPlayer,
    DateTimePicker,
    MapView: createMapView(settings.mapboxAccessToken),
  };
}
