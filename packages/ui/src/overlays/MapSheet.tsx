import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUiLabels } from '../labels';
import { getGestureButtonProps } from '../primitives/gesture-button';
import { IsOnSurfaceContext } from '../theme/layer';
import { MIN_TOUCH_TARGET, spacing } from '../theme/tokens';
import {
  ESTIMATED_HEADER_HEIGHT,
  SHARED_SHEET_PROPS,
  SheetHeader,
  SheetHeaderContext,
  type SheetHeaderProps,
  useMeasuredHeight,
} from './sheet-chrome';

const COLLAPSED_INDEX = 0;
const RESTING_INDEX = 1;
/** Leaves room for the top controls and the map's attribution. */
const EXPANDED_FRACTION = 0.72;

interface MapSheetProps extends SheetHeaderProps {
  /** The largest share of the screen that the sheet covers until it is dragged up. */
  restingFraction?: number;
  /** Reports the height that the sheet covers, including the bottom safe area. */
  onHeightChange?: (height: number) => void;
  /** A new value returns the sheet to its resting height and its content to the top. */
  resetKey?: string | number;
  children?: ReactNode;
}

/** A persistent sheet with three heights: header only, resting and expanded. */
export function MapSheet({
  restingFraction = 0.48,
  onHeightChange,
  resetKey,
  children,
  ...headerProps
}: MapSheetProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const [containerHeight, measureContainer] = useMeasuredHeight(useWindowDimensions().height);
  const [headerHeight, measureHeader] = useMeasuredHeight(ESTIMATED_HEADER_HEIGHT);
  const [contentHeight, measureContent] = useMeasuredHeight(paddingBottom);
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<ScrollView>(null);

  // Snap points must ascend strictly, and a constant count keeps the current index valid.
  const fitHeight = (fraction: number, previousHeight: number): number =>
    Math.max(
      previousHeight + 1,
      Math.min(headerHeight + contentHeight, containerHeight * fraction),
    );
  const collapsedHeight = headerHeight + paddingBottom;
  const restingHeight = fitHeight(restingFraction, collapsedHeight);
  const expandedHeight = fitHeight(EXPANDED_FRACTION, restingHeight);
  const snapPoints = useMemo(
    () => [collapsedHeight, restingHeight, expandedHeight],
    [collapsedHeight, restingHeight, expandedHeight],
  );
  const height = snapPoints[snapIndex] ?? restingHeight;

  useEffect(() => {
    onHeightChange?.(height);
  }, [height, onHeightChange]);

  useEffect(() => {
    sheetRef.current?.snapToIndex(RESTING_INDEX);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  const canExpand = expandedHeight - height > spacing.lg;
  const header = (
    <View onLayout={measureHeader}>
      <SheetHeader {...headerProps} />
      <GrabberButton nextSnapIndex={canExpand ? snapIndex + 1 : COLLAPSED_INDEX} />
    </View>
  );

  return (
    <View onLayout={measureContainer} style={styles.container}>
      <IsOnSurfaceContext value>
        <SheetHeaderContext value={header}>
          <BottomSheet
            {...SHARED_SHEET_PROPS}
            ref={sheetRef}
            index={RESTING_INDEX}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            onChange={setSnapIndex}
          >
            {/* The padding matches the part of the sheet that is below the screen edge. */}
            <ScrollView
              ref={scrollRef}
              alwaysBounceVertical={false}
              contentContainerStyle={{ paddingBottom: expandedHeight - height }}
            >
              <View onLayout={measureContent} style={[styles.content, { paddingBottom }]}>
                {children}
              </View>
            </ScrollView>
          </BottomSheet>
        </SheetHeaderContext>
      </IsOnSurfaceContext>
    </View>
  );
}

/** Resizes the sheet without a drag. It uses a tap gesture so that the header's pan cancels it. */
function GrabberButton({ nextSnapIndex }: { nextSnapIndex: number }): ReactNode {
  const label = useUiLabels().resizePanel;
  const { snapToIndex } = useBottomSheet();
  const resizeSheet = (): void => snapToIndex(nextSnapIndex);
  return (
    <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(resizeSheet)}>
      <View {...getGestureButtonProps(label, resizeSheet)} style={styles.grabberButton} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  grabberButton: { position: 'absolute', alignSelf: 'center', width: 72, height: MIN_TOUCH_TARGET },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
