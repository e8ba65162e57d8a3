import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  RowCard,
  Screen,
  SectionTitle,
  SettingsRow,
  Text,
  Toggle,
} from '../../../components';
import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useUpdateUserMutation } from '../../../utils/session/api';
import { selectUser } from '../../../utils/session/slice';
import { useSignOut } from '../../auth/useSignOut';
import { IdentityCard } from './IdentityCard';
import { NameModal } from './NameModal';
import { ShoppingSettings } from './ShoppingSettings';
import { useDataExport } from './useDataExport';

const SUGGESTIONS_LABEL = 'Use my purchases for suggestions';

export function Profile({ navigation }) {
  const { appVersion } = useServices();
  const user = useSelector(selectUser);
  const confirmSignOut = useSignOut();
  const dataExport = useDataExport();
  const [isEditingName, setIsEditingName] = useState(false);
  const [updateUser, { isLoading: isSaving, originalArgs: changes }] = useUpdateUserMutation();
  const suggestionsUpdate = useSubmission((purchaseSuggestionsEnabled) =>
    updateUser({ purchaseSuggestionsEnabled }).unwrap(),
  );

  return (
    <Screen title="Profile" requests={[suggestionsUpdate, dataExport]}>
      <IdentityCard user={user} onEditName={() => setIsEditingName(true)} />
      <SectionTitle title="Your shopping" />
      <ShoppingSettings user={user} />
      <SectionTitle title="Your privacy" />
      <RowCard>
        <SettingsRow
          icon="sparkles-outline"
          title={SUGGESTIONS_LABEL}
          hint="For Buy again and recipes, never for marketing"
          control={
            <Toggle
              label={SUGGESTIONS_LABEL}
              value={(isSaving ? changes : user).purchaseSuggestionsEnabled}
              onValueChange={suggestionsUpdate.submit}
            />
          }
        />
        <SettingsRow
          icon="download-outline"
          title="Download my data"
          hint={dataExport.isPending ? 'Preparing your file…' : 'Everything we hold, in one file'}
          aria-busy={dataExport.isPending}
          onPress={() => dataExport.submit()}
        />
        <SettingsRow
          icon="trash-outline"
          tone="error"
          title="Delete my account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowCard>
      <Button label="Sign out" icon="log-out-outline" variant="outlined" onPress={confirmSignOut} />
      <Text variant="caption" isCentered>
        Bilberry version {appVersion}
      </Text>
      {isEditingName && (
        <NameModal displayName={user.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </Screen>
  );
}
