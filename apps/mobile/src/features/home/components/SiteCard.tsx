import { preventLineBreaks } from '@hoverbook/core/text';
import { Card, Icon, MIN_TOUCH_TARGET, Pressable, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Coordinates } from '@hoverbook/core/geodesy';
import { CurrentWeather } from '../../weather/CurrentWeather';
import { describeUpdate } from '../../weather/outlook.presenter';
import type { OutlookState } from '../../weather/useOutlook';
import { ZoneLine } from '../../zones/ZoneLine';
import { homeStrings } from '../home.strings';

interface SiteCardProps {
  name: string;
  coordinates: Coordinates;
  heightM: number;
  weather: OutlookState;
}

/** The weather verdict and the zones at the current location. */
export function SiteCard({ name, coordinates, heightM, weather }: SiteCardProps): ReactNode {
  const t = useStrings(homeStrings);
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const height = t('atHeight', { height: formatter.height.format(heightM) });
  const site = `${name} · ${preventLineBreaks(height)}`;
  return (
    <Card>
      <Row justify="space-between" style={styles.header}>
        <Pressable
          aria-label={`${t('changeLocation')}: ${site}`}
          onPress={() => navigation.navigate('LocationPicker')}
          style={styles.site}
        >
          <Icon name="map-marker" size={14} color="tertiary" />
          <Text variant="caption" color="tertiary" numberOfLines={2}>
            {site}
          </Text>
        </Pressable>
        {weather.outlook && (
          <Text
            variant="caption"
            color={weather.isStale ? 'warning' : 'tertiary'}
            align="right"
            style={styles.updateTime}
          >
            {describeUpdate(weather.outlook, formatter)}
          </Text>
        )}
      </Row>
      <CurrentWeather state={weather} />
      <ZoneLine point={coordinates} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding and the gap below.
  header: { marginVertical: -spacing.md },
  site: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.md,
  },
  updateTime: { flexShrink: 0, maxWidth: '46%' },
});
