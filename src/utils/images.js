const SERVER_IMAGE_PATH = /\/images\/[0-9a-f]{32}$/;

/** Returns the address of `url` at `size`. An image that another server hosts has one size. */
export function getImageUrl(url, size) {
  return SERVER_IMAGE_PATH.test(url) ? `${url}?size=${size}` : url;
}
