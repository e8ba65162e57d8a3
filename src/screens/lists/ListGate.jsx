import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EmptyState, QueryFallback, Screen } from '../../components';
import { openTab } from '../../utils/navigation';
import { selectList } from './store/selectors';
import { useListSync } from './useListSync';

/** Keeps `listId` in sync, and renders `<Content list sync>` while the phone has that list. */
export function ListGate({ listId, Content }) {
  const navigation = useNavigation();
  const list = useSelector((state) => selectList(state, listId));
  const sync = useListSync(listId);
  if (list) return <Content key={listId} list={list} sync={sync} />;

  return (
    <Screen title="List" requests={[sync]}>
      {sync.isRemoved ? (
        <EmptyState
          icon="list-outline"
          title="This list is no longer available"
          hint="It has been deleted, or is no longer shared with you."
          action={{ label: 'See my lists', onPress: () => openTab(navigation, 'Lists') }}
        />
      ) : (
        <QueryFallback query={sync} />
      )}
    </Screen>
  );
}
