import type { AuthService } from '@hoverbook/core/auth';
import type { CampusService } from '@hoverbook/core/campus';
import type { CloudBackupService } from '@hoverbook/core/cloud-backup';
import type { ForecastSource } from '@hoverbook/core/forecast';
import type { MediaStore } from '@hoverbook/core/media-store';
import type { TrafficSource } from '@hoverbook/core/traffic';
import type { ComponentType } from 'react';
import type { DeviceStorage } from '../storage/key-value-store';
import type { AssetLoader } from './asset-loader';
import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { Gps } from './gps';
import type { ImageScaler } from './image-scaler';
import type { LinkOpener } from './link-opener';
import type { MapViewProps } from './map-view';
import type { NetworkStatus } from './network-status';
import type { PdfPrinter } from './pdf-printer';
import type { PdfViewer } from './pdf-viewer';
import type { PhotoPicker } from './photo-picker';
import type { SecureStore } from './secure-store';
import type { ShareSheet } from './share-sheet';
import type { VideoPlayer } from './video-player';
import type { ViewCapture } from './view-capture';

export interface DeviceDependencies {
  storage: DeviceStorage;
  getNowMs: () => number;
  createId: () => string;
  network: NetworkStatus;
  gps: Gps;
  files: FileStore;
  assets: AssetLoader;
  secureStore: SecureStore;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  imageScaler: ImageScaler;
  pdfPrinter: PdfPrinter;
  pdfViewer: PdfViewer;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  links: LinkOpener;
  createVideoPlayer: (uri: string) => VideoPlayer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
}

export interface ServiceDependencies {
  forecastSource: ForecastSource;
  trafficSource: TrafficSource;
  auth: AuthService;
  campus: CampusService;
  cloudBackup: CloudBackupService;
  /** Unbound in production, where photos stay on the device. */
  mediaStore?: MediaStore;
}

export type AppDependencies = DeviceDependencies & ServiceDependencies;
