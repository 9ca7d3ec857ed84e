import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { useUiLabels } from '../labels';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { defineStyles, useTheme } from '../theme/theme';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, radius, spacing, typography } from '../theme/tokens';
import { useFieldStyles } from './Field';
import { useAutoFocus } from './useAutoFocus';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, autoFocus, ...inputProps }: SearchFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const labels = useUiLabels();
  const backgroundColor = useLayerFill();
  const inputRef = useAutoFocus(autoFocus);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Icon name="magnify" size={20} color="tertiary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textTertiary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={typography.body.maxScale}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            color="tertiary"
            label={labels.clear}
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

interface SearchButtonProps {
  label: string;
  onPress: () => void;
}

/** A floating pill that looks like a search field and opens one. */
export function SearchButton({ label, onPress }: SearchButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} onPress={onPress} style={[styles.pill, styles.floating]}>
      <Icon name="magnify" size={20} color="tertiary" />
      <Text variant="callout" color="secondary" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: radius.full,
  },
  floating: { backgroundColor: colors.surfaceElevated, boxShadow: FLOATING_SHADOW },
  clearButton: { marginRight: -14 },
}));
