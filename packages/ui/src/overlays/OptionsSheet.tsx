import type { ReactNode } from 'react';
import { List } from '../content/ListCard';
import { ListRow } from '../content/ListRow';
import type { OptionGroupProps, OptionValue } from '../controls/option';
import { playHaptic } from '../haptics';
import { Icon } from '../primitives/Icon';
import { Sheet, type SheetProps } from './Sheet';

function RadioList<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <List role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.description}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={isSelected ? 'brand' : 'neutral'}
            isDisabled={option.isDisabled}
            trailing={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'brand' : 'tertiary'}
              />
            }
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          />
        );
      })}
    </List>
  );
}

type OptionsSheetProps<Value extends OptionValue> = Omit<SheetProps, 'children' | 'body'> &
  Omit<OptionGroupProps<Value>, 'label'>;

/** Closes when an option is selected. */
export function OptionsSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionsSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <RadioList
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={(selectedValue) => {
          sheetProps.onClose();
          onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}
