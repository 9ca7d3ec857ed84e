import { createContext, use } from 'react';

/** Translated names of the controls that components add on their own. */
export interface UiLabels {
  cancel: string;
  clear: string;
  close: string;
  decrease: string;
  increase: string;
  loading: string;
  resizePanel: string;
  toggleSign: string;
}

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  const labels = use(UiLabelsContext);
  if (!labels) throw new Error('useUiLabels was called outside UiProvider');
  return labels;
}
