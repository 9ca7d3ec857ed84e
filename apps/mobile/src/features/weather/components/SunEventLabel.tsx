import { Icon, Row, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { measurementStrings } from '../measurement.strings';
import type { SunEvent } from '../outlook.rules';

const ICON_BY_KIND = { sunrise: 'weather-sunset-up', sunset: 'weather-sunset-down' } as const;

export function SunEventLabel({
  event,
  timeZone,
}: {
  event: SunEvent;
  timeZone: string;
}): ReactNode {
  const t = useStrings(measurementStrings);
  const time = useFormatter().formatTime(event.instantMs, timeZone);
  return (
    <Row accessible aria-label={`${t(event.kind)}: ${time}`} gap="xs">
      <Icon name={ICON_BY_KIND[event.kind]} size={14} color="tertiary" />
      <Text variant="label" color="tertiary" maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
    </Row>
  );
}
