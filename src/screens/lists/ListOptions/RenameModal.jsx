import { MAX_LIST_NAME_LENGTH, sanitizeLine } from '@bilberry/domain';
import { useDispatch } from 'react-redux';
import { TextPromptModal } from '../../../components';
import { useRenameListMutation } from '../api';
import { NAME_RULES } from '../nameRules';
import { flushList, syncList } from '../store/sync';

export function RenameModal({ list, onClose }) {
  const dispatch = useDispatch();
  const [renameList] = useRenameListMutation();

  async function saveName(name) {
    await dispatch(flushList(list.id));
    await renameList({ listId: list.id, name: sanitizeLine(name, MAX_LIST_NAME_LENGTH) }).unwrap();
    await dispatch(syncList(list.id, { isForced: true }));
  }

  return (
    <TextPromptModal
      title="Rename list"
      label="List name"
      initialText={list.name}
      rules={NAME_RULES}
      maxLength={MAX_LIST_NAME_LENGTH}
      selectTextOnFocus
      submitLabel="Save"
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
