import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../content/ListRow';
import type { IconName } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'body'> {
  actions: readonly SheetAction[];
}

/** Closes before it runs the selected action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action, actionIndex) => (
          <ListRow
            key={actionIndex}
            aria-label={action.label}
            accessibilityHint={action.description}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'primary'}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            hasChevron={false}
            isDisabled={action.isDisabled}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
