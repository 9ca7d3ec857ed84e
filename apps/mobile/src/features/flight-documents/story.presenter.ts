import type { Field } from '../../export/document';
import type { Formatter } from '../../i18n/formatter';
import { UNKNOWN_VALUE } from '../../i18n/quantity-formatter';
import { createTranslator } from '../../i18n/strings';
import type { Drone } from '../drones/drone.schema';
import type { Flight } from '../flights/flight.schema';
import { flightStrings } from '../flights/flights.strings';
import type { FlightLogFigures } from '../log-import/log-figures.rules';
import { weatherCreditStrings } from '../weather/weather-credit.strings';
import { flightReportStrings } from './flight-report.strings';
import { storyStrings } from './story.strings';

const FIGURE_COUNT = 3;

/** Matches decimal and sexagesimal degrees. A site far from any town is named by its position. */
const COORDINATE_PATTERN = /\d[.,]\d{3}|\d\.\d{2}\D{1,4}\d+\.\d{2}|\d\s*[°º]\s*\d/;

export interface Story {
  title: string;
  subtitle: string;
  figures: Field[];
  outline: readonly number[];
  /** Empty unless a figure comes from the forecast. */
  credit: string;
}

interface StorySource {
  flight: Flight;
  drone: Drone | undefined;
  logFigures: FlightLogFigures | null;
}

export function describeStory(
  { flight, drone, logFigures }: StorySource,
  formatter: Formatter,
): Story {
  const t = createTranslator(storyStrings, formatter.language);
  const tReport = createTranslator(flightReportStrings, formatter.language);
  const tFlight = createTranslator(flightStrings, formatter.language);
  const tCredit = createTranslator(weatherCreditStrings, formatter.language);
  const { placeName, startAt, timeZone, weatherSnapshot } = flight;

  const wind = {
    label: t('wind'),
    value: formatter.speed.format(weatherSnapshot?.windKmh ?? null),
  };
  const figuresByPriority = [
    { label: t('flightTime'), value: formatter.formatDuration(flight.durationMin) },
    { label: tReport('distance'), value: formatter.formatDistance(logFigures?.distanceM ?? null) },
    { label: tReport('maxHeight'), value: formatter.height.format(logFigures?.maxHeightM ?? null) },
    wind,
    { label: tFlight('takeOff'), value: formatter.formatTime(startAt, timeZone) },
    { label: t('batteries'), value: formatter.formatNumber(flight.batteries) },
  ];
  const figures = figuresByPriority
    .filter(({ value }) => value !== UNKNOWN_VALUE)
    .slice(0, FIGURE_COUNT);

  const isNameShareable = placeName !== '' && !COORDINATE_PATTERN.test(placeName);
  return {
    title: isNameShareable ? placeName : t('defaultTitle'),
    subtitle: [formatter.formatDate(startAt, timeZone), drone?.name].filter(Boolean).join(' · '),
    figures,
    outline: logFigures?.outline ?? [],
    credit: figures.includes(wind) ? `${tCredit('provider')} (${tCredit('licence')})` : '',
  };
}
