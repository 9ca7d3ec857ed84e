export interface LinkOpener {
  /** Opens an HTTP or HTTPS `url` in the in-app browser. Rejects for any other scheme. */
  openInAppBrowser: (url: string) => Promise<void>;
  /** Passes an HTTP or HTTPS `url` to the system, so that an installed app can handle it. */
  openExternalUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings, where a blocked permission can be granted. */
  openAppSettings: () => Promise<void>;
}

export function validateWebUrl(url: string): string {
  if (!/^https?:\/\//i.test(url)) throw new RangeError('url must use the http or https scheme');
  return url;
}
