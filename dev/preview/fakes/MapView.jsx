import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { Card, Icon, IconButton, Text, Touchable } from '../../../src/components';
import { createStyles, useTheme } from '../../../src/theme';
import { getFakePosition } from './location';

const CALLOUT_WIDTH = 160;

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget,
  },
  userLocation: {
    position: 'absolute',
    width: spacing.lg,
    height: spacing.lg,
    margin: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onBrand,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
  calloutAnchor: {
    position: 'absolute',
    alignItems: 'center',
    width: CALLOUT_WIDTH,
    marginLeft: -CALLOUT_WIDTH / 2,
    marginTop: -2 * sizes.touchTarget,
    pointerEvents: 'box-none',
  },
  callout: { justifyContent: 'center', maxWidth: '100%', padding: spacing.sm },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md },
}));

function StreetGrid() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id="grid" width={72} height={56} patternUnits="userSpaceOnUse">
          <Rect width={72} height={56} fill={colors.outlineVariant} />
          <Path d="M0 28H72M36 0V56" stroke={colors.background} strokeWidth={5} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#grid)" />
    </Svg>
  );
}

/** Returns a map that draws the markers at their relative positions on a grid. It cannot pan. */
export function createFakeMapView(device) {
  return function FakeMapView({
    region,
    markers,
    selectedMarkerId,
    showsUserLocation,
    onMarkerPress,
    onCalloutPress,
  }) {
    const styles = useStyles();
    const [scale, setScale] = useState(1);
    const [calloutMarkerId, setCalloutMarkerId] = useState(null);
    const calloutMarker = markers.find((marker) => marker.id === calloutMarkerId);

    function handleMarkerPress(markerId) {
      setCalloutMarkerId(markerId);
      onMarkerPress(markerId);
    }

    function projectPoint({ lat, lng }) {
      return {
        left: `${50 + ((lng - region.lng) / region.lngSpan) * scale * 100}%`,
        top: `${50 - ((lat - region.lat) / region.latSpan) * scale * 100}%`,
      };
    }

    return (
      <View style={StyleSheet.absoluteFill}>
        <StreetGrid />
        {markers.map((marker) => (
          <Touchable
            key={marker.id}
            aria-label={marker.name}
            onPress={() => handleMarkerPress(marker.id)}
            style={[styles.marker, projectPoint(marker)]}
          >
            <Icon
              name="location"
              size={36}
              color={marker.id === selectedMarkerId ? 'star' : 'primary'}
            />
          </Touchable>
        ))}
        {showsUserLocation && (
          <View style={[styles.userLocation, projectPoint(getFakePosition(device))]} />
        )}
        {calloutMarker && (
          <View style={[styles.calloutAnchor, projectPoint(calloutMarker)]}>
            <Card
              aria-label={`Open ${calloutMarker.name}`}
              onPress={() => onCalloutPress(calloutMarker.id)}
              style={styles.callout}
            >
              <Text variant="label" numberOfLines={1}>
                {calloutMarker.name}
              </Text>
            </Card>
          </View>
        )}
        <Card isFlush style={styles.zoomButtons}>
          <IconButton icon="add" label="Zoom in" onPress={() => setScale(scale * 2)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => setScale(scale / 2)} />
        </Card>
      </View>
    );
  };
}
