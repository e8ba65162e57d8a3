/** Returns the request headers for the photo of `recipe`. Only a personal photo gets the token. */
export function getPhotoHeaders(recipe, token) {
  return recipe.source === 'user' ? { Authorization: `Bearer ${token}` } : undefined;
}
