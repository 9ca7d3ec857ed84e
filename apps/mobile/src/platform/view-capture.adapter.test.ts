import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './view-capture.adapter';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each(['/cache/a.png', 'file:///cache/a.png'])('returns a file URI for %s', async (location) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  expect(await viewCapture.capturePng({ current: null })).toBe('file:///cache/a.png');
});
