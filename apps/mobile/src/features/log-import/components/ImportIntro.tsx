import { Card, defineStyles, radius, Stack, Text, useTheme } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useStrings } from '../../../i18n/useLocale';
import { importStrings } from '../import-screen.strings';

function TrackIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={104} viewBox="0 0 280 104">
      <G fill="none" stroke={colors.brand.text} strokeWidth={4} strokeLinecap="round">
        <Path d="M164 56C180 26 204 16 226 24S262 62 246 80" strokeOpacity={0.3} />
        <Path d="M28 78C30 36 58 14 80 28S92 84 122 84C142 84 154 74 164 56" />
      </G>
      <Circle cx={28} cy={78} r={7} fill={colors.surfaceInverse} />
      <Circle
        cx={164}
        cy={56}
        r={15}
        fill={colors.brand.solid}
        stroke={colors.textOnSolid}
        strokeWidth={3}
      />
      <Path d="M168 48.5L166.5 64.5L162.5 59L155.5 58.5Z" fill={colors.textOnSolid} />
    </Svg>
  );
}

export function ImportIntro(): ReactNode {
  const t = useStrings(importStrings);
  const styles = useStyles();
  return (
    <Card gap="lg">
      <View aria-hidden style={styles.illustration}>
        <TrackIllustration />
      </View>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t('introTitle')}
        </Text>
        <Text color="secondary">{t('introMessage')}</Text>
      </Stack>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  illustration: { borderRadius: radius.tile, backgroundColor: colors.brand.tint },
}));
