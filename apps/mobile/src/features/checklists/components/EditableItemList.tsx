import {
  ActionSheet,
  Card,
  Icon,
  playHaptic,
  Pressable,
  radius,
  type SheetAction,
  spacing,
  Text,
} from '@hoverbook/ui';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { useListContentStyle } from '../../../components/ScreenBody';
import { useStrings } from '../../../i18n/useLocale';
import type { ChecklistItem } from '../checklist.schema';
import { checklistStrings } from '../checklists.strings';
import { useItemCaption } from '../useItemCaption';

const DRAG_START_DELAY_MS = 180;
/** Longer than the drag delay. Until it passes, scrolling and the back swipe take the touch. */
const PAN_ACTIVATION_DELAY_MS = 200;

interface ItemCallbacks {
  onEdit: (itemId: string) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

interface EditableItemListProps extends ItemCallbacks {
  items: ChecklistItem[];
  header: ReactElement;
}

export function EditableItemList({
  items,
  header,
  ...callbacks
}: EditableItemListProps): ReactNode {
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS),
    [],
  );
  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <EditableItem item={item} index={index} itemCount={items.length} {...callbacks} />
      )}
      onReorder={({ from, to }) => callbacks.onMove(from, to)}
      panGesture={panGesture}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={useListContentStyle()}
    />
  );
}

interface EditableItemProps extends ItemCallbacks {
  item: ChecklistItem;
  index: number;
  itemCount: number;
}

/** Holding the handle drags the item. Pressing it offers the same moves without a gesture. */
function EditableItem({ item, index, itemCount, onEdit, onMove }: EditableItemProps): ReactNode {
  const t = useStrings(checklistStrings);
  const getItemCaption = useItemCaption();
  const startDrag = useReorderableDrag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const caption = getItemCaption(item);
  const positionText = t('position', { position: index + 1, itemCount });
  const moves: SheetAction[] = [
    {
      label: t('moveUp'),
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => onMove(index, index - 1),
    },
    {
      label: t('moveDown'),
      icon: 'arrow-down',
      isDisabled: index === itemCount - 1,
      onPress: () => onMove(index, index + 1),
    },
  ];

  return (
    <Card gap="none" style={styles.card}>
      <Pressable
        aria-label={item.text}
        accessibilityHint={caption}
        onPress={() => onEdit(item.id)}
        style={styles.content}
      >
        <Text weight="medium">{item.text}</Text>
        {caption !== '' && (
          <Text variant="caption" color="tertiary">
            {caption}
          </Text>
        )}
      </Pressable>
      <Pressable
        aria-label={t('moveItem', { text: item.text })}
        accessibilityHint={positionText}
        accessibilityActions={moves
          .filter((move) => !move.isDisabled)
          .map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        delayLongPress={DRAG_START_DELAY_MS}
        onLongPress={() => {
          playHaptic('impact');
          startDrag();
        }}
        onPress={() => setIsMenuOpen(true)}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" color="tertiary" />
      </Pressable>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={item.text}
        subtitle={positionText}
        actions={moves}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  card: { flexDirection: 'row', padding: 0, marginBottom: spacing.sm, borderRadius: radius.button },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.button,
  },
  handle: {
    width: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
