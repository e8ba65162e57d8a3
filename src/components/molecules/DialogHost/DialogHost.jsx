import { createContext, use, useCallback, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { useStyles } from './styles';

const ConfirmContext = createContext(null);

/** `{ dialog, setModalCount }`, with which an open FormModal draws the dialog above itself. */
export const DialogContext = createContext(null);

/** Returns `requestConfirmation(props of ConfirmDialog)`, which resolves to the user's answer. */
export function useConfirmation() {
  return use(ConfirmContext);
}

/** Draws `dialog`, if any, above `children` and hides them from screen readers meanwhile. */
export function DialogLayer({ dialog, children }) {
  const styles = useStyles();
  return (
    <>
      <View collapsable={false} aria-hidden={Boolean(dialog)} style={styles.content}>
        {children}
      </View>
      {dialog && <ConfirmDialog {...dialog} />}
    </>
  );
}

export function DialogHost({ children }) {
  const [dialogQueue, setDialogQueue] = useState([]);
  const [modalCount, setModalCount] = useState(0);

  const requestConfirmation = useCallback((dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const newDialog = {
        ...dialogProps,
        onAnswer(isConfirmed) {
          setDialogQueue((queue) => queue.filter((queuedDialog) => queuedDialog !== newDialog));
          resolve(isConfirmed);
        },
      };
      setDialogQueue((queue) => [...queue, newDialog]);
    });
  }, []);

  const [dialog] = dialogQueue;
  const dialogContext = useMemo(() => ({ dialog, setModalCount }), [dialog]);
  return (
    <ConfirmContext value={requestConfirmation}>
      <DialogContext value={dialogContext}>
        <DialogLayer dialog={modalCount === 0 ? dialog : undefined}>{children}</DialogLayer>
      </DialogContext>
    </ConfirmContext>
  );
}
