import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { FILLS } from '@/constants/tokens';
import type { MapCircle, ZoneMapProps } from '@/device/ZoneMap';

import { GoogleZoneMap } from './GoogleZoneMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const CIRCLE: MapCircle = {
  id: 'gym',
  lat: 52,
  lng: 5,
  radiusM: 150,
  mode: 'vibrate',
  isEnabled: true,
};
const mapHandle = { fitToCoordinates: jest.fn(), setCamera: jest.fn() };

function createMapElement(props: Partial<ZoneMapProps> = {}) {
  return (
    <GoogleZoneMap
      circles={[]}
      userPosition={null}
      bounds={{ southWest: { lat: 51, lng: 4 }, northEast: { lat: 53, lng: 6 } }}
      padding={{ top: 0, bottom: 0 }}
      onLoad={jest.fn()}
      {...props}
    />
  );
}

function renderMap(props: Partial<ZoneMapProps> = {}) {
  render(createMapElement(props), { createNodeMock: () => mapHandle });
  fireEvent(screen.getByTestId('zone-map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('GoogleZoneMap', () => {
  it('draws a zone in the colour of its mode', () => {
    renderMap({ circles: [CIRCLE] });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: 52, longitude: 5 },
      radius: 150,
      strokeColor: FILLS.vibrate.stroke,
    });
  });

  it('draws a disabled zone in grey', () => {
    renderMap({ circles: [{ ...CIRCLE, isEnabled: false }] });

    expect(screen.UNSAFE_getByType(Circle).props.strokeColor).toBe(FILLS.neutral.stroke);
  });

  it('fits the first bounds without animation', () => {
    renderMap();

    expect(mapHandle.fitToCoordinates).toHaveBeenCalledWith(
      [
        { latitude: 51, longitude: 4 },
        { latitude: 53, longitude: 6 },
      ],
      { animated: false },
    );
  });

  it('keeps the camera when it receives equal bounds', () => {
    renderMap();

    screen.rerender(createMapElement());

    expect(mapHandle.fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('fits the bounds again when the padding changes', () => {
    renderMap();

    screen.rerender(createMapElement({ padding: { top: 0, bottom: 300 } }));

    expect(mapHandle.fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('animates a later change of the camera', () => {
    renderMap();

    screen.rerender(createMapElement({ padding: { top: 0, bottom: 300 } }));

    expect(mapHandle.fitToCoordinates).toHaveBeenLastCalledWith(expect.anything(), {
      animated: true,
    });
  });

  it('does not animate the camera under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    renderMap();

    screen.rerender(createMapElement({ padding: { top: 0, bottom: 300 } }));

    expect(mapHandle.fitToCoordinates).toHaveBeenLastCalledWith(expect.anything(), {
      animated: false,
    });
  });

  it('does not fit the bounds while the padding covers the map', () => {
    renderMap({ padding: { top: 100, bottom: 500 } });

    expect(mapHandle.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('shows the world when bounds is null', () => {
    renderMap({ bounds: null });

    expect(mapHandle.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 0 }));
  });

  it.each(['press', 'poiClick'])('reports the coordinates of a %s event', (eventName) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    fireEvent(screen.UNSAFE_getByType(MapView), eventName, {
      nativeEvent: { coordinate: { latitude: 52, longitude: 5 } },
    });

    expect(onPress).toHaveBeenCalledWith({ lat: 52, lng: 5 });
  });

  it('ignores touches without onPress', () => {
    renderMap();

    expect(screen.getByTestId('zone-map')).toHaveProp('pointerEvents', 'none');
  });
});
