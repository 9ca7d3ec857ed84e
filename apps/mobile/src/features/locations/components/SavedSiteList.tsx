import { calculateDistanceM, type Coordinates } from '@hoverbook/core/geodesy';
import {
  ActionSheet,
  IconButton,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
  spacing,
  Stack,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { UnreadableRecordsNotice } from '../../../components/UnreadableRecordsNotice';
import { useConfirmDeletion } from '../../../components/useConfirmDeletion';
import { useSaveAction } from '../../../components/useSaveAction';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useCollection, useRecords } from '../../../storage/useDatabase';
import { locationStrings } from '../locations.strings';
import { type SavedSite, savedSiteCollection } from '../saved-site.schema';
import { PlaceRow } from './PlaceRow';
import { SiteNameSheet } from './SiteNameSheet';

interface SavedSiteListProps {
  origin: Coordinates;
  onSelect: (point: Coordinates) => void;
}

/** Lists the sites nearest to `origin` first. */
export function SavedSiteList({ origin, onSelect }: SavedSiteListProps): ReactNode {
  const t = useStrings(locationStrings);
  const tCommon = useStrings(commonStrings);
  const confirmDeletion = useConfirmDeletion();
  const save = useSaveAction();
  const siteCollection = useCollection(savedSiteCollection);
  const sites = [...useRecords(savedSiteCollection)].sort(
    (first, second) => calculateDistanceM(origin, first) - calculateDistanceM(origin, second),
  );
  const [menuSite, setMenuSite] = useState<SavedSite | null>(null);
  const [siteToRename, setSiteToRename] = useState<SavedSite | null>(null);

  async function deleteSite({ id, name }: SavedSite): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('deleteSiteTitle', { name }),
      message: t('deleteSiteMessage'),
    });
    if (isConfirmed)
      await save(() => siteCollection.remove(id), { successMessage: t('siteDeleted') });
  }

  return (
    <>
      <SectionHeader title={t('savedSites')} />
      <UnreadableRecordsNotice collections={[savedSiteCollection]} />
      <ListCard>
        {sites.length === 0 && (
          <ListRow
            icon="star-outline"
            tone="neutral"
            title={t('noSitesTitle')}
            subtitle={t('noSitesMessage')}
          />
        )}
        {sites.map((site) => (
          <Row key={site.id} style={styles.row}>
            <Stack fill>
              <PlaceRow kind="site" place={site} origin={origin} onPress={() => onSelect(site)} />
            </Stack>
            <IconButton
              icon="dots-horizontal"
              color="tertiary"
              label={t('siteActions', { name: site.name })}
              onPress={() => setMenuSite(site)}
            />
          </Row>
        ))}
      </ListCard>
      {menuSite && (
        <ActionSheet
          isOpen
          title={menuSite.name}
          onClose={() => setMenuSite(null)}
          actions={[
            {
              label: tCommon('rename'),
              icon: 'pencil-outline',
              onPress: () => setSiteToRename(menuSite),
            },
            {
              label: tCommon('delete'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteSite(menuSite),
            },
          ]}
        />
      )}
      {siteToRename && (
        <SiteNameSheet
          title={t('renameSite')}
          initialName={siteToRename.name}
          writeSite={(name) => siteCollection.update(siteToRename.id, { name })}
          onClose={() => setSiteToRename(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -spacing.sm } });
