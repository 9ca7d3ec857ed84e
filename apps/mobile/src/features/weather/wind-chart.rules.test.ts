import { buildDrone } from '../../../test/builders';
import { buildForecast } from '../../../test/forecast-builders';
import { assessHour } from './verdict.rules';
import { layOutWindChart } from './wind-chart.rules';

function layOutFirstHours(hourCount, hourOverrides = {}) {
  const limits = buildDrone({ maxWindKmh: 32, maxGustKmh: 32 });
  const hours = buildForecast(hourOverrides)
    .hours.slice(0, hourCount)
    .map((hour) => assessHour(hour, { limits, heightM: 10, nowMs: 0 }));
  return layOutWindChart(hours, limits, { width: 300, height: 100 });
}

it('leaves a gap at an unknown wind instead of plotting zero', () => {
  const { pathByFactor } = layOutFirstHours(3, { 1: { windKmh: null } });

  expect(pathByFactor.wind).toBe('M0,80L50,80M250,80L300,80');
});

it('spans the full width with only one hour left in the day', () => {
  expect(layOutFirstHours(1).pathByFactor.wind).toMatch(/^M0,80.*300,80$/);
});

it('anchors the limit label on the side with the weaker gusts', () => {
  expect(layOutFirstHours(4, { 0: { gustKmh: 35 } }).limitLabelAnchor).toBe('end');
});
