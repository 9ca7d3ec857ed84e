import { defineStyles, spacing, useTheme } from '@hoverbook/ui';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { RefreshControl, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

/** Keeps the error line under a focused field clear of the keyboard and the footer. */
const FOCUSED_FIELD_MARGIN = 56;

const BodyBottomPaddingContext = createContext(0);

/** Returns the `contentContainerStyle` of a list. Call it in a child of a `fixed` body. */
export function useListContentStyle(): ViewStyle {
  const paddingBottom = use(BodyBottomPaddingContext);
  return useMemo(
    () => ({ paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom }),
    [paddingBottom],
  );
}

export interface ScreenBodyProps {
  /** `scroll` pads and spaces the children. `fixed` gives them the bare area, for a list. */
  body?: 'scroll' | 'fixed';
  /** Pinned above the content, such as a search field or a step indicator. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** A new value remounts the content, scrolled to the top. */
  scrollKey?: string | number;
  children: ReactNode;
}

export function ScreenBody({
  body = 'scroll',
  header,
  footer,
  onRefresh,
  scrollKey,
  bottomInset,
  children,
}: ScreenBodyProps & { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = spacing.md + (footer ? 0 : bottomInset);

  function refreshContent(): void {
    const stopRefreshing = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(stopRefreshing, stopRefreshing);
  }

  return (
    <View style={styles.screen}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {body === 'scroll' ? (
        <KeyboardAwareScrollView
          key={scrollKey}
          bottomOffset={FOCUSED_FIELD_MARGIN + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={refreshContent}
                tintColor={colors.textTertiary}
                colors={[colors.brand.text]}
                progressBackgroundColor={colors.surfaceElevated}
              />
            )
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <BodyBottomPaddingContext value={paddingBottom}>
          <View style={styles.screen}>{children}</View>
        </BodyBottomPaddingContext>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => {
  const content = { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs };
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    header: { ...content, paddingBottom: spacing.sm },
    scrollContent: { ...content, flexGrow: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.md,
      backgroundColor: colors.background,
      // Fades out the content that scrolls under the footer.
      boxShadow: `0 0 8px 8px ${colors.background}`,
    },
  };
});
