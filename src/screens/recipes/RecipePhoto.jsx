import { useSelector } from 'react-redux';
import { RemoteImage } from '../../components';
import { selectToken } from '../../utils/session/slice';
import { getPhotoHeaders } from './photoHeaders';

export function RecipePhoto({ recipe, ...props }) {
  const token = useSelector(selectToken);
  return (
    <RemoteImage
      url={recipe.photoUrl}
      headers={getPhotoHeaders(recipe, token)}
      fallbackIcon="restaurant-outline"
      {...props}
    />
  );
}
