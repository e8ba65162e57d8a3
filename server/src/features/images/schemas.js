import { defineEnum, defineObject, INTEGER, STRING } from '../../http/schemas.js';

export const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

export const IMAGE_PARAMS = defineObject({ id: { type: 'string', pattern: '^[0-9a-f]{32}$' } });

export const IMAGE_QUERY = defineObject(
  {},
  { size: { ...defineEnum(['full', 'medium', 'thumbnail']), default: 'full' } },
);

export const IMAGE = defineObject({ id: STRING, url: STRING, width: INTEGER, height: INTEGER });
