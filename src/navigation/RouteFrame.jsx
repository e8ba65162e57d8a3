import { useSelector } from 'react-redux';
import { Screen, ScreenContext } from '../components';
import { SignInPrompt } from '../screens/auth/SignInPrompt';
import { selectUser } from '../utils/session/slice';

/** Wraps a route's screen. If the route has a `signInPrompt`, a guest sees that instead. */
export function RouteFrame({ screenContext, signInPrompt, children }) {
  const isBlocked = useSelector((state) => Boolean(signInPrompt) && !selectUser(state));
  return (
    <ScreenContext value={screenContext}>
      {isBlocked ? (
        <Screen title={signInPrompt.title}>
          <SignInPrompt icon={signInPrompt.icon} hint={signInPrompt.hint} />
        </Screen>
      ) : (
        children
      )}
    </ScreenContext>
  );
}
