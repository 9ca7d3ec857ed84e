/*
 * Hermes accepts only the zone names that the operating system lists. iOS lists no Etc/GMT zone
 * (the zones of the open sea), and an older system lacks the names introduced after its release.
 */

/** Each value is an older name with the same present-day offsets. */
const OLDER_NAME_BY_TIME_ZONE = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Qostanay', 'Asia/Almaty'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);
const FIXED_OFFSET_PATTERN = /^Etc\/(?:UTC|GMT([+-]\d{1,2})?)$/;

function isIntlTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the name under which this device's `Intl` knows `timeZone`. */
export function findIntlTimeZone(timeZone: string): string | undefined {
  const olderName = OLDER_NAME_BY_TIME_ZONE.get(timeZone);
  return (olderName ? [timeZone, olderName] : [timeZone]).find(isIntlTimeZone);
}

/** The sign in the name is inverted: `Etc/GMT+1` is one hour behind UTC. */
export function parseFixedOffsetHours(timeZone: string): number | undefined {
  const match = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (!match) return undefined;
  return match[1] ? -Number(match[1]) : 0;
}

/** Returns whether this device can determine the UTC offsets of `timeZone`. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return FIXED_OFFSET_PATTERN.test(timeZone) || findIntlTimeZone(timeZone) !== undefined;
}
