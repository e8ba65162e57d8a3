export const IMAGE_ERRORS = {
  INVALID_IMAGE: {
    statusCode: 400,
    message: 'That file is not a picture we can read. Use a JPEG, PNG or WebP image.',
  },
  IMAGE_NOT_FOUND: { statusCode: 404, message: 'We could not find that picture.' },
  IMAGE_TOO_LARGE: {
    statusCode: 413,
    message: ({ maxMegapixels }) =>
      `That picture is too large. The limit is ${maxMegapixels} megapixels.`,
  },
};
