import { TextPromptModal } from '../../../components';
import { useUpdateUserMutation } from '../../../utils/session/api';
import { DISPLAY_NAME_FIELD_PROPS } from '../../auth/displayNameField';

export function NameModal({ displayName, onClose }) {
  const [updateUser] = useUpdateUserMutation();
  return (
    <TextPromptModal
      {...DISPLAY_NAME_FIELD_PROPS}
      title="Change your name"
      initialText={displayName}
      submitLabel="Save"
      onSubmit={(text) => updateUser({ displayName: text }).unwrap()}
      onClose={onClose}
    />
  );
}
