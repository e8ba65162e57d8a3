import { Fragment } from 'react';
import { Card, Divider } from '../../../components';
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
    <Card isFlush role="radiogroup" aria-label="List">
      {lists.map((list) => (
        <Fragment key={list.id}>
          <ChoiceRow title={list.name} hint={formatListSummary(list)} {...getRowProps(list.id)} />
          <Divider />
        </Fragment>
      ))}
      <ChoiceRow title="A new list" {...getRowProps(NEW_LIST_ID)} />
    </Card>
  );
}
