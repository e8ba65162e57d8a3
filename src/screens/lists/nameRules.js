import { MAX_ITEM_TEXT_LENGTH, sanitizeLine } from '@bilberry/domain';

/** The form rules for the name of a list or an item. */
export const NAME_RULES = {
  validate: (text) => sanitizeLine(text, MAX_ITEM_TEXT_LENGTH) !== '' || 'Enter a name.',
};
