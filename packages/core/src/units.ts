export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_NAUTICAL_MILE = 1852;

export const WIND_UNITS = ['kmh', 'ms', 'kt', 'mph'] as const;
export const DISTANCE_UNITS = ['metric', 'imperial'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

export type WindUnit = (typeof WIND_UNITS)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export interface UnitPreferences {
  windUnit: WindUnit;
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
}

/** Converts between the stored unit (km/h, m or °C) and one display unit. */
export interface UnitConverter {
  symbol: string;
  toDisplay: (storedValue: number) => number;
  toStored: (displayValue: number) => number;
}

function createLinearConverter(symbol: string, storedPerDisplayUnit: number): UnitConverter {
  return {
    symbol,
    toDisplay: (storedValue) => storedValue / storedPerDisplayUnit,
    toStored: (displayValue) => displayValue * storedPerDisplayUnit,
  };
}

/** The stored unit is km/h. */
export const SPEED_CONVERTERS: Record<WindUnit, UnitConverter> = {
  kmh: createLinearConverter('km/h', 1),
  ms: createLinearConverter('m/s', 3.6),
  kt: createLinearConverter('kt', METRES_PER_NAUTICAL_MILE / 1000),
  mph: createLinearConverter('mph', METRES_PER_MILE / 1000),
};

/** The stored unit is metres. */
export const HEIGHT_CONVERTERS: Record<DistanceUnit, UnitConverter> = {
  metric: createLinearConverter('m', 1),
  imperial: createLinearConverter('ft', METRES_PER_FOOT),
};

/** The stored unit is metres. */
export const DISTANCE_CONVERTERS: Record<DistanceUnit, UnitConverter> = {
  metric: createLinearConverter('km', 1000),
  imperial: createLinearConverter('mi', METRES_PER_MILE),
};

/** The stored unit is °C. */
export const TEMPERATURE_CONVERTERS: Record<TemperatureUnit, UnitConverter> = {
  celsius: createLinearConverter('°C', 1),
  fahrenheit: {
    symbol: '°F',
    toDisplay: (tempC) => tempC * 1.8 + 32,
    toStored: (tempF) => (tempF - 32) / 1.8,
  },
};
