import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components';
import { useTheme } from '../../../theme';
import { getImageUrl } from '../../../utils/images';
import { Hotspot } from './Hotspot';
import { ZoomableView } from './ZoomableView';

/** One page with its hotspots. `zoomProps` go to its ZoomableView. */
export function FlyerPage({ page, label, viewport, onOpenPromotion, ...zoomProps }) {
  const { colors } = useTheme();
  const doubleTapRef = useRef(undefined);
  // Hotspots are fractions of the image, so they wait for its size.
  const [imageSize, setImageSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { width, height } = imageSize ?? viewport;

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="We couldn't load this page"
        hint="Check your connection and try again."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <ZoomableView
      doubleTapRef={doubleTapRef}
      viewport={viewport}
      aspectRatio={width / height}
      {...zoomProps}
    >
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri: getImageUrl(page.imageUrl, 'full') }}
        contentFit="contain"
        // A bitmap that is downscaled to the view is blurred when zoomed.
        allowDownscaling={false}
        draggable={false}
        onLoad={({ source }) => setImageSize(source)}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {imageSize ? (
        page.hotspots.map((hotspot, index) => (
          <Hotspot
            key={index}
            hotspot={hotspot}
            doubleTapRef={doubleTapRef}
            onOpen={onOpenPromotion}
          />
        ))
      ) : (
        <ActivityIndicator
          accessibilityLabel="Loading"
          size="large"
          color={colors.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ZoomableView>
  );
}
