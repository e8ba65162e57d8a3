import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../services/useServices';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { usePermission } from '../../../utils/hooks/usePermission';
import { positionChanged, selectLastPosition } from '../slice';

const SLOW_LOCATION_TIMEOUT_MS = 6000;

/**
 * Locates the phone whenever the screen becomes active. Until there is a new fix, `position` is the
 * previous one, if any. `failure` is 'slow', 'unavailable' or null.
 */
export function usePosition() {
  const { location } = useServices();
  const dispatch = useDispatch();
  const permission = usePermission(location);
  const lastPosition = useSelector(selectLastPosition);
  const [failure, setFailure] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const shouldLocate = useIsScreenActive() && permission.isGranted;
  const lacksPermission = !permission.isLoading && !permission.isGranted;

  useEffect(() => {
    if (!shouldLocate) return undefined;
    let isCurrent = true;
    const timer = setTimeout(() => setFailure('slow'), SLOW_LOCATION_TIMEOUT_MS);

    async function updatePosition() {
      const position = await location.getPosition().catch(() => null);
      if (!isCurrent) return;
      clearTimeout(timer);
      setFailure(position ? null : 'unavailable');
      if (position) dispatch(positionChanged(position));
    }

    updatePosition();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [location, dispatch, shouldLocate, attemptCount]);

  useEffect(() => {
    if (lacksPermission) dispatch(positionChanged(null));
  }, [dispatch, lacksPermission]);

  function refreshPosition() {
    setFailure(null);
    setAttemptCount((count) => count + 1);
  }

  return { permission, lacksPermission, position: lastPosition, failure, refreshPosition };
}
