/** Reads the zone on every call: it changes when the pilot travels. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
