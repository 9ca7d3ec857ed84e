import { toLocalDate } from '@hoverbook/core/time';
import { Button, radius, spacing, Stack, Text } from '@hoverbook/ui';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, StyleSheet, View } from 'react-native';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { useFileExport } from '../../export/useFileExport';
import { useFormatter, useStrings } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../storage/useDatabase';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { useFlightLogFigures } from '../log-import/log-import.store';
import { BackgroundPicker } from './components/BackgroundPicker';
import { StoryImage } from './components/StoryImage';
import { STORY_HEIGHT_PX, STORY_WIDTH_PX } from './story-canvas';
import { describeStory, type Story } from './story.presenter';
import { storyStrings } from './story.strings';
import { useStoryBackground } from './useStoryBackground';

function StoryPreview({ story, photoUri }: { story: Story; photoUri: string | null }): ReactNode {
  const t = useStrings(storyStrings);
  const [width, setWidth] = useState(0);
  const figureTexts = story.figures.map(({ label, value }) => `${label} ${value}`);
  const content = [story.title, story.subtitle, ...figureTexts].join(', ');

  function fitToLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const fullHeightWidth = (layout.height * STORY_WIDTH_PX) / STORY_HEIGHT_PX;
    setWidth(Math.floor(Math.min(layout.width, fullHeightWidth)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('preview', { content })}
      onLayout={fitToLayout}
      style={styles.previewArea}
    >
      {width > 0 && (
        <View style={styles.previewFrame}>
          <StoryImage story={story} photoUri={photoUri} width={width} />
        </View>
      )}
    </View>
  );
}

export function FlightStoryScreen({ route }: ScreenProps<'FlightStory'>): ReactNode {
  const { flightId } = route.params;
  const t = useStrings(storyStrings);
  const formatter = useFormatter();
  const flight = useRecord(flightCollection, flightId);
  const drone = useRecord(droneCollection, flight?.droneId);
  const logFigures = useFlightLogFigures(flightId);
  const background = useStoryBackground(flightId);
  const { busyFormat, sharePng } = useFileExport();
  const captureRef = useRef<View>(null);
  if (!flight) return <MissingRecordScreen title={t('screenTitle')} />;

  const story = describeStory({ flight, drone, logFigures }, formatter);
  const nameParts = [t('fileName'), toLocalDate(flight.startAt, flight.timeZone)];
  const { photoUri, unavailablePhotoCount } = background;
  const footer = (
    <Button
      icon="export-variant"
      label={t('shareImage')}
      isLoading={busyFormat !== null || !background.isReady}
      onPress={() => sharePng(nameParts, captureRef)}
    />
  );

  return (
    <Screen title={t('screenTitle')} body="fixed" footer={footer}>
      <View aria-hidden style={styles.offscreen}>
        <StoryImage
          ref={captureRef}
          story={story}
          photoUri={photoUri}
          width={STORY_WIDTH_PX / PixelRatio.get()}
          onPhotoLoad={background.handlePhotoLoad}
          onPhotoError={background.handlePhotoError}
        />
      </View>
      <Stack fill style={styles.body}>
        <StoryPreview story={story} photoUri={photoUri} />
        <Text variant="caption" color="tertiary" align="center">
          {t('privacyNote')}
          {unavailablePhotoCount > 0 &&
            ` ${t('photosUnavailable', { count: unavailablePhotoCount })}`}
        </Text>
        <BackgroundPicker background={background} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  // A capture has the view's size in physical pixels, so it uses a full-size copy of the preview.
  offscreen: { position: 'absolute', top: 0, right: '100%' },
  previewArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  previewFrame: { position: 'absolute', overflow: 'hidden', borderRadius: radius.card },
});
