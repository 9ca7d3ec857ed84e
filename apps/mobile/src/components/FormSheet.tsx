import { Button, Sheet } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useConfirmDiscard } from './useDiscardGuard';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  hasUnsavedInput: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, open while it is mounted. It asks before input is discarded. */
export function FormSheet({
  title,
  submitLabel,
  hasUnsavedInput,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
    >
      {children}
    </Sheet>
  );
}
