import { ActionSheet, IconButton, type SheetAction } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { Session } from '../../auth/session.schema';
import { campusStrings } from '../campus.strings';
import { useWebsiteAction } from './useWebsiteAction';

export function AccountButton({ session }: { session: Session }): ReactNode {
  const t = useStrings(campusStrings);
  const navigation = useAppNavigation();
  const websiteAction = useWebsiteAction();
  const [isOpen, setIsOpen] = useState(false);

  const websiteActions: SheetAction[] = websiteAction
    ? [{ icon: 'open-in-new', ...websiteAction }]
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
