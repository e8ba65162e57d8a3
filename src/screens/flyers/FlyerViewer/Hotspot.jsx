import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components';
import { useMoneyFormatter } from '../../../utils/config';
import { describePromotion } from '../formatting';
import { useStyles } from './styles';

const MAX_TAP_DISTANCE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

const formatPercent = (fraction) => `${fraction * 100}%`;

/** It is positioned inside the zoomed page, so it stays aligned at any scale. */
export function Hotspot({ hotspot, doubleTapRef, onOpen }) {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const [isPressed, setIsPressed] = useState(false);
  const { x, y, w, h, promotion } = hotspot;
  const bounds = {
    left: formatPercent(x),
    top: formatPercent(y),
    width: formatPercent(w),
    height: formatPercent(h),
  };
  const openPromotion = () => onOpen(promotion.id);

  // A Pressable would open the promotion on the first tap of a double tap.
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .requireExternalGestureToFail(doubleTapRef)
    .runOnJS(true)
    .onBegin(() => setIsPressed(true))
    .onStart(openPromotion)
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={describePromotion(promotion, formatMoney)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openPromotion}
        onAccessibilityTap={openPromotion}
        style={[styles.hotspot, bounds, isPressed && styles.pressedHotspot]}
      >
        <View style={styles.marker}>
          <Icon name="add" size={16} color="onBrand" />
        </View>
      </View>
    </GestureDetector>
  );
}
