import { RowCard } from '../../../components';
import { ChoiceRow } from '../ChoiceRow';
import { formatListSummary } from '../formatting';

export const NEW_LIST_ID = 'new';

export function ListChoices({ lists, listId, onChange }) {
  const getRowProps = (id) => ({
    role: 'radio',
    isChecked: id === listId,
    onPress: () => onChange(id),
  });
  return (
    <RowCard role="radiogroup" aria-label="List">
      {lists.map((list) => (
        <ChoiceRow
          key={list.id}
          title={list.name}
          hint={formatListSummary(list)}
          {...getRowProps(list.id)}
        />
      ))}
      <ChoiceRow title="A new list" {...getRowProps(NEW_LIST_ID)} />
    </RowCard>
  );
}
