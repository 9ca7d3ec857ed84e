import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { useTheme } from '../theme/theme';
import { radius, spacing, type Tone } from '../theme/tokens';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** An empty, error, offline or denied state, centred in the free space of its parent. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const layerFill = useLayerFill();
  const backgroundColor = tone === 'neutral' ? layerFill : colors[tone].tint;
  return (
    <Stack gap="gutter" align="center" justify="center" style={styles.container}>
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon name={icon} size={38} color={tone} />
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {(action ?? secondaryAction) && (
        <Stack gap="xs" align="center">
          {action && <Button variant="tint" size="small" {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  text: { width: '100%', maxWidth: 300 },
});
