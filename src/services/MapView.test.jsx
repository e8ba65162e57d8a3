import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from './MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasIosGoogleMapsKey: true } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  function Marker(props) {
    return <View aria-label={props.title} {...props} />;
  }
  return { __esModule: true, default: NativeMapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const REGION = { lat: 53, lng: -6, latSpan: 0.1, lngSpan: 0.2 };
const MARKERS = [{ id: 'store-1', name: 'Riverside', lat: 53, lng: -6 }];

function renderReadyMap(props) {
  render(<MapView region={REGION} markers={MARKERS} {...props} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();
}

test('uses Google Maps in a build with its key', () => {
  renderReadyMap();

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

test('passes the id of a pressed marker to onMarkerPress', () => {
  const onMarkerPress = jest.fn();
  renderReadyMap({ onMarkerPress });

  fireEvent.press(screen.getByLabelText('Riverside'));

  expect(onMarkerPress.mock.calls).toEqual([['store-1']]);
});

test('moves to a changed region', () => {
  renderReadyMap();

  screen.rerender(<MapView region={{ ...REGION, lat: 52 }} markers={MARKERS} />);

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [{ latitude: 52, longitude: -6, latitudeDelta: 0.1, longitudeDelta: 0.2 }],
  ]);
});

test("keeps the user's panning when an equal region is rendered", () => {
  renderReadyMap();

  screen.rerender(<MapView region={{ ...REGION }} markers={MARKERS} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
