import {
  LineLayer,
  MapView as NativeMapView,
  MarkerView,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { NativeModules, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { MapViewProps } from './map-view';
import { createMapView } from './map-view.adapter';
import { DependenciesContext } from './useDependencies';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  ...jest.requireActual('@rnmapbox/maps'),
  Camera({ ref }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  },
}));

// The library's mock omits two events that both native modules define.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

const CENTER = { lat: 40.5, lon: -3.5 };
const HOSTED_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';

async function renderMap(
  props: Partial<MapViewProps> = {},
  accessToken: string | null = 'pk.test',
) {
  const MapView = createMapView(accessToken);
  const networkStore = createStore(() => false);
  const dependencies = {
    network: { isOnline: networkStore.getState, subscribe: networkStore.subscribe },
  };
  const buildMap = (overrides: Partial<MapViewProps>) => (
    <DependenciesContext value={dependencies}>
      <MapView accessibilityLabel="Map" camera={{ center: CENTER, zoom: 11 }} {...overrides} />
    </DependenciesContext>
  );

  await renderAsync(buildMap(props));
  fireEvent(getNativeMap().children[0], 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  mockSetCamera.mockClear();
  return {
    updateMap: (overrides: Partial<MapViewProps>) => screen.rerenderAsync(buildMap(overrides)),
    reconnect: () => act(() => networkStore.setState(true)),
  };
}

function getNativeMap() {
  return screen.UNSAFE_getByType(NativeMapView);
}

function panMap() {
  fireEvent(getNativeMap(), 'cameraChanged', {
    properties: { center: [-4, 41] },
    gestures: { isGestureActive: true },
  });
}

describe('the base map', () => {
  it('turns telemetry off', async () => {
    await renderMap();

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it('uses an inline style without a token', async () => {
    await renderMap({}, null);

    expect(JSON.parse(getNativeMap().props.styleJSON).sources).toEqual({});
  });

  it('drops a hosted style that fails to load', async () => {
    await renderMap();

    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(getNativeMap().props.styleURL).toBeUndefined();
  });

  it('retries the hosted style when the network returns', async () => {
    const { reconnect } = await renderMap();
    fireEvent(getNativeMap(), 'mapLoadingError');

    reconnect();

    expect(getNativeMap().props.styleURL).toBe(HOSTED_STYLE_URL);
  });

  it('keeps a loaded style when a tile fails', async () => {
    await renderMap();
    fireEvent(getNativeMap(), 'didFinishLoadingStyle');

    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(getNativeMap().props.styleURL).toBe(HOSTED_STYLE_URL);
  });

  it('keeps the logo and attribution above a sheet', async () => {
    await renderMap({ insets: { top: 0, bottom: 300 } });

    expect(getNativeMap().props).toMatchObject({
      logoPosition: { bottom: 308 },
      attributionPosition: { bottom: 308 },
    });
  });
});

describe('the camera', () => {
  it('does not move when an equal camera is passed again', async () => {
    const { updateMap } = await renderMap();

    await updateMap({ camera: { center: { ...CENTER }, zoom: 11 } });

    expect(mockSetCamera).not.toHaveBeenCalled();
  });

  it('returns to its target after a pan when the revision changes', async () => {
    const { updateMap } = await renderMap();
    panMap();

    await updateMap({ camera: { center: CENTER, zoom: 11, revision: 1 } });

    expect(mockSetCamera.mock.calls).toMatchObject([
      [{ centerCoordinate: [-3.5, 40.5], zoomLevel: 11 }],
    ]);
  });

  it('fits bounds above a sheet', async () => {
    const { updateMap } = await renderMap();

    await updateMap({
      camera: { bounds: { southWest: CENTER, northEast: { lat: 41, lon: -3 } } },
      insets: { top: 0, bottom: 300 },
    });

    expect(mockSetCamera.mock.calls).toMatchObject([
      [{ bounds: { sw: [-3.5, 40.5], ne: [-3, 41] }, padding: { paddingBottom: 324 } }],
    ]);
  });

  it('keeps a panned position when the sheet is resized', async () => {
    const { updateMap } = await renderMap();
    panMap();

    await updateMap({ insets: { top: 0, bottom: 300 } });

    expect(mockSetCamera).not.toHaveBeenCalled();
  });
});

it('lets a tap pass through a marker', async () => {
  await renderMap({ markers: [{ id: 'pin', coordinates: CENTER, view: <View /> }] });

  expect(screen.UNSAFE_getByType(MarkerView).props.pointerEvents).toBe('none');
});

describe('a long press', () => {
  it('reports the pressed point', async () => {
    const onLongPress = jest.fn();
    await renderMap({ onLongPress });

    fireEvent(getNativeMap(), 'longPress', { geometry: { coordinates: [-3.6, 40.4] } });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 40.4, lon: -3.6 });
  });

  it('reports the centre for the screen-reader action', async () => {
    const onLongPress = jest.fn();
    await renderMap({ onLongPress });
    panMap();

    fireEvent(screen.getByLabelText('Map'), 'accessibilityAction');

    expect(onLongPress).toHaveBeenCalledWith({ lat: 41, lon: -4 });
  });
});

describe('a progress line', () => {
  const track = { toJSON: jest.fn(() => ({ type: 'Feature' })) };
  const layer = {
    id: 'track',
    kind: 'progress-line',
    data: track,
    color: 'grey',
    progressColor: 'blue',
    width: 4,
  };

  it('hides the highlight beyond the progress', async () => {
    const { updateMap } = await renderMap({ layers: [{ ...layer, progress: 0 }] });

    await updateMap({ layers: [{ ...layer, progress: 0.4 }] });

    expect(screen.UNSAFE_getAllByType(LineLayer)[1].props.style.lineTrimOffset).toEqual([0.4, 1]);
  });

  it('does not serialize the track again when the progress changes', async () => {
    const { updateMap } = await renderMap({ layers: [{ ...layer, progress: 0 }] });
    track.toJSON.mockClear();

    await updateMap({ layers: [{ ...layer, progress: 0.4 }] });

    expect(track.toJSON).not.toHaveBeenCalled();
  });
});
