import type { RefObject } from 'react';

export interface ViewCapture {
  /**
   * Resolves to the temporary URI of a PNG with the view's size in physical pixels. The view must
   * set `collapsable={false}`.
   */
  capturePng: (viewRef: RefObject<unknown>) => Promise<string>;
}
