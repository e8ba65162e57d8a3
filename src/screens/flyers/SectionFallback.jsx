import { Notice, Skeleton } from '../../components';

/** Replaces a section that has nothing to show: while `query` loads, fails or is empty. */
export function SectionFallback({ query, icon, emptyMessage, errorMessage }) {
  if (query.error) {
    const action = { label: 'Try again', onPress: query.refetch };
    return <Notice icon="cloud-offline-outline" message={errorMessage} action={action} />;
  }
  return query.data ? <Notice icon={icon} message={emptyMessage} /> : <Skeleton cardCount={1} />;
}
