import { isConnectionError } from '../../../utils/http/errors';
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
        hint={
          isConnectionError(query.error)
            ? 'Check your connection, then tap Retry.'
            : 'Wait a moment, then tap Retry.'
        }
      />
    );
  }
  return (
    <EmptyState
      icon="help-circle-outline"
      title="This isn't available"
      hint="It may have been removed, or the link is out of date. Go back to carry on."
    />
  );
}
