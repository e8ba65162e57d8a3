import { Button, Notice, RowCard, SettingsRow } from '../../../components';
import { formatCount } from '../../../utils/formatting';

export function SharedLists({ lists, onHandOver }) {
  return (
    <>
      <Notice
        tone="warning"
        icon="warning-outline"
        message="Your shared lists will be deleted for everyone, unless you hand them over first."
      />
      <RowCard>
        {lists.map((list) => (
          <SettingsRow
            key={list.id}
            icon="people-outline"
            title={list.name}
            hint={formatCount(list.memberCount, 'member')}
            control={
              <Button
                label="Hand over"
                aria-label={`Hand over ${list.name}`}
                variant="outlined"
                onPress={() => onHandOver(list)}
              />
            }
          />
        ))}
      </RowCard>
    </>
  );
}
