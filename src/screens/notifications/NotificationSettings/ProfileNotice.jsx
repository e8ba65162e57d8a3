import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components';
import { openTab } from '../../../utils/navigation';
import { selectUser } from '../../../utils/session/slice';

/** Names what the profile lacks for the enabled `preferences` to have an effect. */
export function ProfileNotice({ preferences }) {
  const navigation = useNavigation();
  const user = useSelector(selectUser);

  if ((preferences.offers || preferences.storeNews) && !user.favouriteStoreId) {
    return (
      <Notice
        icon="star-outline"
        message="Offers and store news come from your favourite store."
        action={{ label: 'Choose one', onPress: () => openTab(navigation, 'Stores') }}
      />
    );
  }
  if (preferences.offers && user.tastePrefs.length === 0) {
    return (
      <Notice
        icon="restaurant-outline"
        message="Tell us what you like to hear about more offers."
        action={{ label: 'Add tastes', onPress: () => navigation.navigate('TastePreferences') }}
      />
    );
  }
  return null;
}
