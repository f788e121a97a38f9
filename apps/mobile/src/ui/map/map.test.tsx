import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { Photo } from '../pictures/photo';
import { Map } from './map';

const mockNative = { props: undefined, animateToRegion: jest.fn(), redraw: jest.fn() };

jest.mock('react-native-maps', () => {
  const { Pressable, View } = jest.requireActual('react-native');
  function NativeMap({ ref, ...props }) {
    mockNative.props = props;
    ref.current = mockNative;
    return props.children;
  }
  function Marker({ ref, ...props }) {
    if (ref) ref.current = mockNative;
    return <Pressable {...props} />;
  }
  return { __esModule: true, default: NativeMap, Marker, Polyline: View };
});

const FENCE = { lat: 50.04, lng: 8.59 };
const PINS = [
  { id: 'first', ...FENCE },
  { id: 'same point', ...FENCE, count: 2 },
  { id: 'Vienna', lat: 48.11, lng: 16.57 },
];

async function renderMap(props) {
  await render(
    <Map
      label="Karte"
      pins={PINS}
      pinLabel={({ id }) => id}
      renderCluster={({ count, first }) => <Text>{`${count} with ${first.id}`}</Text>}
      {...props}
    />,
  );
  await fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await act(() => mockNative.props.onMapReady());
}

const finishMove = () =>
  act(() => mockNative.props.onRegionChangeComplete(mockNative.animateToRegion.mock.lastCall[0]));

test('a press on a cluster zooms in until even pins at one point stand apart', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });
  expect(screen.getByLabelText('Vienna')).toBeTruthy();
  await fireEvent.press(screen.getByText('3 with first'));
  await finishMove();

  const [, markers] = mockNative.props.children;
  expect(markers.map(({ key }) => key).sort()).toEqual(['first', 'same point']);
  expect(markers[0].props.coordinate).not.toEqual(markers[1].props.coordinate);
  await fireEvent.press(screen.getByLabelText('same point'));
  expect(onPinPress).toHaveBeenCalledWith(PINS[1]);
});

test('a fitted view holds all its points, and one point alone is not zoomed in on without end', async () => {
  const onRegionChange = jest.fn();
  await renderMap({ initialView: { fit: PINS }, padding: { bottom: 300 }, onRegionChange });
  const { west, south, east, north } = onRegionChange.mock.lastCall[0].bounds;
  expect([west < 8.59, south < 48.11, east > 16.57, north > 50.04]).toEqual([true, true, true, true]);

  await renderMap({ initialView: { fit: [FENCE], maxZoom: 13 }, onRegionChange });
  expect(onRegionChange.mock.lastCall[0].zoom).toBeCloseTo(13);
});

test('a press picks a point, unless it was meant for a pin', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });
  const coordinate = { latitude: 50, longitude: 8 };
  mockNative.props.onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
  mockNative.props.onPress({ nativeEvent: { coordinate } });
  expect(onPress.mock.calls).toEqual([[{ lat: 50, lng: 8 }]]);
});

test('Android, which draws a pin once, draws it again when its photo has come', async () => {
  await renderMap({ pins: [PINS[2]], renderPin: () => <Photo uri="https://spotter.example/a" alt="Foto" /> });
  await fireEvent(screen.getByLabelText('Foto'), 'display');
  expect(mockNative.redraw).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
