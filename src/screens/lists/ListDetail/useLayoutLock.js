import { useEffect, useMemo, useRef, useState } from 'react';

// Long enough to tick several items in a row before the first one moves.
const UNLOCK_DELAY_MS = 1200;

/**
 * Returns `currentLayout` as `layout`, except while `layoutLock` is held: then it stays as it was,
 * so that no row moves under the user's finger.
 */
export function useLayoutLock(currentLayout) {
  const [lockedLayout, setLockedLayout] = useState(null);
  const layout = lockedLayout ?? currentLayout;
  const layoutRef = useRef(layout);
  const timerRef = useRef(null);

  useEffect(() => {
    layoutRef.current = layout;
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const layoutLock = useMemo(
    () => ({
      acquire() {
        clearTimeout(timerRef.current);
        setLockedLayout(layoutRef.current);
      },
      release: () => setLockedLayout(null),
      scheduleRelease() {
        clearTimeout(timerRef.current);
        timerRef.current = setTimeout(() => setLockedLayout(null), UNLOCK_DELAY_MS);
      },
    }),
    [],
  );

  return { layout, layoutLock };
}
