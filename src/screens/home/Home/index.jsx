import { useSelector } from 'react-redux';
import { Screen } from '../../../components';
import { selectUser } from '../../../utils/session/slice';

export function Home() {
  const user = useSelector(selectUser);
  return <Screen title={user?.displayName ? `Hello, ${user.displayName}` : 'Welcome'} />;
}
