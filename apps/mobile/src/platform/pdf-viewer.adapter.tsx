import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfViewer, PdfViewProps } from './pdf-viewer';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function PdfView({ uri, accessibilityLabel, onError }: PdfViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      onError={onError}
    />
  );
}

async function openFile(uri: string): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: 'application/pdf',
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const pdfViewer: PdfViewer =
  Platform.OS === 'android' ? { kind: 'external', openFile } : { kind: 'inline', View: PdfView };
