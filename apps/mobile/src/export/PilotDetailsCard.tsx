import { ListCard, ListRow } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n/useLocale';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { exportStrings } from './export.strings';
import type { PilotIdentity } from './record-fields';

/** Shows whom a document will name, and opens the profile to complete it. */
export function PilotDetailsCard({ pilot }: { pilot: PilotIdentity }): ReactNode {
  const t = useStrings(exportStrings);
  const navigation = useAppNavigation();
  const operatorNumber = pilot.operatorNumber || t('operatorNumberMissing');
  return (
    <ListCard>
      <ListRow
        icon="card-account-details-outline"
        tone={pilot.name && pilot.operatorNumber ? 'neutral' : 'warning'}
        title={pilot.name || t('addPilotDetails')}
        subtitle={pilot.name ? operatorNumber : t('addPilotDetailsHint')}
        onPress={() => navigation.navigate('PilotProfile')}
      />
    </ListCard>
  );
}
