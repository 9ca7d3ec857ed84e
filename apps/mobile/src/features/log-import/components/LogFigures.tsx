import { Stat, StatRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { FlightLogFigures } from '../log-figures.rules';
import { logStrings } from '../log-import.strings';

export function LogFigures({ figures }: { figures: FlightLogFigures }): ReactNode {
  const t = useStrings(logStrings);
  const { formatDistance, formatNumber, height, speed } = useFormatter();
  const { distanceM, maxHeightM, maxSpeedKmh, batteryEndPct } = figures;
  const quantities = [
    { label: t('distance'), text: formatDistance(distanceM) },
    { label: t('maxHeight'), text: height.format(maxHeightM) },
    { label: t('maxSpeed'), text: speed.format(maxSpeedKmh) },
    ...(batteryEndPct === null
      ? []
      : [{ label: t('batteryLeft'), text: `${formatNumber(batteryEndPct)} %` }]),
  ];
  return (
    <StatRow>
      {quantities.map(({ label, text }) => {
        const [value = text, unit] = text.split(/\s/);
        return <Stat key={label} label={label} value={value} unit={unit} />;
      })}
    </StatRow>
  );
}
