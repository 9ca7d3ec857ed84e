import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { useTheme } from '../theme/theme';
import type { Tone } from '../theme/tokens';

interface IconTileProps {
  icon?: IconName;
  tone?: Tone;
  size?: number;
  /** A drawing to show instead of an icon. */
  children?: ReactNode;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  children,
}: IconTileProps): ReactNode {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {icon ? <Icon name={icon} size={Math.round(size * 0.55)} color={tone} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
