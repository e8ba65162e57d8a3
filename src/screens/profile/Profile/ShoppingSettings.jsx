import { useNavigation } from '@react-navigation/native';
import { RowCard, SettingsRow } from '../../../components';
import { formatTag } from '../../../utils/formatting';
import { openTab } from '../../../utils/navigation';
import { useFavouriteStore } from '../../stores/useFavouriteStore';

export function ShoppingSettings({ user }) {
  const navigation = useNavigation();
  const { favouriteStoreId, store } = useFavouriteStore();

  return (
    <RowCard>
      <SettingsRow
        icon="star-outline"
        title="Favourite store"
        hint={favouriteStoreId ? store?.name : 'Choose where you usually shop'}
        onPress={() => openTab(navigation, 'Stores')}
      />
      <SettingsRow
        icon="restaurant-outline"
        title="Taste preferences"
        hint={user.tastePrefs.map(formatTag).join(', ') || 'Get recipes and offers that suit you'}
        onPress={() => navigation.navigate('TastePreferences')}
      />
      <SettingsRow
        icon="notifications-outline"
        title="Notification settings"
        hint="Offers, store news, lists and orders"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <SettingsRow
        icon="card-outline"
        title="I already have a card"
        hint="Link your plastic card and its points"
        onPress={() => navigation.navigate('LinkCard')}
      />
    </RowCard>
  );
}
