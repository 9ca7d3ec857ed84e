import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from './view-capture';

export const viewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    // iOS returns a path, and Android returns a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
