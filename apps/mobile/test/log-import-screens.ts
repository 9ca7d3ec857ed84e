import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { toBytes } from '../dev/memory-file-handles';
import { droneCollection } from '../src/features/drones/drone.schema';
import type { FileContent } from '../src/platform/file-store';
import { SIMULATED_DRONE } from './log-importer';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';
import { pressButton } from './user-actions';

/** The first import also loads the town index. */
const READ_TIMEOUT_MS = 30_000;

export function renderImportScreen(options: RenderAppOptions = {}) {
  return renderApp({
    seed: (database) => database.getCollection(droneCollection).save(SIMULATED_DRONE),
    route: { name: 'LogImport' },
    ...options,
  });
}

/** Picks the files and waits until all of them are read. */
export async function chooseLogFiles(app: RenderedApp, contentByName: Record<string, FileContent>) {
  app.device.pickedFiles = Object.entries(contentByName).map(([name, content]) => ({
    name,
    bytes: toBytes(content),
  }));
  await pressButton('Choose files');
  await screen.findByRole(
    'button',
    { name: /^Save|^Choose other files/ },
    { timeout: READ_TIMEOUT_MS },
  );
}

export async function importAndOpenReplay(content: FileContent) {
  const app = await renderImportScreen();
  await chooseLogFiles(app, { 'flight.txt': content });
  await pressButton('Save to logbook');
  await screen.findByRole('button', { name: 'More actions' }, { timeout: READ_TIMEOUT_MS });
  return app;
}

export function getChartCursorOffsets(): number[] {
  return screen
    .getAllByTestId('chart-cursor')
    .map((cursor) => StyleSheet.flatten(cursor.props.style).transform[0].translateX);
}
