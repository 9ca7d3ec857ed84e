import { Badge, EmptyState, ListCard, ListRow, Row, spacing, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getDeviceTimeZone } from '../../platform/device-time-zone';
import { useDependencies } from '../../platform/useDependencies';
import { getCertificatePath } from './campus.schema';
import { useCampusContent } from './campus.store';
import { campusStrings } from './campus.strings';
import { SyncNotice } from './components/SyncNotice';
import { useCampusSync } from './useCampusSync';

export function CertificatesScreen(): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const { files } = useDependencies();
  const { formatDate } = useFormatter();
  const { failure, refresh } = useCampusSync();
  const certificates = useCampusContent()?.certificates ?? [];

  return (
    <Screen title={t('certificates')} onRefresh={refresh}>
      <SyncNotice failure={failure} />
      {certificates.length === 0 && (
        <EmptyState
          icon="certificate-outline"
          title={t('noCertificatesTitle')}
          message={t('noCertificatesMessage')}
        />
      )}
      {certificates.map(({ id, title, courseTitle, issuedAt }) => (
        <ListCard key={id}>
          <ListRow
            icon="certificate"
            tone="brand"
            title={title}
            subtitle={courseTitle}
            onPress={() => navigation.navigate('Certificate', { certificateId: id })}
          >
            {issuedAt !== null && (
              <Text variant="caption" color="tertiary">
                {t('issuedOn', { date: formatDate(issuedAt, getDeviceTimeZone()) })}
              </Text>
            )}
            {files.exists(getCertificatePath(id)) && (
              <Row style={styles.badge}>
                <Badge tone="success" icon="check" label={t('savedOnPhone')} />
              </Row>
            )}
          </ListRow>
        </ListCard>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
