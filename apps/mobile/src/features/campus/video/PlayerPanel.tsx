import {
  defineStyles,
  Icon,
  IconButton,
  MIN_TOUCH_TARGET,
  Pressable,
  radius,
  Row,
  spacing,
  Text,
  useTheme,
} from '@hoverbook/ui';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { VideoAttempt } from './video-attempt';
import { videoStrings } from './video.strings';
import { VideoTimeline } from './VideoTimeline';

const SEEK_STEP_S = 10;

interface PlayerPanelProps {
  attempt: VideoAttempt;
  isFullScreen?: boolean;
}

/** The video view with its controls. Render it in the dark scheme. */
export function PlayerPanel({ attempt, isFullScreen = false }: PlayerPanelProps): ReactNode {
  const t = useStrings(videoStrings);
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { formatNumber, formatTimer } = useFormatter();
  const { status, isPlaying, positionS, durationS } = useStore(attempt.player.store);
  const { openQuestion, playbackRate } = useStore(attempt.store);
  const isSeekDisabled = attempt.video.seekRestriction === 'both';
  // In portrait, the controls are hidden while a question is open.
  const hasControls = isFullScreen || openQuestion === null;
  const rateText = `${formatNumber(playbackRate, 2)}×`;
  const togglePlayback = (): void => attempt.togglePlayback();

  return (
    <View style={[styles.panel, isFullScreen && styles.fill]}>
      <View style={isFullScreen ? styles.fill : styles.videoFrame}>
        {isFocused && <attempt.player.View />}
        <Pressable aria-label={t('togglePlayback')} onPress={togglePlayback} style={styles.overlay}>
          {status === 'loading' && <ActivityIndicator size="large" color={colors.textPrimary} />}
          {status === 'ready' && !isPlaying && !openQuestion && (
            <View style={styles.playBadge}>
              <Icon name="play" size={32} color="inverse" />
            </View>
          )}
        </Pressable>
        <View style={styles.captions}>
          {attempt.video.captions
            .filter(({ fromS, toS }) => fromS <= positionS && positionS < toS)
            .map(({ text }, index) => (
              <Text
                key={index}
                variant="caption"
                align="center"
                numberOfLines={4}
                style={styles.caption}
              >
                {text}
              </Text>
            ))}
        </View>
      </View>
      <VideoTimeline attempt={attempt} />
      {hasControls && (
        <Row gap="none" style={styles.controls}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'play')}
            isDisabled={openQuestion !== null}
            onPress={togglePlayback}
          />
          <IconButton
            icon="rewind-10"
            label={t('rewind')}
            isDisabled={isSeekDisabled}
            onPress={() => attempt.seekTo(positionS - SEEK_STEP_S)}
          />
          <IconButton
            icon="fast-forward-10"
            label={t('forward')}
            isDisabled={isSeekDisabled || openQuestion !== null}
            onPress={() => attempt.seekTo(positionS + SEEK_STEP_S)}
          />
          <Text variant="label" color="secondary" align="center" isTabular fill>
            {`${formatTimer(positionS)} / ${formatTimer(durationS ?? 0)}`}
          </Text>
          <Pressable
            aria-label={t('speed', { rate: rateText })}
            onPress={() => attempt.selectNextPlaybackRate()}
            style={styles.rate}
          >
            <Text variant="caption" weight="semibold">
              {rateText}
            </Text>
          </Pressable>
          <IconButton
            icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
            label={t(isFullScreen ? 'exitFullScreen' : 'enterFullScreen')}
            onPress={() =>
              isFullScreen ? navigation.goBack() : navigation.navigate('VideoFullScreen')
            }
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    panel: { backgroundColor: colors.surface },
    fill: { flex: 1 },
    videoFrame: { width: '100%', aspectRatio: 16 / 9 },
    overlay: { ...centered, position: 'absolute', inset: 0, borderRadius: 0 },
    playBadge: {
      ...centered,
      width: 56,
      height: 56,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceInverse,
    },
    captions: {
      ...centered,
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      bottom: spacing.sm,
      gap: spacing.xs,
      pointerEvents: 'none',
    },
    caption: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.badge,
      backgroundColor: colors.surface,
    },
    controls: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
    rate: { ...centered, minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  };
});
