import { scoreAnswer, type VideoQuestion } from '@hoverbook/core/lesson-video';
import { radius, spacing, useTheme } from '@hoverbook/ui';
import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFormatter, useStrings } from '../../../i18n/useLocale';
import type { VideoAttempt } from './video-attempt';
import { videoStrings } from './video.strings';

const MARKER_SIZE = 10;
/** The centre of the thumb stops this far from each end of the slider. */
const THUMB_INSET = 14;

export function VideoTimeline({ attempt }: { attempt: VideoAttempt }): ReactNode {
  const t = useStrings(videoStrings);
  const { colors } = useTheme();
  const { formatTimer } = useFormatter();
  const { positionS, durationS } = useStore(attempt.player.store);
  const optionIdsByQuestionId = useStore(attempt.store, (state) => state.optionIdsByQuestionId);
  const [dragStartS, setDragStartS] = useState<number | null>(null);
  const [dragCount, setDragCount] = useState(0);

  function finishDrag(targetS: number): void {
    attempt.seekTo(targetS);
    setDragStartS(null);
    setDragCount(dragCount + 1);
  }

  /** A screen reader adjusts the value without a drag. */
  function handleValueChange(targetS: number): void {
    if (dragStartS === null) attempt.seekTo(targetS);
  }

  function getMarkerColor(question: VideoQuestion): string {
    const optionIds = optionIdsByQuestionId[question.id];
    if (!optionIds) return colors.warning.solid;
    return colors[scoreAnswer(question, optionIds).isCorrect ? 'success' : 'danger'].solid;
  }

  return (
    <View style={styles.timeline}>
      <Slider
        // A blocked seek leaves `value` unchanged, so only a remount resets the thumb.
        key={dragCount}
        accessibilityLabel={t('position')}
        accessibilityRole="adjustable"
        accessibilityValue={{ text: formatTimer(positionS) }}
        disabled={durationS === null || attempt.video.seekRestriction === 'both'}
        maximumValue={durationS ?? 1}
        value={dragStartS ?? positionS}
        onSlidingStart={() => setDragStartS(positionS)}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        tapToSeek
        minimumTrackTintColor={colors.textPrimary}
        maximumTrackTintColor={colors.textTertiary}
        thumbTintColor={colors.textPrimary}
        style={styles.slider}
      />
      <View aria-hidden style={styles.markers}>
        {durationS !== null &&
          attempt.video.questions.map((question) => (
            <View
              key={question.id}
              style={[
                styles.marker,
                {
                  left: `${100 * Math.min(1, question.positionS / durationS)}%`,
                  backgroundColor: getMarkerColor(question),
                },
              ]}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginHorizontal: spacing.md },
  slider: { height: 44 },
  markers: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THUMB_INSET,
    right: THUMB_INSET,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.full,
  },
});
