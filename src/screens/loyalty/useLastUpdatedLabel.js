import { isToday } from 'date-fns/isToday';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../utils/appStatus';
import { formatInstant } from '../../utils/formatting';

/** Returns, for example, "Last updated 09:12" while the data of a cached query may be stale. */
export function useLastUpdatedLabel({ currentData, error, receivedAt }) {
  const isOnline = useSelector(selectIsOnline);
  const isFresh = isOnline && currentData && !error;
  if (isFresh || !receivedAt) return null;

  const time = formatInstant(receivedAt, 'time');
  if (isToday(receivedAt)) return `Last updated ${time}`;
  return `Last updated ${formatInstant(receivedAt, 'dayMonth')}, ${time}`;
}
