import { formatInviteCode } from '@bilberry/domain';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, FormModal, QrCode, Skeleton, Text } from '../../../components';
import { useServices } from '../../../services/useServices';
import { formatInstant } from '../../../utils/formatting';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useCreateListInviteMutation } from '../api';
import { flushList } from '../store/sync';
import { useStyles } from './styles';

const QR_CODE_SIZE = 150;

export function ShareModal({ list, onClose }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { sharing } = useServices();
  const [createInvite, { data: invite }] = useCreateListInviteMutation();

  const creation = useSubmission(async () => {
    await dispatch(flushList(list.id));
    await createInvite(list.id).unwrap();
  });
  const startCreation = useEffectEvent(() => creation.submit());
  useEffect(() => {
    startCreation();
  }, []);

  const linkSharing = useSubmission(() =>
    sharing.shareText(`Join my shopping list “${list.name}” on Bilberry: ${invite.url}`),
  );

  return (
    <FormModal
      title="Share this list"
      requests={[creation, linkSharing]}
      onClose={onClose}
      footer={
        <Button
          label="Send invite link"
          icon="share-outline"
          disabled={!invite}
          onPress={() => linkSharing.submit()}
        />
      }
    >
      <Text color="onSurfaceVariant">
        Anyone with this invite can join, add items and tick them off.
      </Text>
      {!invite && !creation.error && <Skeleton cardCount={2} />}
      {invite && (
        <View style={styles.invite}>
          <QrCode value={invite.url} label="Invite QR code" size={QR_CODE_SIZE} />
          <Text variant="caption" isCentered>
            Scan with a phone's camera, or use the code
          </Text>
          <Text variant="headline" selectable style={styles.inviteCode}>
            {formatInviteCode(invite.code)}
          </Text>
          <Text variant="caption">
            Works until {formatInstant(invite.expiresAt, 'weekdayDayMonth')}
          </Text>
        </View>
      )}
    </FormModal>
  );
}
