import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { CanAutoFocusContext } from '../fields/useAutoFocus';
import { useUiLabels } from '../labels';
import { defineStyles } from '../theme/theme';
import { durationMs, spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { OverlayPresenceContext } from './OverlayHost';
import {
  ESTIMATED_HEADER_HEIGHT,
  SHARED_SHEET_PROPS,
  SheetHeader,
  SheetHeaderContext,
  type SheetHeaderProps,
  useMeasuredHeight,
} from './sheet-chrome';

interface SheetPanelProps extends SheetHeaderProps {
  /** Requests closing. The sheet stays open until `isOpen` is false. */
  onClose: () => void;
  /** `scroll` fits the content. `fixed` is full height, for content that has its own list. */
  body?: 'scroll' | 'fixed';
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactNode {
  return (
    <Overlay isOpen={isOpen} title={panelProps.title} onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  headerAccessory,
  onClose,
  body = 'scroll',
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const labels = useUiLabels();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [containerHeight, measureContainer] = useMeasuredHeight(useWindowDimensions().height);
  const [headerHeight, measureHeader] = useMeasuredHeight(ESTIMATED_HEADER_HEIGHT);
  const { isOpen, unmountOverlay } = use(OverlayPresenceContext);
  const [isOnScreen, setIsOnScreen] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));

  useEffect(() => {
    // Restores a sheet that was dragged down while its owner kept it open.
    if (isOpen && !isOnScreen) sheetRef.current?.snapToIndex(0);
  }, [isOpen, isOnScreen]);

  useEffect(() => {
    if (isOpen) return;
    if (!isOnScreen) {
      unmountOverlay();
      return;
    }
    sheetRef.current?.forceClose();
    // The library reports no end of an animation that a keyboard resize interrupts.
    const timeoutId = setTimeout(unmountOverlay, 2 * durationMs.transition);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isOnScreen, unmountOverlay]);

  function handleSheetClosed(): void {
    setIsOnScreen(false);
    if (isOpen) onClose();
  }

  const maxHeight = containerHeight - insets.top - spacing.xl - headerHeight - keyboardHeight;
  const bottomPadding = keyboardHeight > 0 ? spacing.xs : Math.max(insets.bottom, spacing.md);
  // Without a footer, the padding scrolls with the content, which then reaches the screen edge.
  const scrollPadding = body === 'scroll' && !footer ? bottomPadding : 0;
  const paddingBottom = bottomPadding - scrollPadding;
  const content = <CanAutoFocusContext value={isOnScreen}>{children}</CanAutoFocusContext>;
  const header = (
    <View onLayout={measureHeader}>
      <SheetHeader
        title={title}
        subtitle={subtitle}
        headerAccessory={
          <>
            {headerAccessory}
            <View style={styles.closeButton}>
              <IconButton icon="close" color="tertiary" label={labels.close} onPress={onClose} />
            </View>
          </>
        }
      />
    </View>
  );

  return (
    <View role="dialog" aria-label={title} onLayout={measureContainer} style={styles.container}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable accessible={false} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {isOpen && <View style={[styles.keyboardBackground, { height: keyboardHeight }]} />}
      <SheetHeaderContext value={header}>
        <BottomSheet
          {...SHARED_SHEET_PROPS}
          ref={sheetRef}
          enablePanDownToClose
          bottomInset={keyboardHeight}
          animatedIndex={animatedIndex}
          onChange={(index) => index >= 0 && setIsOnScreen(true)}
          onClose={handleSheetClosed}
        >
          <BottomSheetView>
            <View style={[{ maxHeight, paddingBottom }, body === 'fixed' && { height: maxHeight }]}>
              {body === 'scroll' ? (
                <ScrollView
                  alwaysBounceVertical={false}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[
                    styles.scrollContent,
                    { paddingBottom: spacing.md + scrollPadding },
                  ]}
                >
                  {content}
                </ScrollView>
              ) : (
                <View style={styles.fixedContent}>{content}</View>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => {
  const content = { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs };
  return {
    container: { flex: 1, justifyContent: 'flex-end' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
    keyboardBackground: { backgroundColor: colors.surfaceElevated },
    closeButton: { marginRight: -spacing.md, marginLeft: -spacing.xs },
    scrollContent: content,
    fixedContent: { ...content, flex: 1 },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  };
});
