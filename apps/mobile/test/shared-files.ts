import { waitFor } from '@testing-library/react-native';
import type { RenderedApp } from './renderApp';
import { pressButton } from './user-actions';

const EXPORT_TIMEOUT_MS = 10_000;

/** Presses a button and resolves to the file that it passes to the share sheet. */
export async function pressAndReadSharedFile(app: RenderedApp, buttonName: string | RegExp) {
  const fileIndex = app.device.sharedFiles.length;
  await pressButton(buttonName);
  await waitFor(() => expect(app.device.sharedFiles.length).toBe(fileIndex + 1), {
    timeout: EXPORT_TIMEOUT_MS,
  });
  return app.device.sharedFiles[fileIndex];
}
