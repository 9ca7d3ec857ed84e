import { Badge, Card, defineStyles, radius, Row, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { APPEARANCE_BY_VERDICT } from '../../../components/verdict-appearance';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { measurementStrings } from '../measurement.strings';
import { describeBestWindow } from '../outlook.presenter';
import { listSunEvents, type Outlook, type OutlookDay } from '../outlook.rules';
import { SunEventLabel } from './SunEventLabel';
import { GUST_LINE_OPACITY, WindChart } from './WindChart';

const LEGEND_FACTORS = ['wind', 'gust'] as const;

export function WindCard({ outlook, day }: { outlook: Outlook; day: OutlookDay }): ReactNode {
  const styles = useStyles();
  const t = useStrings(measurementStrings);
  const formatter = useFormatter();
  const { bestWindow } = day;
  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Text role="heading" variant="rowTitle">
          {t('atHeight', { label: t('wind'), height: formatter.height.format(outlook.heightM) })}
        </Text>
        {outlook.limits && (
          <Badge
            label={describeBestWindow(bestWindow, outlook.timeZone, formatter)}
            {...(bestWindow && APPEARANCE_BY_VERDICT[bestWindow.verdict])}
          />
        )}
      </Row>
      <WindChart outlook={outlook} day={day} />
      <Row wrap justify="space-between">
        <Row>
          {LEGEND_FACTORS.map((factor) => (
            <Row key={factor} gap="xs">
              <View style={[styles.swatch, factor === 'gust' && styles.gustSwatch]} />
              <Text variant="label" color="tertiary">
                {t(factor)}
              </Text>
            </Row>
          ))}
        </Row>
        <Row>
          {listSunEvents(day).map((event) => (
            <SunEventLabel key={event.kind} event={event} timeZone={outlook.timeZone} />
          ))}
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  swatch: { width: 12, height: 3, borderRadius: radius.full, backgroundColor: colors.brand.text },
  gustSwatch: { opacity: GUST_LINE_OPACITY },
}));
