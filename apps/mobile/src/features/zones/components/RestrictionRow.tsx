import { Badge, Icon, ListRow, MIN_TOUCH_TARGET, Pressable, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { RecordedRestriction } from '../zone-check.service';
import { getZoneCitation, getZoneName } from '../zone-labels';
import { zoneStrings } from '../zones.strings';
import { ZoneIcon } from './ZoneIcon';

const CITATION_HEIGHT = 28;
/** The icon tile and the gap after it. */
const TEXT_INSET = 40 + spacing.md;

interface RestrictionRowProps {
  restriction: RecordedRestriction;
  description: string;
  onPress?: () => void;
}

export function RestrictionRow({
  restriction,
  description,
  onPress,
}: RestrictionRowProps): ReactNode {
  const t = useStrings(zoneStrings);
  const { language, formatDistance } = useFormatter();
  const navigation = useAppNavigation();
  const { type, distanceM, ruleRef } = restriction;
  const name = getZoneName(restriction, language);
  const citation = getZoneCitation(ruleRef, language);
  const isInside = distanceM === 0;
  const distance = isInside ? t('inside') : formatDistance(distanceM);

  // The link is a sibling of the row: a screen reader cannot reach a control inside another.
  return (
    <View>
      <ListRow
        title={name}
        subtitle={description}
        aria-label={`${name}, ${description}, ${distance}`}
        leading={<ZoneIcon layerId={type} />}
        value={isInside ? undefined : distance}
        trailing={isInside && <Badge tone="danger" label={distance} />}
        onPress={onPress}
      />
      {citation !== '' && (
        <Pressable
          role="link"
          aria-label={t('openRule', { citation })}
          hitSlop={(MIN_TOUCH_TARGET - CITATION_HEIGHT) / 2}
          onPress={() => navigation.navigate('GlossaryTerm', { termId: ruleRef })}
          style={styles.citation}
        >
          <Text variant="caption" weight="medium" color="brand">
            {citation}
          </Text>
          <Icon name="chevron-right" size={16} color="brand" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  citation: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minHeight: CITATION_HEIGHT,
    marginTop: -14,
    marginBottom: spacing.xs,
    marginLeft: TEXT_INSET,
  },
});
