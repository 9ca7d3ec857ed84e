import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useListContentStyle } from './ScreenBody';

/** A virtualized list for a `fixed` screen body, clear of the gutters and the bottom bars. */
export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={useListContentStyle()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default would leave a record that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
