import { useEffect } from 'react';
import { Platform } from 'react-native';

// Android shows no keyboard for an input that is focused before its modal's window is.
const ANDROID_FOCUS_DELAY_MS = 300;

/** Focuses `inputRef` after mounting if `isEnabled`. Returns the input's `autoFocus` prop. */
export function useAutoFocus(inputRef, isEnabled) {
  const isDelayed = Boolean(isEnabled) && Platform.OS === 'android';

  useEffect(() => {
    if (!isDelayed) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, isDelayed]);

  return isEnabled && !isDelayed;
}
