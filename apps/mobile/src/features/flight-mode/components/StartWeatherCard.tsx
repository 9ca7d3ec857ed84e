import { Card, Stat, StatRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { getTimes } from 'suncalc';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { Flight } from '../../flights/flight.schema';
import { formatMeasurement } from '../../weather/measurement.presenter';
import { measurementStrings } from '../../weather/measurement.strings';
import { flightModeStrings } from '../flight-mode.strings';

/** Calculated on the device, so that it is known without a forecast. */
function calculateSunsetMs({ startAt, lat, lon }: Flight): number | null {
  if (lat === null || lon === null) return null;
  return getTimes(new Date(startAt), lat, lon).sunset?.getTime() ?? null;
}

export function StartWeatherCard({ flight }: { flight: Flight }): ReactNode {
  const t = useStrings(flightModeStrings);
  const tMeasurement = useStrings(measurementStrings);
  const formatter = useFormatter();
  const { windKmh = null, gustKmh = null, tempC = null } = flight.weatherSnapshot ?? {};
  const sunsetMs = calculateSunsetMs(flight);

  return (
    <Card gap="sm">
      <Text role="heading" variant="caption" color="tertiary">
        {t('startWeather')}
      </Text>
      <StatRow>
        <Stat label={tMeasurement('wind')} {...formatMeasurement('wind', windKmh, formatter)} />
        <Stat label={tMeasurement('gust')} {...formatMeasurement('gust', gustKmh, formatter)} />
        <Stat
          label={tMeasurement('temperatureShort')}
          {...formatMeasurement('temperature', tempC, formatter)}
        />
        {sunsetMs !== null && (
          <Stat
            label={tMeasurement('sunset')}
            value={formatter.formatTime(sunsetMs, flight.timeZone)}
          />
        )}
      </StatRow>
      {!flight.weatherSnapshot && (
        <Text variant="caption" color="secondary">
          {t('startWeatherMissing')}
        </Text>
      )}
    </Card>
  );
}
