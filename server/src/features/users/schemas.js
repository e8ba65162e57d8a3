import { MAX_DISPLAY_NAME_LENGTH } from '@bilberry/domain';
import {
  allowNull,
  BOOLEAN,
  defineNonBlankText,
  defineObject,
  INSTANT,
  STRING,
  TAGS,
  UUID,
} from '../../http/schemas.js';

const PREFERENCES = {
  tastePrefs: TAGS,
  favouriteStoreId: allowNull(UUID),
  tutorialDone: BOOLEAN,
  purchaseSuggestionsEnabled: BOOLEAN,
};

export const USER = defineObject({
  id: UUID,
  email: STRING,
  displayName: { ...STRING, description: 'Empty until the user chooses a name' },
  createdAt: INSTANT,
  ...PREFERENCES,
});

export const USER_CHANGES = defineObject(
  {},
  { displayName: defineNonBlankText(MAX_DISPLAY_NAME_LENGTH), ...PREFERENCES },
);
