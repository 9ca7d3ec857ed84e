import {
  Badge,
  IconButton,
  MIN_TOUCH_TARGET,
  Pressable,
  radius,
  Row,
  Stack,
  Text,
  useTheme,
} from '@hoverbook/ui';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { replayStrings } from '../replay/replay.strings';
import type { PlaybackProps } from './replay-props';

export function PlaybackControls({ replay, playback }: PlaybackProps): ReactNode {
  const t = useStrings(replayStrings);
  const { formatTimer } = useFormatter();
  const { colors } = useTheme();
  const { timeS, isPlaying, rate, seekTo, togglePlayback, selectNextRate } = useStore(playback);
  const timeText = `${formatTimer(timeS)} / ${formatTimer(replay.durationS)}`;

  return (
    <Stack gap="none">
      <Slider
        accessibilityLabel={t('position')}
        accessibilityRole="adjustable"
        accessibilityValue={{ text: timeText }}
        minimumValue={0}
        maximumValue={replay.durationS}
        value={timeS}
        onValueChange={seekTo}
        tapToSeek
        minimumTrackTintColor={colors.brand.solid}
        maximumTrackTintColor={colors.divider}
        // The iOS thumb keeps its system appearance.
        thumbTintColor={Platform.OS === 'ios' ? undefined : colors.brand.solid}
        style={styles.slider}
      />
      <Row>
        <Text variant="caption" color="tertiary" isTabular fill>
          {timeText}
        </Text>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="solid"
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={togglePlayback}
        />
        <Row fill justify="flex-end">
          <Pressable
            aria-label={t('rate', { rate })}
            onPress={selectNextRate}
            style={styles.rateButton}
          >
            <Badge label={`${rate}×`} />
          </Pressable>
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_TARGET },
  rateButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
