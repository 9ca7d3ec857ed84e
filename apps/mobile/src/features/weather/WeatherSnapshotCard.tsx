import { Card, Row, SectionHeader, spacing, Stat, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VerdictBadge } from '../../components/VerdictBadge';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { Flight } from '../flights/flight.schema';
import { weatherCreditStrings } from './weather-credit.strings';
import { describeWeatherSnapshot } from './weather-snapshot.presenter';
import { WeatherCredit } from './WeatherCredit';

/** Renders nothing for a flight without start weather. */
export function WeatherSnapshotCard({ flight }: { flight: Flight }): ReactNode {
  const formatter = useFormatter();
  const t = useStrings(weatherCreditStrings);
  const snapshot = flight.weatherSnapshot;
  if (!snapshot) return null;

  const { title, rows, sourceNote } = describeWeatherSnapshot(snapshot, flight, formatter);
  return (
    <>
      <SectionHeader title={title} size="small" />
      <Card>
        <Row>
          <VerdictBadge verdict={snapshot.verdict} />
        </Row>
        <View style={styles.grid}>
          {rows.map(({ label, value, unit }, rowIndex) => (
            <View key={rowIndex} style={styles.cell}>
              <Stat label={label} value={value} unit={unit} />
            </View>
          ))}
        </View>
        <Text variant="label" color="tertiary">
          {sourceNote} {t('modification')}
        </Text>
        <WeatherCredit />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.3%', justifyContent: 'flex-end', paddingRight: spacing.xs },
});
