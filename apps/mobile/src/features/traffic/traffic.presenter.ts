import { SECOND_MS } from '@hoverbook/core/time';
import type { Formatter } from '../../i18n/formatter';
import { createTranslator } from '../../i18n/strings';
import type { Contact } from './traffic.rules';
import { trafficStrings } from './traffic.strings';

export function joinDetails(details: readonly (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "75 s ago" */
export function describeAge(ageMs: number, { language }: Formatter): string {
  const seconds = Math.max(0, Math.round(ageMs / SECOND_MS));
  return createTranslator(trafficStrings, language)('secondsAgo', { seconds });
}

/** "4.8 km E" */
export function describePosition({ distanceM, bearingDeg }: Contact, formatter: Formatter): string {
  return `${formatter.formatDistance(distanceM)} ${formatter.formatCompassPoint(bearingDeg)}`;
}

function describeAltitude(contact: Contact, formatter: Formatter): string {
  const t = createTranslator(trafficStrings, formatter.language);
  if (contact.isOnGround) return t('onGround');
  const altitudeFt = contact.altitudeFt ?? contact.geometricAltitudeFt;
  return altitudeFt === null ? t('altitudeUnknown') : `${formatter.formatNumber(altitudeFt)} ft`;
}

/** "7,400 ft · 230 kt". Aviation uses these units whatever the pilot's settings are. */
export function describeMotion(contact: Contact, formatter: Formatter): string {
  return joinDetails([
    describeAltitude(contact, formatter),
    contact.speedKt !== null && `${formatter.formatNumber(contact.speedKt)} kt`,
    contact.isStale && describeAge(contact.ageMs, formatter),
  ]);
}
