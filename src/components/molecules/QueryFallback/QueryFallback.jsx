import { Skeleton } from '../../atoms/Skeleton/Skeleton';
import { EmptyState } from '../EmptyState/EmptyState';

/** Replaces the content of a `query` that has no data. The screen's banner states the error. */
export function QueryFallback({ query }) {
  if (!query.error) return <Skeleton />;
  if (query.error.isRetryable) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="We couldn't load this"
        hint="Check your connection, then tap Retry."
      />
    );
  }
  return (
    <EmptyState
      icon="help-circle-outline"
      title="This isn't available"
      hint="It may have ended or been removed."
    />
  );
}
