import { createContext, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, action? })`, where `action` is `{ label, onPress }`. */
export function useToast() {
  return use(ToastContext);
}

export function ToastHost({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView offset={{ closed: -insets.bottom }} style={styles.position}>
          <View role="status" style={styles.toast}>
            <Text color="surface" numberOfLines={3} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <Text variant="strong" color="surface" style={styles.actionLabel}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}
