import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  // Without a GPU, software compositing is faster than an emulated one. WebGL still works.
  '--disable-gpu-compositing',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: LAUNCH_ARGUMENTS });
}
