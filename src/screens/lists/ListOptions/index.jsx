import { MAX_LIST_MEMBER_COUNT } from '@bilberry/domain';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { RowCard, Screen, SectionTitle, SettingsRow } from '../../../components';
import { ListGate } from '../ListGate';
import { ShareModal } from '../ShareModal';
import { selectUserId } from '../store/selectors';
import { MemberRow } from './MemberRow';
import { RenameModal } from './RenameModal';
import { useListRemoval } from './useListRemoval';
import { useMemberRemoval } from './useMemberRemoval';

function OptionsContent({ list, sync }) {
  const userId = useSelector(selectUserId);
  const [modalName, setModalName] = useState(null);
  const { listRemoval, confirmLeaving, confirmDeletion } = useListRemoval(list);
  const { memberRemoval, confirmMemberRemoval } = useMemberRemoval(list.id);
  const isOwner = userId === list.ownerId;
  const isFull = list.members.length >= MAX_LIST_MEMBER_COUNT;
  const removalRowProps = { tone: 'error', disabled: listRemoval.isPending };
  const closeModal = () => setModalName(null);

  return (
    <Screen title="List options" subtitle={list.name} requests={[listRemoval, memberRemoval, sync]}>
      <SectionTitle title={`Members · ${list.members.length}`} />
      <RowCard>
        {list.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isCurrentUser={member.userId === userId}
            onRemove={isOwner && member.userId !== userId ? confirmMemberRemoval : undefined}
          />
        ))}
        <SettingsRow
          icon="person-add-outline"
          title="Invite someone"
          hint={
            isFull
              ? `A list can have up to ${MAX_LIST_MEMBER_COUNT} members`
              : 'Share a link or a code'
          }
          disabled={isFull}
          onPress={() => setModalName('share')}
        />
      </RowCard>
      <SectionTitle title="List" />
      <RowCard>
        <SettingsRow icon="create-outline" title="Rename" onPress={() => setModalName('rename')} />
        {list.members.length > 1 && (
          <SettingsRow
            icon="exit-outline"
            title="Leave list"
            onPress={confirmLeaving}
            {...removalRowProps}
          />
        )}
        {isOwner && (
          <SettingsRow
            icon="trash-outline"
            title="Delete list"
            onPress={confirmDeletion}
            {...removalRowProps}
          />
        )}
      </RowCard>
      {modalName === 'share' && <ShareModal list={list} onClose={closeModal} />}
      {modalName === 'rename' && <RenameModal list={list} onClose={closeModal} />}
    </Screen>
  );
}

export function ListOptions({ route }) {
  return <ListGate listId={route.params.listId} Content={OptionsContent} />;
}
