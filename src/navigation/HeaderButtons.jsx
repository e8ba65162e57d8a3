import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { IconButton } from '../components';
import { selectIsSignedIn } from '../utils/session/slice';

export function MenuButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      variant="onBrand"
      icon="menu"
      label="Open menu"
      onPress={() => navigation.openDrawer()}
    />
  );
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      variant="onBrand"
      icon="chevron-back"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

/** Keeps the loyalty card one tap away on screens that cover the tab bar. */
export function CardButton() {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (!isSignedIn) return null;
  return (
    <IconButton
      variant="onBrand"
      icon="card-outline"
      label="Show loyalty card"
      onPress={() => navigation.navigate('LoyaltyCard')}
    />
  );
}
