import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { pdfViewer } from './pdf-viewer.adapter';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PDF_URI = 'file:///documents/certificate.pdf';

if (Platform.OS === 'android') {
  it('grants another app read access to a content URI', async () => {
    jest
      .spyOn(File.prototype, 'contentUri', 'get')
      .mockReturnValue('content://files/certificate.pdf');

    await pdfViewer.openFile(PDF_URI);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://files/certificate.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });
} else {
  it('gives the web view access to only that file', () => {
    render(<pdfViewer.View uri={PDF_URI} accessibilityLabel="Certificate" onError={jest.fn()} />);

    expect(screen.getByLabelText('Certificate').props).toMatchObject({
      source: { uri: PDF_URI },
      allowingReadAccessToURL: PDF_URI,
    });
  });
}
