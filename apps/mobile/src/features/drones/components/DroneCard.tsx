import { Badge, Card, Icon, IconTile, Row, Stack, Stat, StatRow, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { Drone } from '../drone.schema';
import { droneStrings } from '../drones.strings';

interface DroneCardProps {
  drone: Drone;
  summary: string;
  isActive: boolean;
  onPress: () => void;
}

export function DroneCard({ drone, summary, isActive, onPress }: DroneCardProps): ReactNode {
  const t = useStrings(droneStrings);
  const { speed, temperature } = useFormatter();
  const subtitle = [drone.classMark, summary].filter(Boolean).join(' · ');
  return (
    <Card
      aria-label={[drone.name, subtitle, isActive && t('active')].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row gap="md">
        <IconTile icon="quadcopter" tone={isActive ? 'brand' : 'neutral'} />
        <Stack gap="none" fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {drone.name}
          </Text>
          <Text variant="caption" color="tertiary">
            {subtitle}
          </Text>
        </Stack>
        {isActive ? (
          <Badge label={t('active')} tone="brand" />
        ) : (
          <Icon name="dots-horizontal" color="tertiary" />
        )}
      </Row>
      <StatRow>
        <Stat
          label={t('maxWind')}
          value={speed.formatValue(drone.maxWindKmh)}
          unit={speed.symbol}
        />
        <Stat
          label={t('maxGust')}
          value={speed.formatValue(drone.maxGustKmh)}
          unit={speed.symbol}
        />
        <View style={styles.temperature}>
          <Stat
            label={t('temperature')}
            value={t('temperatureRange', {
              min: temperature.formatValue(drone.minTempC),
              max: temperature.formatValue(drone.maxTempC),
            })}
            unit={temperature.symbol}
          />
        </View>
      </StatRow>
    </Card>
  );
}

// Fits a range with a negative minimum, so that the columns of all cards align.
const styles = StyleSheet.create({ temperature: { minWidth: 96 } });
