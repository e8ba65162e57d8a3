import { RemoteImage } from '../../../components';
import { useStyles } from './styles';

export function ItemImage({ url }) {
  return (
    <RemoteImage
      url={url}
      size="thumbnail"
      contentFit="contain"
      fallbackIcon="basket-outline"
      style={useStyles().image}
    />
  );
}
