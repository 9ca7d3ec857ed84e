import { ListRow, useConfirm } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useSaveAction } from '../../../components/useSaveAction';
import { useStrings } from '../../../i18n/useLocale';
import { useSignOut } from '../../auth/useSession';
import { moreStrings } from '../more.strings';

export function SignOutRow({ displayName }: { displayName: string }): ReactNode {
  const t = useStrings(moreStrings);
  const confirm = useConfirm();
  const save = useSaveAction();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOutTitle'),
      message: t('signOutMessage'),
      confirmLabel: t('signOut'),
    });
    if (!isConfirmed) return;
    await save(signOut, { successMessage: t('signedOut'), failureMessage: t('signOutFailed') });
  }

  return (
    <ListRow
      icon="logout"
      title={t('signOut')}
      subtitle={displayName}
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
}
