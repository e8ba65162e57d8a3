import { Fragment } from 'react';
import { Button, Card, Divider, Notice, SettingsRow } from '../../../components';
import { formatCount } from '../../../utils/formatting';

export function SharedLists({ lists, onHandOver }) {
  return (
    <>
      <Notice
        tone="warning"
        icon="warning-outline"
        message="Your shared lists will be deleted for everyone, unless you hand them over first."
      />
      <Card isFlush>
        {lists.map((list, index) => (
          <Fragment key={list.id}>
            {index > 0 && <Divider />}
            <SettingsRow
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
          </Fragment>
        ))}
      </Card>
    </>
  );
}
