import type { Coordinates } from '@hoverbook/core/geodesy';
import {
  DISTANCE_CONVERTERS,
  HEIGHT_CONVERTERS,
  SPEED_CONVERTERS,
  TEMPERATURE_CONVERTERS,
  type UnitConverter,
  type UnitPreferences,
} from '@hoverbook/core/units';
import type { Language } from './language';

/** Shown for `null`: an unknown value never reads as zero. */
export const UNKNOWN_VALUE = '–';

/** A display unit. Both functions take a value in the stored unit. */
export interface DisplayUnit extends UnitConverter {
  /** "14" */
  formatValue: (storedValue: number | null, maxFractionDigits?: number) => string;
  /** "14 km/h" */
  format: (storedValue: number | null, maxFractionDigits?: number) => string;
}

export interface QuantityFormatter {
  /** From km/h. */
  speed: DisplayUnit;
  /** From metres, to m or ft. */
  height: DisplayUnit;
  /** From metres, to km or mi. */
  distance: DisplayUnit;
  /** From °C. */
  temperature: DisplayUnit;
  formatNumber: (value: number | null, maxFractionDigits?: number) => string;
  /** Returns the text of a number field: ungrouped, and empty for `null`. */
  formatNumberInput: (value: number | null) => string;
  /** Selects the unit by magnitude: "450 m", "3.1 km", "26 km". */
  formatDistance: (distanceM: number | null) => string;
  /** "249 g", "52 kg" */
  formatWeight: (weightG: number) => string;
  /** "40.5712, −3.5310" in every language, because the comma separates the two values. */
  formatCoordinates: (coordinates: Coordinates) => string;
  /** "NW" */
  formatCompassPoint: (bearingDeg: number | null) => string;
}

const COMPASS_POINTS: Record<Language, readonly string[]> = {
  en: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  es: ['N', 'NE', 'E', 'SE', 'S', 'SO', 'O', 'NO'],
};
const DECIMAL_SEPARATORS: Record<Language, string> = { en: '.', es: ',' };
const MINUS_SIGN = '−';

export function createQuantityFormatter(
  language: Language,
  units: UnitPreferences,
): QuantityFormatter {
  const numberFormatByDigits: Intl.NumberFormat[] = [];

  function formatNumber(value: number | null, maxFractionDigits = 0): string {
    if (value === null) return UNKNOWN_VALUE;
    const numberFormat = (numberFormatByDigits[maxFractionDigits] ??= new Intl.NumberFormat(
      language,
      { maximumFractionDigits: maxFractionDigits },
    ));
    const magnitude = numberFormat.format(Math.abs(value));
    return value < 0 && magnitude !== '0' ? `${MINUS_SIGN}${magnitude}` : magnitude;
  }

  function createDisplayUnit(converter: UnitConverter): DisplayUnit {
    const formatValue: DisplayUnit['formatValue'] = (storedValue, maxFractionDigits) =>
      storedValue === null
        ? UNKNOWN_VALUE
        : formatNumber(converter.toDisplay(storedValue), maxFractionDigits);
    const format: DisplayUnit['format'] = (storedValue, maxFractionDigits) =>
      storedValue === null
        ? UNKNOWN_VALUE
        : `${formatValue(storedValue, maxFractionDigits)} ${converter.symbol}`;
    return { ...converter, formatValue, format };
  }

  const height = createDisplayUnit(HEIGHT_CONVERTERS[units.distanceUnit]);
  const distance = createDisplayUnit(DISTANCE_CONVERTERS[units.distanceUnit]);

  return {
    speed: createDisplayUnit(SPEED_CONVERTERS[units.windUnit]),
    temperature: createDisplayUnit(TEMPERATURE_CONVERTERS[units.temperatureUnit]),
    height,
    distance,
    formatNumber,
    formatNumberInput(value) {
      if (value === null) return '';
      // A trailing zero keeps "1.125" from parsing as ambiguous when the form is saved again.
      const text = String(value).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');
      return text.replace('.', DECIMAL_SEPARATORS[language]);
    },
    formatDistance(distanceM) {
      if (distanceM === null) return UNKNOWN_VALUE;
      if (Math.round(height.toDisplay(distanceM)) < 1000) return height.format(distanceM);
      return distance.format(distanceM, distance.toDisplay(distanceM) < 10 ? 1 : 0);
    },
    formatWeight: (weightG) =>
      weightG < 1000 ? `${formatNumber(weightG)} g` : `${formatNumber(weightG / 1000, 2)} kg`,
    formatCoordinates: ({ lat, lon }) =>
      `${lat.toFixed(4)}, ${lon.toFixed(4)}`.replaceAll('-', MINUS_SIGN),
    formatCompassPoint(bearingDeg) {
      if (bearingDeg === null) return UNKNOWN_VALUE;
      return COMPASS_POINTS[language].at(Math.round(bearingDeg / 45) % 8) ?? UNKNOWN_VALUE;
    },
  };
}
