import type { ReactNode } from 'react';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useSaveAction } from '../../../components/useSaveAction';
import { useStrings } from '../../../i18n/useLocale';
import { MAX_PLACE_NAME_LENGTH } from '../../flights/flight.rules';
import { locationStrings } from '../locations.strings';

interface SiteNameSheetProps {
  title: string;
  initialName: string;
  /** Throws if the write fails. */
  writeSite: (name: string) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function SiteNameSheet({
  title,
  initialName,
  writeSite,
  onClose,
}: SiteNameSheetProps): ReactNode {
  const t = useStrings(locationStrings);
  const save = useSaveAction();
  return (
    <TextPromptSheet
      isOpen
      title={title}
      label={t('siteName')}
      initialValue={initialName}
      maxLength={MAX_PLACE_NAME_LENGTH}
      onSubmit={(name) => save(() => writeSite(name), { successMessage: t('siteSaved') })}
      onClose={onClose}
    />
  );
}
