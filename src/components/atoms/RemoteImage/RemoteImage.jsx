import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../../utils/appStatus';
import { getImageUrl } from '../../../utils/images';
import { Icon } from '../Icon/Icon';
import { useStyles } from './styles';

/**
 * An image with a disk cache, replaced by `fallbackIcon` if `url` is missing or fails to load.
 * `size` is thumbnail (192 px), medium (720 px) or full. `style` must give the dimensions.
 * `headers` are sent with the request.
 */
export function RemoteImage({
  url,
  headers,
  size = 'medium',
  label = '',
  fallbackIcon = 'image-outline',
  style,
  ...props
}) {
  const styles = useStyles();
  // A change of connectivity makes a new attempt, so an image that failed offline loads later.
  const attemptKey = `${useSelector(selectIsOnline)}:${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  if (!url || attemptKey === failedAttemptKey) {
    return (
      <View style={[styles.fallback, style]}>
        <Icon name={fallbackIcon} size={size === 'thumbnail' ? 18 : 40} />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: getImageUrl(url, size), headers }}
      recyclingKey={url}
      accessibilityLabel={label}
      onError={() => setFailedAttemptKey(attemptKey)}
      style={style}
      {...props}
    />
  );
}
