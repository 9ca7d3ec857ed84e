import { toIsoInstant } from '@hoverbook/core/time';
import { locationSelectionValue } from '../../src/features/locations/location.schema';
import type { SampleContext } from './sample-context';

/** Selects a site outside the coverage of the fake traffic feed. */
export function loadSiteWithoutTrafficSample({ database, nowMs }: SampleContext): void {
  database.getValue(locationSelectionValue).set({
    pin: { lat: 68.35, lon: 18.83, name: 'Abisko' },
    pinnedAt: toIsoInstant(nowMs),
  });
}
