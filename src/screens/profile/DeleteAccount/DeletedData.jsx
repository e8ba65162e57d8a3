import { RowCard, SettingsRow } from '../../../components';
import { formatPoints } from '../../loyalty/formatting';

export function DeletedData({ pointsBalance }) {
  return (
    <RowCard>
      <SettingsRow
        icon="gift-outline"
        title={pointsBalance > 0 ? `Your card and ${formatPoints(pointsBalance)}` : 'Your card'}
        hint="With your statement and any rewards you have not collected"
      />
      <SettingsRow
        icon="list-outline"
        title="The lists you own"
        hint="Items you added to other people's lists stay, without your name"
      />
      <SettingsRow
        icon="restaurant-outline"
        title="Your recipes and cookbooks"
        hint="With their photos"
      />
      <SettingsRow
        icon="ticket-outline"
        title="Your bookings and saved cards"
        hint="Upcoming bookings are cancelled"
      />
    </RowCard>
  );
}
