import { commonStrings } from '../../i18n/common.strings';
import { useStrings } from '../../i18n/useLocale';
import type { ChecklistItem } from './checklist.schema';

/** Returns a function that builds the line under an item. It is empty for a plain required item. */
export function useItemCaption(): (item: ChecklistItem) => string {
  const t = useStrings(commonStrings);
  return (item) => [!item.required && t('optional'), item.legalBasis].filter(Boolean).join(' · ');
}
