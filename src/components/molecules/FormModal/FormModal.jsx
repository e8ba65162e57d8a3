import { use, useEffect } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { DialogContext, DialogLayer } from '../DialogHost/DialogHost';
import { RequestBanner } from '../RequestBanner/RequestBanner';
import { useStyles } from './styles';

/**
 * A centred modal that is open while mounted. Mount one at a time, and unmount it before
 * navigating: it is a native modal, so it covers any screen that opens later.
 */
export function FormModal({ title, onClose, requests = [], footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dialog, setModalCount } = use(DialogContext);

  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dialog ? () => dialog.onAnswer(false) : onClose}
    >
      <DialogLayer dialog={dialog}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <View style={[styles.panel, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="onSurfaceVariant" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <RequestBanner requests={requests} />
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </DialogLayer>
    </Modal>
  );
}
