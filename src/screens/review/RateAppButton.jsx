import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components';
import { useServices } from '../../services/useServices';
import { selectReviewedAppVersion } from './slice';

/** Opens the review form. It thanks a user who has reviewed the installed version. */
export function RateAppButton({ style }) {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const isReviewed = useSelector(selectReviewedAppVersion) === appVersion;
  return (
    <Button
      variant="outlined"
      icon={isReviewed ? 'star' : 'star-outline'}
      label={isReviewed ? 'Thanks for rating' : 'Rate the app'}
      onPress={() => navigation.navigate('RateApp')}
      style={style}
    />
  );
}
