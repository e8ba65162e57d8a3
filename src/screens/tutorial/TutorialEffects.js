import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../../utils/appStatus';
import { selectUser } from '../../utils/session/slice';
import { useSaveTutorialDoneMutation } from './api';
import { firstLaunchHandled, selectIsTutorialDone } from './slice';

/**
 * Opens the tutorial on the first launch, above the screen of a deep link if there is one, and
 * records that in the account of the signed-in user.
 */
export function TutorialEffects() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isDone = useSelector(selectIsTutorialDone);
  const isOnline = useSelector(selectIsOnline);
  const user = useSelector(selectUser);
  const [saveTutorialDone] = useSaveTutorialDoneMutation();
  const isDoneInAccount = Boolean(user?.tutorialDone);
  const shouldSave = isDone && isOnline && user !== null && !isDoneInAccount;

  useEffect(() => {
    if (isDone) return;
    if (!isDoneInAccount) navigation.navigate('Tutorial');
    dispatch(firstLaunchHandled());
  }, [dispatch, navigation, isDone, isDoneInAccount]);

  useEffect(() => {
    if (shouldSave) saveTutorialDone();
  }, [saveTutorialDone, shouldSave]);

  return null;
}
