import type { ComponentType } from 'react';
import { createDevSession } from '../dev-session';
import { DevApp } from '../DevApp';
import { FakeModes } from '../fake-modes';
import { createAutomation } from './automation';
import { DesktopFrame, isDesktopWindow } from './DesktopFrame';
import { PreviewChrome } from './PreviewChrome';
import { createWebDevice } from './web-device';

export async function createRootComponent(): Promise<ComponentType> {
  const setup = window.automationSetup;
  if (!setup && isDesktopWindow()) return DesktopFrame;

  const device = await createWebDevice(() => setup?.nowMs ?? Date.now());
  const session = createDevSession(device, setup ? new FakeModes({}, null) : new FakeModes());
  if (setup) {
    await session.loadSamples(setup.sampleNames);
    session.modes.store.setState(setup.modes);
    window.automation = createAutomation(session, setup);
  }

  return function WebRoot() {
    return (
      <PreviewChrome>
        <DevApp session={session} buttonPlacement="status-bar" />
      </PreviewChrome>
    );
  };
}
