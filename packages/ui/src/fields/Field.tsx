import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { defineStyles } from '../theme/theme';
import { fontFamilies, radius, spacing } from '../theme/tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Takes the free space of a row. */
  fill?: boolean;
}

/** The visible label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();

  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(`${label}: ${error}`, { queue: true });
    }
  }, [label, error]);

  return (
    <Stack gap="xs" fill={fill}>
      <Text variant="caption" weight="medium" color="secondary" style={styles.label}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.label}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="tertiary" style={styles.label}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useFieldStyles = defineStyles(({ colors }) => ({
  label: { paddingHorizontal: spacing.xs, paddingVertical: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  focusedBox: { borderColor: colors.brand.solid },
  invalidBox: { borderColor: colors.danger.solid },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
