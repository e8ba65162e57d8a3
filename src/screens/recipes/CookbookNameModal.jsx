import { COOKBOOK_LIMITS } from '@bilberry/domain';
import { TextPromptModal } from '../../components';

const NAME_RULES = { validate: (name) => name.trim() !== '' || 'Give the cookbook a name.' };

export function CookbookNameModal(props) {
  return (
    <TextPromptModal
      label="Name"
      placeholder="Sunday lunches"
      rules={NAME_RULES}
      maxLength={COOKBOOK_LIMITS.nameLength}
      fieldErrorCode="COOKBOOK_NAME_TAKEN"
      {...props}
    />
  );
}
