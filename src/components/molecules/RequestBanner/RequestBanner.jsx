import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { Notice } from '../Notice/Notice';

/**
 * Shows the first error among `requests`, which are results of query hooks or of `useSubmission`.
 * A network or server failure offers Retry. A refusal shows the server's message.
 */
export function RequestBanner({ requests, style }) {
  const failedRequests = requests.filter((request) => request.error);
  const error = failedRequests[0]?.error;
  useAnnouncement(error?.message);
  if (!error) return null;

  if (!error.isRetryable) {
    return (
      <Notice
        role="alert"
        tone="error"
        icon="alert-circle-outline"
        message={error.message}
        style={style}
      />
    );
  }

  function retryRequests() {
    for (const request of failedRequests) {
      if (request.error.isRetryable) request.refetch();
    }
  }

  return (
    <Notice
      role="alert"
      tone="warning"
      icon="cloud-offline-outline"
      message={error.message}
      action={{ label: 'Retry', onPress: retryRequests }}
      style={style}
    />
  );
}
