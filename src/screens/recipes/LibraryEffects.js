import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useActionListener } from '../../utils/hooks/useActionListener';
import { getImageUrl } from '../../utils/images';
import { selectToken, signedOut } from '../../utils/session/slice';
import { getPhotoHeaders } from './photoHeaders';
import { useRecipeLibrary } from './useRecipeLibrary';

const MAX_PREFETCHED_PHOTO_COUNT = 50;

/** Keeps the library and its most recent photos on the phone, and erases the photos at sign-out. */
export function LibraryEffects() {
  const token = useSelector(selectToken);
  const recipes = useRecipeLibrary().query.currentData?.recipes;

  useEffect(() => {
    const recipesWithPhoto = recipes?.filter((recipe) => recipe.photoUrl) ?? [];
    for (const recipe of recipesWithPhoto.slice(0, MAX_PREFETCHED_PHOTO_COUNT)) {
      const headers = getPhotoHeaders(recipe, token);
      Image.prefetch(getImageUrl(recipe.photoUrl, 'medium'), { cachePolicy: 'disk', headers });
    }
  }, [recipes, token]);
  useActionListener(signedOut, () => Image.clearDiskCache());

  return null;
}
