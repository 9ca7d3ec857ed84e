import type { Formatter } from '../../i18n/formatter';
import { UNKNOWN_VALUE } from '../../i18n/quantity-formatter';
import { createTranslator } from '../../i18n/strings';
import { CONDITION_NAMES, type ConditionName, type SprayConditions } from './agro-report.schema';
import {
  assessDrift,
  calculateDeltaTC,
  type DriftConditions,
  type DriftFinding,
  getConditionSource,
  MAX_SPRAY_TEMP_C,
  SPRAY_WIND_LIMIT_KMH,
} from './spray-conditions.rules';
import { sprayConditionStrings } from './spray-conditions.strings';

const FORECAST_WIND_HEIGHT_M = 10;

interface ConditionDescription {
  label: string;
  value: string;
  source: string;
}

interface DriftDescription extends DriftFinding {
  title: string;
  message: string;
}

export function describeConditionSource(
  conditions: SprayConditions,
  name: ConditionName,
  formatter: Formatter,
): string {
  const t = createTranslator(sprayConditionStrings, formatter.language);
  const source = getConditionSource(conditions, name);
  return source === 'forecast' && name === 'windKmh'
    ? t('source.forecastWind', { height: formatter.height.format(FORECAST_WIND_HEIGHT_M) })
    : t(`source.${source}`);
}

/** Spraying guidance gives Delta T in °C, whatever the pilot's temperature unit. */
export function formatDeltaT(deltaTC: number | null, formatter: Formatter): string {
  return deltaTC === null ? UNKNOWN_VALUE : `${formatter.formatNumber(deltaTC, 1)} °C`;
}

export function describeConditions(
  conditions: SprayConditions,
  formatter: Formatter,
): ConditionDescription[] {
  const t = createTranslator(sprayConditionStrings, formatter.language);
  const deltaTC = calculateDeltaTC(conditions);
  const valueByName: Record<ConditionName, string> = {
    windKmh: formatter.speed.format(conditions.windKmh, 1),
    windDirectionDeg: formatter.formatCompassPoint(conditions.windDirectionDeg),
    tempC: formatter.temperature.format(conditions.tempC, 1),
    humidityPct: conditions.humidityPct === null ? UNKNOWN_VALUE : `${conditions.humidityPct} %`,
  };
  return [
    ...CONDITION_NAMES.map((name) => ({
      label: t(name),
      value: valueByName[name],
      source: describeConditionSource(conditions, name, formatter),
    })),
    {
      label: t('deltaT'),
      value: formatDeltaT(deltaTC, formatter),
      source: t(deltaTC === null ? 'source.unknown' : 'source.calculated'),
    },
  ];
}

export function describeDrift(
  conditions: DriftConditions,
  formatter: Formatter,
): DriftDescription[] {
  const t = createTranslator(sprayConditionStrings, formatter.language);

  function getMessage({ kind }: DriftFinding): string {
    switch (kind) {
      case 'wind_above_limit':
      case 'wind_strong':
      case 'wind_unsuitable':
        return t('windLimit', { limit: formatter.speed.format(SPRAY_WIND_LIMIT_KMH, 1) });
      case 'temperature_high':
        return t(`${kind}.message`, { limit: formatter.temperature.format(MAX_SPRAY_TEMP_C) });
      default:
        return t(`${kind}.message`);
    }
  }

  return assessDrift(conditions).map((finding) => ({
    ...finding,
    title: t(`${finding.kind}.title`),
    message: getMessage(finding),
  }));
}
