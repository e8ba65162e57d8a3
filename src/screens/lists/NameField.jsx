import { sanitizeLine } from '@bilberry/domain';
import { FormField } from '../../components';

/** The required, one-line name of a list or an item. */
export function NameField({ maxLength, ...props }) {
  const rules = { validate: (text) => sanitizeLine(text, maxLength) !== '' || 'Enter a name.' };
  return (
    <FormField name="name" rules={rules} maxLength={maxLength} returnKeyType="done" {...props} />
  );
}
