import { fontFamilies, Icon, Row } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 28, right: 0, bottom: 0, left: 0 };
const MAX_SMALL_PHONE_WIDTH = 350;
/** Blended by difference, white contrasts with every screen behind it. */
const CHROME_COLOR = '#FFFFFF';

interface PreviewChromeProps {
  children: ReactNode;
}

/** Gives the browser a phone's safe areas, and draws the system bars that occupy them. */
export function PreviewChrome({ children }: PreviewChromeProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets =
    width <= MAX_SMALL_PHONE_WIDTH || width > height ? SMALL_PHONE_INSETS : PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <View style={styles.screen}>
          {children}
          <View aria-hidden style={styles.systemBars}>
            <Row justify="space-between" style={[styles.statusBar, { height: insets.top }]}>
              <Text style={styles.clock}>9:41</Text>
              <Row gap="xs">
                <Icon name="signal-cellular-3" size={15} tintColor={CHROME_COLOR} />
                <Icon name="battery" size={15} tintColor={CHROME_COLOR} />
              </Row>
            </Row>
            {insets.bottom > 0 && <View style={styles.homeIndicator} />}
          </View>
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  systemBars: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    mixBlendMode: 'difference',
    pointerEvents: 'none',
  },
  statusBar: { paddingHorizontal: '9%' },
  clock: { color: CHROME_COLOR, fontFamily: fontFamilies.semibold, fontSize: 14 },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
    backgroundColor: CHROME_COLOR,
  },
});
