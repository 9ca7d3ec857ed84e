import { Button, Sheet } from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../i18n/common.strings';
import { useStrings } from '../i18n/useLocale';
import type { DateTimePickerProps } from './date-time-picker';

interface DateTimeSheetProps extends DateTimePickerProps {
  renderControl: (draftMs: number, setDraftMs: (wallClockMs: number) => void) => ReactNode;
}

/** Hosts a picker control that has no dialog of its own, and holds its value until "Done". */
export function DateTimeSheet({
  title,
  wallClockMs,
  onConfirm,
  onCancel,
  renderControl,
}: DateTimeSheetProps): ReactNode {
  const t = useStrings(commonStrings);
  const [draftMs, setDraftMs] = useState(wallClockMs);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} onPress={() => onConfirm(draftMs)} />}
    >
      {renderControl(draftMs, setDraftMs)}
    </Sheet>
  );
}
