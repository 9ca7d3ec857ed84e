import { openBrowserAsync } from 'expo-web-browser';
import { linkOpener } from './link-opener.adapter';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens a web URL in the in-app browser', async () => {
  await linkOpener.openInAppBrowser('https://campus.example/quiz');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://campus.example/quiz');
});

it.each(['openInAppBrowser', 'openExternalUrl'] as const)(
  '%s rejects another scheme',
  async (name) => {
    await expect(linkOpener[name]('mailto:office@campus.example')).rejects.toThrow(RangeError);
  },
);
