import { COLORS_BY_SCHEME, fontFamilies, type FontWeight } from '@hoverbook/ui';
import { Image } from 'expo-image';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import {
  MARK_SIZE_PX,
  SAFE_BOTTOM_PX,
  SAFE_TOP_PX,
  STORY_HEIGHT_PX,
  STORY_MARGIN_PX,
  STORY_WIDTH_PX,
} from '../story-canvas';
import type { Story } from '../story.presenter';
import { StoryArtwork } from './StoryArtwork';

const colors = COLORS_BY_SCHEME.dark;
const UNIT_PATTERN = /( [a-z/]+ ?)/;

interface StoryImageProps {
  story: Story;
  photoUri: string | null;
  /** In points. Everything scales with it, and nothing with the system font size. */
  width: number;
  onPhotoLoad?: () => void;
  onPhotoError?: () => void;
  ref?: Ref<View>;
}

export function StoryImage({
  story,
  photoUri,
  width,
  onPhotoLoad,
  onPhotoError,
  ref,
}: StoryImageProps): ReactNode {
  const toPoints = (lengthPx: number): number => (lengthPx * width) / STORY_WIDTH_PX;
  const createTextStyle = (fontSizePx: number, weight: FontWeight): TextStyle => ({
    color: colors.textOnSolid,
    fontFamily: fontFamilies[weight],
    fontSize: toPoints(fontSizePx),
    letterSpacing: weight === 'bold' ? toPoints(fontSizePx * -0.025) : 0,
  });
  const lineProps = { allowFontScaling: false, numberOfLines: 1 };

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.canvas, { width, height: toPoints(STORY_HEIGHT_PX) }]}
    >
      {photoUri !== null && (
        <Image
          key={photoUri}
          source={{ uri: photoUri }}
          contentFit="cover"
          onLoad={onPhotoLoad}
          onError={onPhotoError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <StoryArtwork outline={story.outline} isOverPhoto={photoUri !== null} />
      <View
        style={[
          styles.content,
          {
            paddingTop: toPoints(SAFE_TOP_PX),
            paddingBottom: toPoints(SAFE_BOTTOM_PX),
            paddingHorizontal: toPoints(STORY_MARGIN_PX),
          },
        ]}
      >
        <View
          style={[
            styles.wordmark,
            { height: toPoints(MARK_SIZE_PX), paddingLeft: toPoints(MARK_SIZE_PX + 20) },
          ]}
        >
          <Text {...lineProps} style={createTextStyle(48, 'bold')}>
            Hoverbook
          </Text>
        </View>
        <View style={{ gap: toPoints(12) }}>
          <Text {...lineProps} numberOfLines={2} style={createTextStyle(80, 'bold')}>
            {story.title}
          </Text>
          <Text {...lineProps} style={createTextStyle(38, 'regular')}>
            {story.subtitle}
          </Text>
          <View style={[styles.rule, { height: toPoints(3), marginVertical: toPoints(28) }]} />
          <View style={styles.figures}>
            {story.figures.map(({ label, value }) => (
              <View key={label}>
                <Text {...lineProps} style={createTextStyle(34, 'regular')}>
                  {label}
                </Text>
                <Text {...lineProps} style={createTextStyle(92, 'bold')}>
                  {value.split(UNIT_PATTERN).map((part, index) => (
                    <Text
                      key={index}
                      style={UNIT_PATTERN.test(part) && createTextStyle(38, 'semibold')}
                    >
                      {part}
                    </Text>
                  ))}
                </Text>
              </View>
            ))}
          </View>
          {story.credit !== '' && (
            <Text {...lineProps} style={createTextStyle(24, 'regular')}>
              {story.credit}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1, justifyContent: 'space-between' },
  wordmark: { justifyContent: 'center' },
  rule: { backgroundColor: colors.textOnSolid, opacity: 0.25 },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
