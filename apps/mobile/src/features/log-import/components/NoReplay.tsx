import { Button, EmptyState, type IconName } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../i18n/common.strings';
import { useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { logStrings } from '../log-import.strings';
import { replayStrings } from '../replay/replay.strings';
import type { NoReplayReason } from '../replay/useReplay';
import { LogScreen } from './LogScreen';
import type { LogViewProps } from './replay-props';

const ICON_BY_REASON: Record<NoReplayReason, IconName> = {
  encrypted: 'lock-outline',
  empty: 'map-marker-off-outline',
  missing: 'cellphone-off',
  unreadable: 'file-alert-outline',
};

interface NoReplayProps extends LogViewProps {
  reason: NoReplayReason;
  onRetry: () => void;
}

export function NoReplay({ reason, onRetry, ...viewProps }: NoReplayProps): ReactNode {
  const t = useStrings(replayStrings);
  const tLog = useStrings(logStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();

  const footer =
    reason === 'unreadable' ? (
      <Button label={tCommon('tryAgain')} onPress={onRetry} />
    ) : (
      <Button
        label={reason === 'missing' ? t('importAgain') : tLog('addTrack')}
        icon="file-import-outline"
        onPress={() => navigation.navigate('LogImport', { flightId: viewProps.log.flightId })}
      />
    );

  return (
    <LogScreen {...viewProps} footer={footer}>
      <EmptyState
        icon={ICON_BY_REASON[reason]}
        tone={reason === 'unreadable' ? 'danger' : 'neutral'}
        title={reason === 'encrypted' ? tLog('encryptedTitle') : t(`${reason}Title`)}
        message={reason === 'encrypted' ? tLog('encryptedMessage') : t(`${reason}Message`)}
      />
    </LogScreen>
  );
}
