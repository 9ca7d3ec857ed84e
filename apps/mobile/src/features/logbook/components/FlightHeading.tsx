import { Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { Flight } from '../../flights/flight.schema';
import { flightStrings } from '../../flights/flights.strings';

/** About two lines in the `title` variant on a small phone. */
const MAX_TITLE_LENGTH = 36;

export function FlightHeading({ flight }: { flight: Flight }): ReactNode {
  const t = useStrings(flightStrings);
  const { formatDate, formatUtcOffset } = useFormatter();
  const { placeName, startAt, timeZone } = flight;
  return (
    <Stack gap="xxs">
      <Text role="heading" variant={placeName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
        {placeName || t('unknownLocation')}
      </Text>
      <Text color="secondary">
        {formatDate(startAt, timeZone, 'fullDate')} ({formatUtcOffset(startAt, timeZone)})
      </Text>
    </Stack>
  );
}
