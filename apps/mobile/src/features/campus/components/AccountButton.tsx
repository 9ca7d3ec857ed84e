import { ActionSheet, IconButton, type SheetAction } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../platform/useDependencies';
import type { Session } from '../../auth/session.schema';
import { campusStrings } from '../campus.strings';
import { useOpenCampusPage } from '../useCampusActions';

export function AccountButton({ session }: { session: Session }): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const openCampusPage = useOpenCampusPage();
  const { campusUrl } = useDependencies().auth;
  const [isOpen, setIsOpen] = useState(false);

  const websiteActions: SheetAction[] = campusUrl
    ? [{ icon: 'open-in-new', label: t('openWebsite'), onPress: () => openCampusPage(campusUrl) }]
    : [];
  const openMore = (): void => navigation.navigate('Tabs', { screen: 'More' });

  return (
    <>
      <IconButton
        variant="tint"
        icon="account"
        label={t('account')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={session.displayName}
        subtitle={session.username}
        actions={[
          ...websiteActions,
          { icon: 'cog-outline', label: t('accountSettings'), onPress: openMore },
        ]}
      />
    </>
  );
}
