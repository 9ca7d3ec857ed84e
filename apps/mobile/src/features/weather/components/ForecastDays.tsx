import { Callout, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { describeUpdate } from '../outlook.presenter';
import type { Outlook, OutlookDay } from '../outlook.rules';
import { weatherCreditStrings } from '../weather-credit.strings';
import { weatherStrings } from '../weather.strings';
import { WeatherCredit } from '../WeatherCredit';
import { DayChips } from './DayChips';
import { HourSheet } from './HourSheet';
import { HourTable } from './HourTable';
import { WindCard } from './WindCard';

function KpNotice({ day, timeZone }: { day: OutlookDay; timeZone: string }): ReactNode {
  const t = useStrings(weatherStrings);
  const { formatTime } = useFormatter();
  if (day.kpUncheckedFromMs === null) return null;
  const message =
    day.kpUncheckedFromMs === day.hours[0]?.startMs
      ? t('kpUnchecked')
      : t('kpUncheckedFrom', { time: formatTime(day.kpUncheckedFromMs, timeZone) });
  return <Callout tone="brand" icon="satellite-variant" message={message} />;
}

interface ForecastDaysProps {
  outlook: Outlook;
  droneName: string | null;
}

export function ForecastDays({ outlook, droneName }: ForecastDaysProps): ReactNode {
  const t = useStrings(weatherStrings);
  const tCredit = useStrings(weatherCreditStrings);
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [selectedHourMs, setSelectedHourMs] = useState<number | null>(null);
  const { days, hours, timeZone } = outlook;
  const day = days.find(({ date }) => date === selectedDate) ?? days[0];
  const selectedHour = hours.find(({ startMs }) => startMs === selectedHourMs);
  if (!day) return null;

  return (
    <>
      <DayChips outlook={outlook} selectedDate={day.date} onSelect={setSelectedDate} />
      <WindCard outlook={outlook} day={day} />
      <KpNotice day={day} timeZone={timeZone} />
      <HourTable
        hours={day.hours}
        timeZone={timeZone}
        isToday={day === days[0]}
        onSelectHour={setSelectedHourMs}
      />
      <Text variant="label" color="tertiary" align="center">
        {describeUpdate(outlook, formatter)} · {t('siteTime')}
        {'\n'}
        {tCredit('modification')}
      </Text>
      <WeatherCredit isCentered />
      {selectedHour && (
        <HourSheet
          assessment={selectedHour}
          timeZone={timeZone}
          droneName={droneName}
          onClose={() => setSelectedHourMs(null)}
        />
      )}
    </>
  );
}
