import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from '../theme';

// Android always uses Google Maps. An iOS build includes it only if it was given an API key.
const PROVIDER = Constants.expoConfig.extra.hasIosGoogleMapsKey
  ? PROVIDER_GOOGLE
  : PROVIDER_DEFAULT;

/**
 * A map that fills its parent and moves to `region`, `{ lat, lng, latSpan, lngSpan }`, whenever
 * those values change. `markers` is an array of `{ id, name, lat, lng }`. A pressed marker shows
 * its name in a callout. Both callbacks receive the marker's `id`. Google Maps on iOS does not
 * report a press on its default callout, so `onCalloutPress` must not be the only way to act.
 */
export function MapView({
  region,
  markers,
  selectedMarkerId,
  showsUserLocation,
  onMarkerPress,
  onCalloutPress,
}) {
  const { colors } = useTheme();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta } = region;

  useEffect(() => {
    if (!isReady) return;
    mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER}
      initialRegion={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      showsUserLocation={showsUserLocation}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, name, lat, lng }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          title={name}
          pinColor={id === selectedMarkerId ? colors.star : colors.brand}
          onPress={() => onMarkerPress(id)}
          onCalloutPress={() => onCalloutPress(id)}
        />
      ))}
    </NativeMapView>
  );
}
