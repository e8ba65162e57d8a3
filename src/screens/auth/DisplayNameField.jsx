import { MAX_DISPLAY_NAME_LENGTH } from '@bilberry/domain';
import { FormField } from '../../components';

const RULES = { validate: (name) => name.trim() !== '' || 'Enter your name.' };

export function DisplayNameField(props) {
  return (
    <FormField
      name="displayName"
      rules={RULES}
      label="Your name"
      icon="person-outline"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      returnKeyType="done"
      {...props}
    />
  );
}
