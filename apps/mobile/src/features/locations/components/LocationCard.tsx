import { preventLineBreaks } from '@hoverbook/core/text';
import { Button, Card, Stack, spacing, Text } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/useDependencies';
import { useCollection, useRecords } from '../../../storage/useDatabase';
import type { LocationSource } from '../current-location.rules';
import { createPinMarker, createPositionMarker } from '../location-markers';
import type { NamedLocation } from '../location.schema';
import { locationStrings } from '../locations.strings';
import { findSiteAt } from '../place-name.rules';
import { savedSiteCollection } from '../saved-site.schema';
import { SiteNameSheet } from './SiteNameSheet';

const MAP_ZOOM = 10.5;

interface LocationCardProps {
  location: NamedLocation;
  source: LocationSource;
}

/** Shows the selected location and where it came from, and saves it as a site. */
export function LocationCard({ location, source }: LocationCardProps): ReactNode {
  const t = useStrings(locationStrings);
  const { formatCoordinates } = useFormatter();
  const { MapView } = useDependencies();
  const siteCollection = useCollection(savedSiteCollection);
  const isSaved = findSiteAt(location, useRecords(savedSiteCollection)) !== undefined;
  const [locationToSave, setLocationToSave] = useState<NamedLocation | null>(null);
  const { name, ...center } = location;

  return (
    <Card gap="none" style={styles.card}>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('mapLabel', { name })}
          camera={{ center, zoom: MAP_ZOOM }}
          markers={[source === 'gps' ? createPositionMarker(center) : createPinMarker(center)]}
          isInteractive={false}
        />
      </View>
      <Stack style={styles.details}>
        <Stack gap="xxs">
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="tertiary">
            {`${t(`source.${source}`)} · ${preventLineBreaks(formatCoordinates(center))}`}
          </Text>
        </Stack>
        {!isSaved && (
          <Button
            label={t('saveSite')}
            icon="star-outline"
            variant="tint"
            size="small"
            onPress={() => setLocationToSave(location)}
            style={styles.saveButton}
          />
        )}
      </Stack>
      {locationToSave && (
        <SiteNameSheet
          title={t('saveSite')}
          initialName={locationToSave.name}
          writeSite={(siteName) => siteCollection.create({ ...locationToSave, name: siteName })}
          onClose={() => setLocationToSave(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  map: { height: 132 },
  details: { padding: spacing.lg, paddingTop: spacing.md },
  saveButton: { alignSelf: 'flex-start' },
});
