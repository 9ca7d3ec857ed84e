import { Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DateTimePickerProps } from '../src/platform/date-time-picker';
import type { MapViewProps } from '../src/platform/map-view';
import { MapAccessibilityElement } from '../src/platform/MapAccessibilityElement';
import type { PdfViewProps } from '../src/platform/pdf-viewer';
import {
  INITIAL_VIDEO_STATE,
  type VideoPlayer,
  type VideoState,
} from '../src/platform/video-player';

export function FakeMapView(props: MapViewProps) {
  const { camera, markers = [] } = props;
  return (
    <View>
      <MapAccessibilityElement
        {...props}
        getCenter={() => ('center' in camera ? camera.center : null)}
      />
      {markers.map(({ id, view }) => (
        <Fragment key={id}>{view}</Fragment>
      ))}
    </View>
  );
}

export function FakePdfView({ accessibilityLabel }: PdfViewProps) {
  return <View accessible role="document" aria-label={accessibilityLabel} />;
}

export function createFakeDateTimePicker(getPickedWallClockMs: () => number | null) {
  return function FakeDateTimePicker({ wallClockMs, onConfirm, onCancel }: DateTimePickerProps) {
    return (
      <View testID="date-time-picker">
        <Pressable
          role="button"
          aria-label="Done"
          onPress={() => onConfirm(getPickedWallClockMs() ?? wallClockMs)}
        />
        <Pressable role="button" aria-label="Cancel" onPress={onCancel} />
      </View>
    );
  };
}

/** A loaded video of 30 s. A test advances it with `store.setState`. */
export function createFakeVideoPlayer(): VideoPlayer {
  const store = createStore<VideoState>(() => ({
    ...INITIAL_VIDEO_STATE,
    status: 'ready',
    durationS: 30,
  }));
  return {
    store,
    View: () => <View testID="video" />,
    play: () => store.setState({ isPlaying: true }),
    pause: () => store.setState({ isPlaying: false }),
    seekTo: (positionS) => store.setState({ positionS, hasEnded: false }),
    setPlaybackRate: jest.fn(),
    release: jest.fn(),
  };
}
