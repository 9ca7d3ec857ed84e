import type { Coordinates } from '@hoverbook/core/geodesy';
import type { ZoneSnapshot } from '../flights/snapshot.schema';
import { createBoxAround } from './bounding-box';
import { findCoverage, type ZoneCoverage } from './zone-coverage.rules';
import {
  findRestrictions,
  isOverheadZone,
  QUERY_RADIUS_M,
  type Restriction,
} from './zone-query.rules';
import { loadZoneIndex, loadZones, type TextAssets } from './zones.repository';

export interface ZoneReport {
  point: Coordinates;
  /** Nearest first, overhead zones included. */
  restrictions: Restriction[];
  coverage: ZoneCoverage;
}

export type RecordedRestriction = ZoneSnapshot['restrictions'][number];

export async function checkZones(assets: TextAssets, point: Coordinates): Promise<ZoneReport> {
  const index = await loadZoneIndex(assets);
  const zones = await loadZones(assets, createBoxAround(point, QUERY_RADIUS_M));
  return {
    point,
    restrictions: findRestrictions(zones, point),
    coverage: findCoverage(index, point),
  };
}

export function toRecordedRestriction({ zone, distanceM }: Restriction): RecordedRestriction {
  return {
    name: zone.name,
    type: zone.type,
    distanceM,
    ruleRef: zone.ruleRef,
  };
}

/** A snapshot stores no heights, so it omits overhead zones: they would read as "Inside". */
export function createZoneSnapshot({ restrictions, coverage }: ZoneReport): ZoneSnapshot {
  return {
    restrictions: restrictions
      .filter(({ zone }) => !isOverheadZone(zone))
      .map(toRecordedRestriction),
    coveredTypes: coverage.coveredTypes,
    dataDate: coverage.dataDate,
  };
}
