import { MAX_DISPLAY_NAME_LENGTH } from '@bilberry/domain';

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Your name',
  icon: 'person-outline',
  rules: { validate: (name) => name.trim() !== '' || 'Enter your name.' },
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  autoComplete: 'name',
  autoCapitalize: 'words',
};
