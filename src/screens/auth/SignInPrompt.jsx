import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components';

/** Invites a guest to sign in. The sign-in screen returns here when it is done. */
export function SignInPrompt({ icon, hint }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title="Sign in to continue"
      hint={hint}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
